const getFilterRow = index =>
  ['enabled', 'type', 'poles', 'cutoff', 'resonance'].map(
    field => `filters.${index}.${field}`,
  );

/**
 * `rows` and `accessory`, which sits in the header, hold parameter paths, or
 * 'attack' and 'release' for Envelope 1. `span` is the card's share of a row.
 * `shortTitle` replaces a `title` that is too wide for one cell.
 */
const PANEL_CARDS = {
  grain: {
    title: 'Grain',
    span: 5.6,
    accessory: 'direction',
    rows: [
      ['grainRate', 'length', 'position', 'grainPitch'],
      ['shape', 'pan', 'grainCount', 'grainLevel'],
    ],
  },
  random: {
    title: 'Random',
    span: 4,
    rows: [
      ['positionRandom', 'pitchRandom', 'pitchQuantizeScale', 'panRandom'],
      ['rateRandom', 'lengthRandom', 'levelRandom', 'scanSpeed'],
    ],
  },
  oscillator: {
    title: 'Oscillator',
    shortTitle: 'Osc',
    span: 3,
    rows: [
      ['oscShape', 'pulseWidth', 'oscPitch'],
      ['oscToGrain', 'oscLevel'],
    ],
  },
  noise: {
    title: 'Noise',
    span: 2,
    rows: [['noiseColor'], ['noiseToGrain', 'noiseLevel']],
  },
  filters: {
    title: 'Filters',
    span: 5,
    accessory: 'filterRouting',
    rows: [getFilterRow(0), getFilterRow(1)],
  },
  voice: {
    title: 'Voice',
    span: 4,
    accessory: 'grainAlign',
    rows: [
      ['attack', 'release', 'velocityAmount', 'volume'],
      ['rootNote', 'rootCents', 'fineTuneCents', 'pitchBendRange'],
    ],
  },
  effects: {
    title: 'Effects',
    span: 3.6,
    accessory: 'delaySync',
    rows: [
      ['delayMix', 'delayTimeMs', 'delayFeedback'],
      ['reverbMix', 'reverbSize', 'reverbDamping'],
    ],
  },
};

const {grain, random, oscillator, noise, filters, voice, effects} = PANEL_CARDS;

/** A phone shows one section at a time. */
export const PANEL_SECTIONS = [
  {value: 'grain', label: 'Grain', cards: [grain]},
  {value: 'random', label: 'Random', cards: [random]},
  {value: 'source', label: 'Source', cards: [oscillator, noise]},
  {value: 'filter', label: 'Filter', cards: [filters]},
  {value: 'voice', label: 'Voice', cards: [voice]},
  {value: 'effects', label: 'FX', cards: [effects]},
];

/** A view with no room for both shows the display as one more section. */
export const DISPLAY_SECTION = {value: 'display', label: 'Display'};

/** A tablet's rows of cards. In landscape the display shares the first. */
export const TABLET_ROWS = {
  landscape: [
    [grain, voice],
    [random, oscillator, noise, filters, effects],
  ],
  portrait: [
    [grain, random, voice],
    [oscillator, noise, filters, effects],
  ],
  tall: [
    [grain, random],
    [oscillator, noise, filters],
    [voice, effects],
  ],
};
