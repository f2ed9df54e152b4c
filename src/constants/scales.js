const createScale = (value, label, shortLabel, semitones) => ({
  value,
  label,
  shortLabel,
  semitones,
});

/** The Play view's rows and the keyboard's marks. Each `value` is stored. */
export const SCALES = [
  createScale('major', 'Major', 'major', [0, 2, 4, 5, 7, 9, 11]),
  createScale('minor', 'Minor', 'minor', [0, 2, 3, 5, 7, 8, 10]),
  createScale('majorPenta', 'Major pentatonic', 'maj pent', [0, 2, 4, 7, 9]),
  createScale('minorPenta', 'Minor pentatonic', 'min pent', [0, 3, 5, 7, 10]),
  createScale('dorian', 'Dorian', 'dorian', [0, 2, 3, 5, 7, 9, 10]),
  createScale('phrygian', 'Phrygian', 'phryg', [0, 1, 3, 5, 7, 8, 10]),
  createScale('lydian', 'Lydian', 'lydian', [0, 2, 4, 6, 7, 9, 11]),
  createScale('mixolydian', 'Mixolydian', 'mixo', [0, 2, 4, 5, 7, 9, 10]),
  createScale('harmonic', 'Harmonic minor', 'harm min', [0, 2, 3, 5, 7, 8, 11]),
  createScale('blues', 'Blues', 'blues', [0, 3, 5, 6, 7, 10]),
  createScale('wholeTone', 'Whole tone', 'whole', [0, 2, 4, 6, 8, 10]),
  createScale('chromatic', 'Chromatic', 'chrom', [...Array(12).keys()]),
];
