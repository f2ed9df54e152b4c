import {
  loadInitPreset,
  loadPreset,
} from '../../../src/stores/thunks/presets/loading';
import {
  deletePreset,
  renamePreset,
  savePreset,
} from '../../../src/stores/thunks/presets/saving';
import {createFakeFileSystem} from '../../fakes/fileSystem';
import {createPresetWithSample} from './support/documents';
import {startLibrary} from './support/library';

const WRITE_CALLS = ['writeText', 'appendText', 'writeBase64'];
const FALLIBLE_CALLS = [
  ...WRITE_CALLS,
  'move',
  'remove',
  'makeDirectory',
  'listDirectory',
];

/** How each failure treats a call, given its distance from the failing step. */
const FAILURES = {
  'one failed call': (name, distance) => distance === 0,
  'a full disk': (name, distance) =>
    distance >= 0 && WRITE_CALLS.includes(name),
  // Nothing after a kill reaches the disk, clean-up included.
  'a kill': (name, distance) => distance >= 0,
};

/** Returns a function that tells whether the failing step was reached. */
function injectFailure(fileSystem, stepIndex, shouldFail) {
  let callCount = 0;
  FALLIBLE_CALLS.forEach(name => {
    const call = fileSystem[name];
    fileSystem[name] = async (path, argument) => {
      const distance = callCount++ - stepIndex;
      if (!shouldFail(name, distance)) {
        return call(path, argument);
      }
      if (distance === 0 && WRITE_CALLS.includes(name)) {
        await call(path, argument.slice(0, argument.length / 2));
      }
      throw new Error(`Injected failure of ${name}(${path})`);
    };
  });
  return () => callCount > stepIndex;
}

/** Opens every preset after a restart that kept only the preset files. */
async function openEveryPreset({files}) {
  const fileSystem = createFakeFileSystem();
  [...files]
    .filter(([path]) => path.startsWith('/documents/presets'))
    .forEach(([path, file]) => fileSystem.files.set(path, file));
  const app = await startLibrary({fileSystem, isPlugin: true});
  const grainRates = {};
  for (const name of app.getNames()) {
    await app.dispatch(loadPreset(app.findPreset(name)));
    expect(app.getPatch()).toMatchObject({
      preset: {name},
      sample: expect.any(Object),
    });
    grainRates[name] = app.getPatch().params.grainRate;
  }
  expect(app.getNotice()).toBeNull();
  return grainRates;
}

async function importPreset(app) {
  const {xml} = await createPresetWithSample(3);
  const sampleElement = /<sample .*<\/sample>/.exec(xml)[0];
  await app.importFiles({
    'erg.xml': `<preset name="Erg"><params grainRate="5"/>${sampleElement}</preset>`,
  });
}

const BANK_BEFORE = {Dune: 42};

// Each operation, with the bank that it leaves when it succeeds.
const OPERATIONS = [
  ['save', app => app.dispatch(savePreset()), {Dune: 7}],
  ['save as', app => app.saveAs('Erg'), {Dune: 42, Erg: 7}],
  [
    'rename',
    app => app.dispatch(renamePreset(app.findPreset('Dune'), {name: 'Erg'})),
    {Erg: 42},
  ],
  ['import', importPreset, {Dune: 42, Erg: 5}],
  ['delete', app => app.dispatch(deletePreset(app.findPreset('Dune'))), {}],
];

async function prepareApp() {
  const app = await startLibrary({isPlugin: true});
  await app.loadSample(1);
  app.setGrainRate(42);
  await app.saveAs('Dune');
  app.setGrainRate(7);
  return app;
}

const isFailureShown = app =>
  app.getNotice().kind === 'error' ||
  app.getState().presets.importReport?.importedCount === 0;

describe.each(Object.entries(FAILURES))('%s at each step', (_, shouldFail) => {
  test.each(OPERATIONS)(
    'of %s leaves the bank before or after it, and reports an incomplete one',
    async (_name, runOperation, expectedBank) => {
      let failureCount = 0;
      for (let stepIndex = 0, isReached = true; isReached; stepIndex++) {
        const app = await prepareApp();
        const wasStepReached = injectFailure(
          app.fileSystem,
          stepIndex,
          shouldFail,
        );
        await runOperation(app);
        isReached = wasStepReached();

        const bank = await openEveryPreset(app.fileSystem);
        const allowedBanks = isFailureShown(app)
          ? [expectedBank, BANK_BEFORE]
          : [expectedBank];
        expect(allowedBanks).toContainEqual(bank);
        failureCount += Number(isFailureShown(app));
      }
      // Deleting writes nothing, so a full disk cannot fail it.
      const canFail =
        Object.keys(expectedBank).length > 0 || shouldFail('remove', 0);
      expect(failureCount > 0).toBe(canFail);
    },
  );
});

test('a preset whose working sample was pruned opens on a full disk', async () => {
  const app = await prepareApp();
  const {sha256} = app.getPatch().sample;
  await app.dispatch(loadInitPreset());
  await app.fileSystem.remove(app.sampleLibrary.getPath(sha256));
  injectFailure(app.fileSystem, 0, FAILURES['a full disk']);

  await app.dispatch(loadPreset(app.findPreset('Dune')));

  expect(app.getPatch().preset.name).toBe('Dune');
  expect(app.audioEngine.state.pcm.sha256).toBe(sha256);
});

test('a write that is cut short without an error does not replace the preset', async () => {
  const app = await prepareApp();
  app.fileSystem.appendText = async () => {};

  await app.dispatch(savePreset());

  expect(app.getNotice().message).toBe("Can't save this preset");
  expect(await openEveryPreset(app.fileSystem)).toEqual(BANK_BEFORE);
});

test('a failed index write does not fail the save', async () => {
  const app = await prepareApp();
  app.keyValueStorage.setItem = () => Promise.reject(new Error('Disk full'));

  await app.saveAs('Erg');

  expect(app.getNames()).toEqual(['Dune', 'Erg']);
});
