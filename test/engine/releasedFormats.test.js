import fs from 'node:fs';
import path from 'node:path';
import {createPresetFiles} from '../../src/services/presets/presetFiles';
import {createSampleLibrary} from '../../src/services/sampleLibrary';
import {selectPatch} from '../../src/stores/selectors';
import {createFakeServices} from '../fakes/services';
import expected from '../fixtures/released/expected.json';
import storedItems from '../fixtures/released/storage.json';
import {startStore} from '../unit/support/startStore';
import {createOfflineEngine, fileSystem} from './harness';
import {measureReleasedSound} from './support/releasedSound';

const MAX_LEVEL_ERROR_DB = 1;

const getFixturePath = name =>
  path.join(__dirname, '../fixtures/released', name);

/** The engine stores 32-bit floats. */
const roundNumbers = data =>
  JSON.parse(JSON.stringify(data), (_, value) =>
    typeof value === 'number' ? Number(value.toPrecision(6)) : value,
  );

function expectLevels(engine, expectedLevels) {
  const errors = measureReleasedSound(engine).map((level, index) =>
    Math.abs(level - expectedLevels[index]),
  );
  expect(Math.max(...errors)).toBeLessThan(MAX_LEVEL_ERROR_DB);
}

async function createEngineWithPatch(patch) {
  const engine = createOfflineEngine();
  await engine.loadFile(getFixturePath('sample.wav'));
  engine.setPatch(patch);
  return engine;
}

function readPreset() {
  const services = {audioEngine: createOfflineEngine(), fileSystem};
  const sampleLibrary = createSampleLibrary(services);
  const presetFiles = createPresetFiles({...services, sampleLibrary});
  return presetFiles.readFile(getFixturePath('preset.xml'));
}

async function restoreInstance() {
  const engine = createOfflineEngine();
  await engine.restoreState(fs.readFileSync(getFixturePath('state.bin')));
  return engine;
}

async function launchApp(hostedState) {
  const audioEngine = createOfflineEngine();
  const isPlugin = hostedState !== undefined;
  const services = {...createFakeServices({fileSystem, isPlugin}), audioEngine};
  if (isPlugin) {
    await audioEngine.restoreState(hostedState);
  } else {
    await createSampleLibrary(services).addCopy(getFixturePath('sample.wav'));
    Object.entries(storedItems).forEach(([key, value]) =>
      services.keyValueStorage.items.set(key, value),
    );
  }
  const {store} = await startStore(services);
  return store.getState();
}

describe('preset XML 1', () => {
  test('opens with every value', async () => {
    expect(await readPreset()).toMatchObject({
      metadata: expected.metadata,
      patch: expected.patch,
      warnings: [],
    });
  });

  test('sounds as it did', async () => {
    const {patch} = await readPreset();

    expectLevels(await createEngineWithPatch(patch), expected.levels.preset);
  });
});

describe('state blob 1', () => {
  const openView = () =>
    launchApp(fs.readFileSync(getFixturePath('state.bin')));

  test('opens with its patch and preset', async () => {
    expect(roundNumbers(selectPatch(await openView()))).toMatchObject({
      ...roundNumbers(expected.patch),
      preset: expected.metadata,
    });
  });

  test('opens with its settings and tuning', async () => {
    const {settings, tuning} = await openView();

    expect(roundNumbers(settings)).toMatchObject({
      ...expected.settings,
      disabledMidiInputIds: [],
    });
    expect(roundNumbers(tuning.table)).toMatchObject(
      roundNumbers(expected.tuning),
    );
  });

  test('sounds as it did', async () => {
    expectLevels(await restoreInstance(), expected.levels.instance);
  });
});

describe('the stored app state', () => {
  async function createTunedEngine({settings, tuning}, patch) {
    const engine = await createEngineWithPatch(patch);
    engine.setSettings(settings);
    engine.setTuning(tuning.table.centsPerNote);
    return engine;
  }

  test('opens with its patch and preset', async () => {
    expect(selectPatch(await launchApp())).toMatchObject({
      ...expected.patch,
      preset: expected.metadata,
    });
  });

  test('opens with its settings and tuning', async () => {
    const {settings, tuning} = await launchApp();

    expect(settings).toMatchObject(expected.settings);
    expect(tuning.table).toMatchObject(expected.tuning);
  });

  test('opens with its recent edits', async () => {
    const {recentEdits} = await launchApp();

    expect(recentEdits.entries).toMatchObject([{patch: expected.recentEdit}]);
  });

  test('has a patch that sounds as it did', async () => {
    const state = await launchApp();
    const engine = await createTunedEngine(state, selectPatch(state));

    expectLevels(engine, expected.levels.instance);
  });

  test('has a recent edit that sounds as it did', async () => {
    const state = await launchApp();
    const [{patch}] = state.recentEdits.entries;
    const engine = await createTunedEngine(state, patch);

    expectLevels(engine, expected.levels.recentEdit);
  });
});
