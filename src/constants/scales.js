// The last column leads from the tonic up to the major key with the same key
// signature, in semitones.
const SCALE_TABLE = [
  ['major', 'Major', 'major', [0, 2, 4, 5, 7, 9, 11], 0],
  ['minor', 'Minor', 'minor', [0, 2, 3, 5, 7, 8, 10], 3],
  ['majorPenta', 'Major pentatonic', 'maj pent', [0, 2, 4, 7, 9], 0],
  ['minorPenta', 'Minor pentatonic', 'min pent', [0, 3, 5, 7, 10], 3],
  ['dorian', 'Dorian', 'dorian', [0, 2, 3, 5, 7, 9, 10], 10],
  ['phrygian', 'Phrygian', 'phryg', [0, 1, 3, 5, 7, 8, 10], 8],
  ['lydian', 'Lydian', 'lydian', [0, 2, 4, 6, 7, 9, 11], 7],
  ['mixolydian', 'Mixolydian', 'mixo', [0, 2, 4, 5, 7, 9, 10], 5],
  ['harmonic', 'Harmonic minor', 'harm min', [0, 2, 3, 5, 7, 8, 11], 3],
  ['blues', 'Blues', 'blues', [0, 3, 5, 6, 7, 10], 3],
  ['wholeTone', 'Whole tone', 'whole', [0, 2, 4, 6, 8, 10], 0],
  ['chromatic', 'Chromatic', 'chrom', [...Array(12).keys()], 0],
];

/** The Play view's rows and the keyboard's marks. Each `value` is stored. */
export const SCALES = SCALE_TABLE.map(
  ([value, label, shortLabel, semitones, relativeMajorOffset]) => ({
    value,
    label,
    shortLabel,
    semitones,
    relativeMajorOffset,
  }),
);
