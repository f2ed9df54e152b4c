import {readFileSync} from 'node:fs';
import {PARAMETERS} from '../../src/constants/parameters';
import {createSampleLibrary} from '../../src/services/sampleLibrary';
import {createDefaultPatch} from '../../src/utils/defaultPatch';
import {setAtPath} from '../../src/utils/objectPath';
import {UserError} from '../../src/utils/UserError';
import {
  createOfflineEngine,
  createSine,
  createTemporaryPath,
  createWavBytes,
  fileSystem,
  measureMaxDifference,
  measurePeak,
  parseFloatWav,
  writeTemporaryFile,
} from './harness';

const STEP = {level: 0.3, curve: -0.7, durationMs: 42, division: '1/8T'};
const ENVELOPE = {steps: [STEP], loopStart: null, loopEnd: null, sync: true};
const SLOT = {source: 'cc74', destination: 'filters.1.cutoff', amount: -35};
const SETTINGS = {
  mpe: true,
  atSmoothingMs: 7,
  pbOverride: 24,
  aRefHz: 432.1,
  tempoBpm: 93.5,
  midiChannel: 10,
  followMidiClock: true,
};

let engine;
beforeEach(() => {
  engine = createOfflineEngine();
});

function collectEvents() {
  const events = [];
  engine.addListener(event => events.push(event));
  return events;
}

describe('the engine returns what JavaScript sent', () => {
  test.each(['min', 'max'])('for each parameter at its %s', async limit => {
    const {params} = createDefaultPatch();
    const isMax = limit === 'max';
    for (const entry of PARAMETERS) {
      const option = entry.options?.at(isMax ? -1 : 0).value;
      const value = entry.type === 'bool' ? isMax : (option ?? entry[limit]);
      setAtPath(params, entry.path, value);
    }
    engine.setPatch({params, modSlots: []});
    expect((await engine.getInstanceState()).params).toEqual(params);
  });

  test('for an envelope', async () => {
    engine.setEnvelope(2, ENVELOPE);
    const {params} = await engine.getInstanceState();
    expect(params.envelopes[2]).toEqual(ENVELOPE);
  });

  test('for matrix slots, without their ids', async () => {
    engine.setModSlots([{...SLOT, id: 'slot-1'}]);
    expect((await engine.getInstanceState()).modSlots).toEqual([SLOT]);
  });

  test('for the settings', async () => {
    engine.setSettings(SETTINGS);
    expect((await engine.getInstanceState()).settings).toEqual(SETTINGS);
  });

  test('for a tuning table', async () => {
    const cents = Array.from({length: 128}, (_, note) => note / 3);
    engine.setTuning(cents);
    expect((await engine.getInstanceState()).tuningCents).toEqual(cents);
  });

  test('for a view state outside ASCII', async () => {
    engine.setViewState('100% Ærø 砂嵐 🎹\n');
    expect((await engine.getInstanceState()).viewState).toBe(
      '100% Ærø 砂嵐 🎹\n',
    );
  });
});

test.each([
  ['setParam', ['grainRat', 1], 'Unknown parameter path: grainRat'],
  ['setParam', ['grainRate', 201], 'grainRate must be from 0.5 to 200'],
  ['setParam', ['grainRate', NaN], 'but is NaN'],
  ['setParam', ['grainRate', '20'], 'must be a number, but is "20"'],
  ['setParam', ['grainCount', 1.5], 'grainCount must be an integer'],
  ['setParam', ['direction', 'up'], 'direction must be one of its options'],
  ['setParam', ['grainAlign', 1], 'grainAlign must be true or false'],
  ['setEnvelope', [4, ENVELOPE], 'index must be'],
  ['setEnvelope', [0, {...ENVELOPE, steps: []}], 'steps.length must be'],
  ['setEnvelope', [0, {...ENVELOPE, loopStart: 0}], 'loopEnd must be'],
  [
    'setModSlots',
    [[{...SLOT, destination: 'direction'}]],
    'cannot be modulated',
  ],
  ['setModSlots', [Array(129).fill(SLOT)], 'modSlots.length must be'],
  ['setSettings', [{...SETTINGS, aRefHz: 399}], 'aRefHz must be'],
  ['setTuning', [Array(127).fill(0)], 'cents.length must be 128'],
  ['noteOn', [60, 0, 100], 'channel must be from 1 to 16'],
  ['sendMidi', [[0x90, 256]], 'bytes.1 must be'],
  ['setSample', [7], 'pcm must be a live sample handle'],
])(
  'invalid %s (case %#) throws and changes nothing',
  async (name, args, message) => {
    const stateBefore = await engine.getInstanceState();
    expect(() => engine[name](...args)).toThrow(message);
    expect(await engine.getInstanceState()).toEqual(stateBefore);
  },
);

describe('samples', () => {
  test('a missing file is rejected as unreadable, in the user’s words', async () => {
    const error = await engine.decode(createTemporaryPath()).catch(it => it);
    expect(error).toBeInstanceOf(UserError);
    expect(error.code).toBe('unreadable');
  });

  test('a sample plays on after its handle is released', async () => {
    const wavPath = writeTemporaryFile(createWavBytes(createSine(440)));
    const {pcm, rate} = await engine.decode(wavPath);
    engine.setSample(pcm, rate);
    engine.releaseSample(pcm);
    engine.noteOn(60, 1, 100);
    expect(measurePeak(engine.render(0.2).left)).toBeGreaterThan(0.05);
  });

  test('a restored sample is in the plug-in’s library', async () => {
    const {sha256} = await engine.loadSignal(createSine(550));
    const audioEngine = createOfflineEngine();
    await audioEngine.restoreState(await engine.saveState());
    const services = {audioEngine, fileSystem, instance: {isPlugin: true}};
    expect(await createSampleLibrary(services).hasSample(sha256)).toBe(true);
  });

  test('a restored instance offers its view the sample’s file', async () => {
    const {sha256} = await engine.loadSignal(createSine(440));
    const restoredEngine = createOfflineEngine();
    await restoredEngine.restoreState(await engine.saveState());
    const {sample} = await restoredEngine.getInstanceState();
    expect(await restoredEngine.hashFile(sample.path)).toBe(sha256);
  });
});

describe('events', () => {
  test('host automation arrives by path, in the app’s values', () => {
    const events = collectEvents();
    engine.setHostParameter('direction', 'rev');
    engine.setHostParameter('volume', 0.3);
    engine.render(0.01);
    expect(events).toEqual([
      {type: 'hostParameters', values: {direction: 'rev', volume: 0.3}},
    ]);
  });

  test('setParam is not echoed', () => {
    const events = collectEvents();
    engine.setParam('volume', 0.3);
    engine.render(0.01);
    expect(events).toEqual([]);
  });

  test('removing one listener keeps the others', async () => {
    const removedListener = jest.fn();
    const removeListener = engine.addListener(removedListener);
    const events = collectEvents();
    removeListener();
    await engine.restoreState(await engine.saveState());
    expect(events).toEqual([{type: 'stateRestored'}]);
    expect(removedListener).not.toHaveBeenCalled();
  });
});

test('a recording equals the output', async () => {
  const wavPath = createTemporaryPath();
  engine.setParam('oscToGrain', 1);
  engine.noteOn(60, 1, 100);
  await engine.startRecording(wavPath);
  const {right} = engine.render(0.25);
  expect(await engine.stopRecording()).toEqual({durationSeconds: 0.25});
  const recording = parseFloatWav(readFileSync(wavPath));
  expect(measureMaxDifference(recording.right, right)).toBe(0);
});
