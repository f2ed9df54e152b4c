import {SCALES} from '../constants/scales';
import {formatOctave, formatPitchClass} from './noteName';

// F, B♭, E♭, A♭, D♭ and G♭ major.
const FLAT_KEY_PITCH_CLASSES = [5, 10, 3, 8, 1, 6];

/** Returns a scale of SCALES in a key, with that key's spelling of notes. */
export function createScale(scaleName, tonicPitchClass) {
  const {label, shortLabel, semitones, relativeMajorOffset} = SCALES.find(
    ({value}) => value === scaleName,
  );
  const usesFlats = FLAT_KEY_PITCH_CLASSES.includes(
    (tonicPitchClass + relativeMajorOffset) % 12,
  );
  const tonicName = formatPitchClass(tonicPitchClass, usesFlats);
  const getInterval = note => (note + 12 - tonicPitchClass) % 12;
  return {
    tonicName,
    tonicPitchClass,
    semitones,
    title: `${tonicName} ${label.toLowerCase()}`,
    shortTitle: `${tonicName} ${shortLabel}`,
    hasNote: note => semitones.includes(getInterval(note)),
    isTonic: note => getInterval(note) === 0,
    formatNote: note => formatPitchClass(note, usesFlats) + formatOctave(note),
  };
}
