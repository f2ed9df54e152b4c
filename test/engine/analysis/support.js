import {createRandom, createSignal, getNoteFrequency} from '../harness';
import {createHits, createRange} from '../grains/support';

const {PI, floor, sin} = Math;
const HARMONICS = createRange(1, 6);

export const getRootPitch = ({root}) => root.note + root.cents / 100;

/** Returns six harmonics of the MIDI note `getNote(time)`, times `getLevel(time)`. */
export function createTone(getNote, seconds = 1, getLevel = () => 1) {
  let cycles = 0;
  const getValue = time => {
    cycles += getNoteFrequency(getNote(time)) / 48000;
    const addHarmonic = (sum, harmonic) =>
      sum + sin(2 * PI * harmonic * cycles) / harmonic;
    return (getLevel(time) * HARMONICS.reduce(addHarmonic, 0)) / 4;
  };
  return createSignal(getValue, {seconds});
}

export function createChord(notes, seconds = 1) {
  const tones = notes.map(note => createTone(() => note, seconds));
  return tones[0].map(
    (_, index) =>
      tones.reduce((sum, tone) => sum + tone[index], 0) / notes.length,
  );
}

/** Returns evenly spaced syllables that glide by 4 semitones around C3, over faint noise. */
export function createSpeech({seconds = 2, delaySeconds = 0} = {}) {
  const getRandom = createRandom();
  const getLevel = time => {
    const progress = ((time - delaySeconds) / 0.25) % 1;
    return progress > 0 && progress < 0.7
      ? sin((PI * progress) / 0.7) ** 0.5
      : 0;
  };
  return createTone(
    time => 48 + 4 * sin(2 * PI * 1.5 * time),
    seconds,
    getLevel,
  ).map(value => value + 0.01 * (getRandom() - 0.5));
}

/**
 * Returns a hit on each eighth note, and on each beat's last sixteenth, which
 * `swing` delays by that fraction of a sixteenth.
 */
export function createDrumLoop({
  tempoBpm = 120,
  beatCount = 4,
  swing = 0,
  startSeconds = 0,
  tailSeconds = 0,
} = {}) {
  const beatSeconds = 60 / tempoBpm;
  const offsets = [0, 0.5, 0.75 + swing / 4];
  const times = createRange(0, 3 * beatCount - 1).map(
    index =>
      startSeconds + (floor(index / 3) + offsets[index % 3]) * beatSeconds,
  );
  return createHits(
    times,
    startSeconds + beatCount * beatSeconds + tailSeconds,
  );
}
