const getFilterRow = index =>
  ['enabled', 'type', 'poles', 'cutoff', 'resonance'].map(
    field => `filters.${index}.${field}`,
  );

/**
 * `rows` and `accessory`, which sits in the header, hold parameter paths, or
 * 'attack' and 'release' for Envelope 1. `shortTitle` replaces a `title` that
 * is too wide for one cell. On a tablet only the primary card, and the other
 * cards' `accentPaths`, have the accent colour.
 */
const PANEL_CARDS = {
  grain: {
    title: 'Grain',
    isPrimary: true,
    accessory: 'direction',
    rows: [
      ['position', 'scanSpeed', 'grainRate', 'length', 'grainPitch'],
      ['shape', 'retune', 'pan', 'grainCount', 'grainLevel'],
    ],
  },
  random: {
    title: 'Random',
    accentPaths: ['positionRandom', 'pitchRandom'],
    rows: [
      ['positionRandom', 'pitchRandom', 'pitchQuantizeScale'],
      ['panRandom', 'rateRandom', 'lengthRandom', 'levelRandom'],
    ],
  },
  oscillator: {
    title: 'Oscillator',
    shortTitle: 'Osc',
    accentPaths: ['oscToGrain', 'oscLevel'],
    rows: [
      ['oscShape', 'pulseWidth', 'oscPitch'],
      ['oscToGrain', 'oscLevel'],
    ],
  },
  noise: {
    title: 'Noise',
    accentPaths: ['noiseToGrain', 'noiseLevel'],
    rows: [['noiseColor'], ['noiseToGrain', 'noiseLevel']],
  },
  sample: {
    title: 'Sample',
    accentPaths: ['regionStart', 'regionEnd'],
    rows: [
      ['regionStart', 'regionEnd', 'sampleGainDb'],
      ['scanMode', 'scanSync', 'grainRateSync'],
    ],
  },
  filters: {
    title: 'Filters',
    hasResponseCurve: true,
    accessory: 'filterRouting',
    accentPaths: ['filters.0.cutoff', 'filters.1.cutoff'],
    rows: [getFilterRow(0), getFilterRow(1)],
  },
  voice: {
    title: 'Voice',
    accessory: 'grainAlign',
    accentPaths: ['volume'],
    rows: [
      ['voiceMode', 'glideMs', 'attack', 'release', 'volume'],
      [
        'rootNote',
        'rootCents',
        'fineTuneCents',
        'pitchBendRange',
        'velocityAmount',
      ],
    ],
  },
  space: {
    title: 'Space',
    accentPaths: ['delayMix', 'reverbMix'],
    rows: [
      ['delayMix', 'delayTimeMs', 'delayFeedback', 'delaySync'],
      [
        'reverbMix',
        'reverbSize',
        'reverbDamping',
        'reverbLowCutHz',
        'reverbFreeze',
      ],
    ],
  },
  tone: {
    title: 'Tone',
    accentPaths: ['drive', 'chorusMix'],
    rows: [['drive'], ['chorusMix', 'chorusRateHz', 'chorusDepth']],
  },
};

const {grain, random, oscillator, noise, sample, filters, voice, space, tone} =
  PANEL_CARDS;

/** A phone shows one section at a time, and one of the section's cards. */
export const PANEL_SECTIONS = [
  {value: 'grain', label: 'Grain', cards: [grain]},
  {value: 'random', label: 'Random', cards: [random]},
  {value: 'source', label: 'Source', cards: [oscillator, noise, sample]},
  {value: 'filter', label: 'Filter', cards: [filters]},
  {value: 'voice', label: 'Voice', cards: [voice]},
  {value: 'effects', label: 'FX', cards: [space, tone]},
];

/** A view with no room for both shows the display as one more section. */
export const DISPLAY_SECTION = {value: 'display', label: 'Display'};

const createStack = (span, ...cards) => ({span, cards});

/**
 * A tablet's two rows. A stack shows one of its `cards`, and `span` is its
 * fraction of the row. In landscape the display shares the first row.
 */
export const TABLET_ROWS = {
  landscape: [
    [createStack(1, grain)],
    [
      createStack(5, random, oscillator, noise, sample),
      createStack(5.5, filters),
      createStack(5, voice, space, tone),
    ],
  ],
  portrait: [
    [createStack(6, grain), createStack(5, random, oscillator, noise, sample)],
    [createStack(6, filters), createStack(5, voice, space, tone)],
  ],
  large: [
    [
      createStack(7, grain),
      createStack(4.5, random),
      createStack(4, oscillator, noise, sample),
    ],
    [
      createStack(5.5, filters),
      createStack(5, voice),
      createStack(5, space, tone),
    ],
  ],
};

/** The Play view's knobs; `name` replaces a short label that is ambiguous there. */
export const PLAY_KNOBS = [
  {path: 'length'},
  {path: 'grainRate'},
  {path: 'positionRandom', name: 'Spread'},
  {path: 'filters.0.cutoff', name: 'Cutoff'},
  {path: 'reverbMix'},
];
