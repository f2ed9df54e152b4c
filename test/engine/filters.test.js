import {getResponseDb} from '../../src/components/feature/panel/ResponseCurve/filterResponse';
import {
  getNoteFrequency,
  measurePeak,
  measureRms,
  sliceSeconds,
  toDecibels,
} from './harness';
import {
  createToneEngine,
  GATE_ENVELOPE,
  VOICE_AMPLITUDE,
} from './support/toneEngine';

const HALF_POWER_DB = -3.01;

function createFilterParams(index, fields) {
  const entries = Object.entries({enabled: true, ...fields});
  return Object.fromEntries(
    entries.map(([name, value]) => [`filters.${index}.${name}`, value]),
  );
}

/** Returns the gain in dB of a sine at `frequencyHz`, a multiple of 10 Hz. */
function measureGain(params, frequencyHz, options) {
  const volume = 0.1; // Keeps a resonant peak below the limiter.
  const engine = createToneEngine({params: {...params, volume}, ...options});
  const cents = 1200 * Math.log2(frequencyHz / getNoteFrequency(69));
  engine.setTuning(new Array(128).fill(cents));
  engine.noteOn(69, 1, 127);
  const {left, sampleRate} = engine.render(0.2);
  const rms = measureRms(sliceSeconds(left, 0.1, 0.2, sampleRate));
  return toDecibels((rms * Math.SQRT2) / (VOICE_AMPLITUDE * volume));
}

describe.each([
  [2, 12],
  [4, 24],
])('with %i poles', (poles, slope) => {
  const createParams = (type, cutoff) =>
    createFilterParams(0, {type, poles, cutoff});

  test.each([
    ['lp', 200, 800, 1600],
    ['hp', 1600, 400, 200],
  ])(`%s falls by ${slope} dB per octave`, (type, cutoff, nearHz, farHz) => {
    const params = createParams(type, cutoff);
    const fall = measureGain(params, nearHz) - measureGain(params, farHz);
    expect(fall).toBeCloseTo(slope, 0);
  });

  test.each([
    ['lp', 1000, 48000],
    ['lp', 10000, 44100],
    ['hp', 1000, 96000],
  ])('%s at %i Hz is 3 dB down within 3%', (type, cutoff, sampleRate) => {
    const gains = [0.97, 1.03].map(ratio =>
      measureGain(createParams(type, cutoff), cutoff * ratio, {sampleRate}),
    );
    expect(Math.min(...gains)).toBeLessThan(HALF_POWER_DB);
    expect(Math.max(...gains)).toBeGreaterThan(HALF_POWER_DB);
  });

  test('bp passes only the band around the cutoff', () => {
    const params = createParams('bp', 1000);
    expect(measureGain(params, 1000)).toBeCloseTo(0, 1);
    expect(measureGain(params, 100)).toBeLessThan(-slope);
    expect(measureGain(params, 10000)).toBeLessThan(-slope);
  });

  test('notch removes only the band around the cutoff', () => {
    const params = createParams('notch', 1000);
    expect(measureGain(params, 1000)).toBeLessThan(-60);
    expect(measureGain(params, 100)).toBeCloseTo(0, 0);
    expect(measureGain(params, 10000)).toBeCloseTo(0, 0);
  });

  test('full resonance peaks 24 dB at the cutoff', () => {
    const params = {...createParams('lp', 2000), 'filters.0.resonance': 1};
    expect(measureGain(params, 2000)).toBeCloseTo(24, 0);
  });

  test.each(['lp', 'hp', 'bp', 'notch'])(
    '%s is stable at full resonance under the fastest modulation',
    type => {
      const volume = 0.01; // The limiter must not hide a runaway.
      const engine = createToneEngine({
        params: {
          ...createFilterParams(0, {type, poles, cutoff: 632, resonance: 1}),
          'lfos.0.rateHz': 50,
          'lfos.0.shape': 1,
          noiseLevel: 1,
          volume,
        },
        slots: [
          ['lfo1', 'filters.0.cutoff', 50],
          ['noise', 'filters.0.cutoff', 100],
        ],
        envelope: GATE_ENVELOPE,
      });
      engine.noteOn(60, 1, 127);

      const peak = measurePeak(engine.render(2).left);

      expect(peak / (VOICE_AMPLITUDE * volume)).toBeLessThan(32);
    },
  );
});

describe('routing', () => {
  const params = {
    ...createFilterParams(0, {type: 'lp', cutoff: 200}),
    ...createFilterParams(1, {type: 'hp', cutoff: 200}),
  };

  test('serial filters multiply', () => {
    expect(measureGain(params, 200)).toBeCloseTo(2 * HALF_POWER_DB, 1);
  });

  test('parallel filters sum at half gain', () => {
    const parallel = {...params, filterRouting: 'parallel'};
    expect(measureGain(parallel, 8000)).toBeCloseTo(toDecibels(0.5), 1);
  });

  test('a disabled filter adds no dry signal in parallel', () => {
    const parallel = {
      ...params,
      filterRouting: 'parallel',
      'filters.1.enabled': false,
    };
    expect(measureGain(parallel, 8000)).toBeLessThan(-60);
  });
});

test.each([
  ['serial', 'lp', 'hp'],
  ['parallel', 'lp', 'hp'],
  ['serial', 'bp', 'notch'],
  ['parallel', 'notch', 'bp'],
])(
  'the drawn response is the measured one: %s %s and %s',
  (filterRouting, firstType, secondType) => {
    const filters = [
      {enabled: true, type: firstType, poles: 4, cutoff: 1200, resonance: 0.5},
      {enabled: true, type: secondType, poles: 2, cutoff: 2500, resonance: 0.2},
    ];
    const params = {
      ...createFilterParams(0, filters[0]),
      ...createFilterParams(1, filters[1]),
      filterRouting,
    };
    [600, 1300, 3000].forEach(frequencyHz =>
      expect(getResponseDb({filters, filterRouting}, frequencyHz)).toBeCloseTo(
        measureGain(params, frequencyHz),
        1,
      ),
    );
  },
);
