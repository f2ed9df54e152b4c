const PITCH_CLASSES = 'C C♯ D D♯ E F F♯ G G♯ A A♯ B'.split(' ');
const FLAT_PITCH_CLASSES = 'C D♭ D E♭ E F G♭ G A♭ A B♭ B'.split(' ');
const NOTE_NAME = /^([a-g])([#♯b♭]?)(-?\d)$/i;
const ACCIDENTALS = {'': 0, '#': 1, '♯': 1, b: -1, '♭': -1};

export function formatPitchClass(note, usesFlats = false) {
  return (usesFlats ? FLAT_PITCH_CLASSES : PITCH_CLASSES)[note % 12];
}

/** MIDI note 60 is in octave 4. */
export function formatOctave(note) {
  return `${Math.floor(note / 12) - 1}`;
}

/** Returns the MIDI note of the C that starts `octave`. */
export function getOctaveNote(octave) {
  return (octave + 1) * 12;
}

export function formatNoteName(note) {
  return formatPitchClass(note) + formatOctave(note);
}

/** Returns the MIDI note of a name such as `F#3` or `Bb2`, or null. */
export function parseNoteName(text) {
  const match = NOTE_NAME.exec(text);
  if (!match) {
    return null;
  }
  const [, letter, accidental, octave] = match;
  return (
    PITCH_CLASSES.indexOf(letter.toUpperCase()) +
    ACCIDENTALS[accidental.toLowerCase()] +
    getOctaveNote(Number(octave))
  );
}
