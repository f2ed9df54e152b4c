const PITCH_CLASSES = 'C C♯ D D♯ E F F♯ G G♯ A A♯ B'.split(' ');
const NOTE_NAME = /^([a-g])([#♯b♭]?)(-?\d)$/i;
const ACCIDENTALS = {'': 0, '#': 1, '♯': 1, b: -1, '♭': -1};

/** MIDI note 60 is C4. */
export function formatNoteName(note) {
  return `${PITCH_CLASSES[note % 12]}${Math.floor(note / 12) - 1}`;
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
    (Number(octave) + 1) * 12
  );
}
