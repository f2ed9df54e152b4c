import factoryBank from '../../../src/resource/factoryBank.json';
import {editUndone} from '../../../src/stores/slices/history';
import {dialogClosed, dialogOpened} from '../../../src/stores/slices/presets';
import {refreshUserBank} from '../../../src/stores/thunks/presets/listing';
import {loadPreset} from '../../../src/stores/thunks/presets/loading';
import {
  deletePreset,
  duplicatePreset,
  renamePreset,
  savePreset,
} from '../../../src/stores/thunks/presets/saving';
import {restartLibrary, startLibrary, startPlugin} from './support/library';

const INDEX_KEY = 'presetIndex.1';

let app;
let preset;

beforeEach(async () => {
  app = await startLibrary();
  await app.loadSample(1);
  app.setGrainRate(42);
  preset = await app.saveAs('Dune');
});

async function loadStoredPatch(name) {
  const plugin = await startPlugin(app);
  await plugin.dispatch(loadPreset(plugin.findPreset(name)));
  return plugin.getPatch();
}

async function saveInPlugin(grainRate) {
  const plugin = await startPlugin(app);
  await plugin.dispatch(loadPreset(preset));
  plugin.setGrainRate(grainRate);
  await plugin.dispatch(savePreset());
}

const renameTo = (entry, name) => app.dispatch(renamePreset(entry, {name}));

describe('saving', () => {
  test('Save as makes the new preset the loaded, unedited one', () => {
    expect(app.getPatch()).toMatchObject({
      preset: {name: 'Dune', bank: 'user'},
      isEdited: false,
    });
  });

  test('Save replaces the file with its next revision', async () => {
    app.setGrainRate(7);
    await app.dispatch(savePreset());

    expect(await app.listFileNames()).toEqual([`${preset.id}.2.xml`]);
    expect((await loadStoredPatch('Dune')).params.grainRate).toBe(7);
  });

  test('a double tap on Save writes once', async () => {
    await Promise.all([app.dispatch(savePreset()), app.dispatch(savePreset())]);

    expect(await app.listFileNames()).toEqual([`${preset.id}.2.xml`]);
    expect(app.getDialog()).toBeNull();
  });

  test('an edit during Save as belongs to the new preset and stays unsaved', async () => {
    const saving = app.saveAs('Second');
    app.setGrainRate(7);
    await saving;

    expect(app.getPatch()).toMatchObject({
      preset: {name: 'Second'},
      isEdited: true,
    });
  });

  test('a preset opens from its file alone', async () => {
    const {sample} = app.getPatch();
    await app.fileSystem.remove(app.sampleLibrary.getPath(sample.sha256));

    const plugin = await startPlugin(app);
    await plugin.dispatch(loadPreset(preset));

    expect(plugin.getPatch().sample).toEqual(sample);
    expect(await plugin.sampleLibrary.hasSample(sample.sha256)).toBe(true);
  });

  test('renaming leaves unsaved edits out of the file', async () => {
    app.setGrainRate(7);
    await renameTo(preset, 'Erg');

    expect((await loadStoredPatch('Erg')).params.grainRate).toBe(42);
    expect(app.getPatch()).toMatchObject({
      preset: {name: 'Erg'},
      isEdited: true,
    });
  });

  test('Save still overwrites after a rename and an undo', async () => {
    app.setGrainRate(7);
    await renameTo(preset, 'Erg');
    app.dispatch(editUndone());
    await app.dispatch(savePreset());

    expect(app.getNotice().message).toBe('Saved “Erg”');
  });

  test('deleting the loaded preset keeps its sound as unsaved', async () => {
    await app.dispatch(deletePreset(preset));

    expect(await app.listFileNames()).toEqual([]);
    expect(app.getPatch()).toMatchObject({
      params: {grainRate: 42},
      preset: null,
    });
  });

  test('Save works after a restart that follows "Saved" at once', async () => {
    app.setGrainRate(7);
    await app.dispatch(savePreset());
    const restarted = await restartLibrary(app);

    await restarted.dispatch(savePreset());

    expect(restarted.findPreset('Dune').revision).toBe(3);
  });

  test('a revision is flushed before it is named, and again before the older one is removed', async () => {
    const steps = [];
    const recordStep = (service, name) => {
      const call = service[name];
      service[name] = (path, ...args) => {
        steps.push(`${name} ${path.replace(/^.*?\./, '')}`);
        return call(path, ...args);
      };
    };
    recordStep(app.audioEngine, 'flushFile');
    recordStep(app.fileSystem, 'move');
    recordStep(app.fileSystem, 'remove');

    await app.dispatch(savePreset());

    expect(steps).toEqual([
      'flushFile tmp',
      'move tmp',
      'flushFile 2.xml',
      'remove 1.xml',
    ]);
  });
});

describe('duplicating', () => {
  test('the copy has the stored sound under a free name', async () => {
    app.setGrainRate(7);

    await app.dispatch(duplicatePreset(preset));

    expect(await loadStoredPatch('Dune 2')).toMatchObject({
      params: {grainRate: 42},
      sample: app.getPatch().sample,
    });
  });

  test('the copy of a factory preset embeds its sample', async () => {
    const factoryPreset = factoryBank.find(({sample}) => sample);

    await app.dispatch(duplicatePreset(factoryPreset));

    expect((await loadStoredPatch(factoryPreset.name)).sample).toEqual(
      factoryPreset.sample,
    );
  });
});

test.each([
  ['Save as', () => app.saveAs('Erg')],
  ['Rename', () => renameTo(preset, 'Erg')],
])('Cancel during a slow %s stores nothing', async (_, submitForm) => {
  app.dispatch(dialogOpened({type: 'saveAs'}));
  const writing = submitForm();

  app.dispatch(dialogClosed());
  await writing;

  expect(await app.listFileNames()).toEqual([`${preset.id}.1.xml`]);
});

describe('another instance', () => {
  test("Save offers Save as and keeps the other instance's version", async () => {
    await saveInPlugin(9);
    await app.dispatch(savePreset());

    expect(app.getDialog()).toEqual({type: 'saveAs', hasConflict: true});
    expect((await loadStoredPatch('Dune')).params.grainRate).toBe(9);
  });

  test('a rename does not hide the conflict', async () => {
    await saveInPlugin(9);
    await renameTo(preset, 'Erg');
    await app.dispatch(savePreset());

    expect(app.getDialog()).toMatchObject({hasConflict: true});
  });

  test('a stale row loads the newest revision', async () => {
    await saveInPlugin(9);
    await app.dispatch(loadPreset(preset));

    expect(app.getPatch().params.grainRate).toBe(9);
  });

  test('Delete keeps a revision that the user has not seen', async () => {
    await saveInPlugin(9);
    await app.dispatch(deletePreset(preset));

    expect(app.getNames()).toEqual(['Dune']);
    expect(app.getNotice().kind).toBe('error');
  });

  test('Save writes a preset again that was deleted elsewhere', async () => {
    await (await startPlugin(app)).dispatch(deletePreset(preset));
    await app.dispatch(savePreset());

    expect(app.getNames()).toEqual(['Dune']);
  });
});

describe('the index', () => {
  test('a launch with a current index reads no preset file', async () => {
    const readText = jest.spyOn(app.fileSystem, 'readText');

    expect((await restartLibrary(app)).getNames()).toEqual(['Dune']);
    expect(
      readText.mock.calls.filter(([path]) => path.includes('presets')),
    ).toEqual([]);
  });

  test.each(['[{"id', '{}', '[null]', '[{"name":7,"tags":[]}]'])(
    'the damaged index %s is rebuilt with a notice',
    async json => {
      app.keyValueStorage.items.set(INDEX_KEY, json);
      const restarted = await restartLibrary(app);

      expect(restarted.getNames()).toEqual(['Dune']);
      expect(restarted.getNotice().message).toMatch('rebuilt');
    },
  );

  test('a file that another instance replaced with one of equal size is read', async () => {
    const path = app.userBank.getFilePath(`${preset.id}.1.xml`);
    const xml = await app.fileSystem.readText(path);
    const bytes = Buffer.from(xml.replace('Dune', 'Wadi'));
    app.fileSystem.files.set(path, {bytes, modifiedAt: 1});
    await app.dispatch(refreshUserBank());

    expect(app.getNames()).toEqual(['Wadi']);
  });

  test('a truncated file is reported and left on disk', async () => {
    const [fileName] = await app.listFileNames();
    const path = app.userBank.getFilePath(fileName);
    await app.fileSystem.writeText(
      path,
      (await app.fileSystem.readText(path)).slice(0, -100),
    );
    await app.dispatch(refreshUserBank());

    expect(app.getNotice().message).toBe("A preset file can't be read");
    expect(await app.listFileNames()).toEqual([fileName]);
  });

  test.each([
    ['its own start', xml => xml.slice(0, 500), true],
    ['the index', () => '\0', false],
  ])(
    'a damaged file takes its name from %s',
    async (_, damage, clearsIndex) => {
      const path = app.userBank.getFilePath(`${preset.id}.1.xml`);
      await app.fileSystem.writeText(
        path,
        damage(await app.fileSystem.readText(path)),
      );
      if (clearsIndex) {
        app.keyValueStorage.items.delete(INDEX_KEY);
      }

      const {presets} = (await restartLibrary(app)).getState();

      expect(presets.unreadableFiles).toMatchObject([{name: 'Dune'}]);
    },
  );

  test('an older revision stands in for a damaged newer one', async () => {
    await app.fileSystem.writeText(
      app.userBank.getFilePath(`${preset.id}.2.xml`),
      '<pre',
    );

    expect((await loadStoredPatch('Dune')).params.grainRate).toBe(42);
  });

  test('only an old temporary file is removed', async () => {
    const [oldPath, newPath] = ['old.tmp', 'new.tmp'].map(
      app.userBank.getFilePath,
    );
    await app.fileSystem.writeText(newPath, '');
    app.fileSystem.files.set(oldPath, {bytes: Buffer.alloc(0), modifiedAt: 0});
    await app.dispatch(refreshUserBank());

    expect(await app.listFileNames()).toEqual([
      `${preset.id}.1.xml`,
      'new.tmp',
    ]);
  });
});
