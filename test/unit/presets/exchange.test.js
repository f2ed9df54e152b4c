import factoryBank from '../../../src/resource/factoryBank.json';
import {
  copyPreset,
  sharePreset,
} from '../../../src/stores/thunks/presets/exporting';
import {pastePreset} from '../../../src/stores/thunks/presets/importing';
import {loadPreset} from '../../../src/stores/thunks/presets/loading';
import {deletePreset} from '../../../src/stores/thunks/presets/saving';
import {waitUntil} from '../support/startStore';
import {createDevice, getSound} from './support/documents';
import {createXml, startLibrary} from './support/library';

let app;

beforeEach(async () => {
  app = await startLibrary();
});

function pasteText(text) {
  app.clipboard.text = text;
  return app.dispatch(pastePreset());
}

describe('the clipboard', () => {
  test('a copied preset returns with its id and sample on a fresh install', async () => {
    await app.loadSample(1);
    const preset = await app.saveAs('Dune');
    const sound = getSound(app.getPatch());
    await app.dispatch(copyPreset(preset));
    const {text} = app.clipboard;

    app = await startLibrary();
    await pasteText(text);

    expect(app.getPatch().preset).toMatchObject({id: preset.id, name: 'Dune'});
    expect(getSound(app.getPatch())).toEqual(sound);
  });

  test('a clipboard that drops the text is reported', async () => {
    const preset = await app.saveAs('Dune');
    app.clipboard.maxLength = 100;

    await app.dispatch(copyPreset(preset));

    expect(app.getDialog()).toEqual({type: 'copyFailure', preset});
  });

  test('copying the current sound includes its unsaved edits', async () => {
    app.setGrainRate(7);

    await app.dispatch(copyPreset(null));

    expect(app.clipboard.text).toContain('<grainRate>7</grainRate>');
  });

  test('a factory preset is copied with its sample embedded', async () => {
    const preset = factoryBank.find(({sample}) => sample);
    await app.dispatch(copyPreset(preset));

    const {patch} = await createDevice().presetFiles.readText(
      app.clipboard.text,
    );

    expect(app.clipboard.text).not.toContain('bundled=');
    expect(patch.sample.sha256).toBe(preset.sample.sha256);
  });

  test.each([
    '',
    'hello',
    '<svg/>',
    '<preset><params><wobble>1</wobble></params></preset>',
    '<preset><params>',
  ])('pasting %j says that it is no preset', async text => {
    await pasteText(text);

    expect(app.getNotice().message).toBe("Clipboard doesn't contain a preset.");
    expect(app.getNames()).toEqual([]);
  });

  test('pasting a preset with a bad value names the value', async () => {
    await pasteText(createXml('Dune', 'fast'));

    expect(app.getNotice().detail).toMatch('grainRate is “fast”');
  });
});

describe('import', () => {
  test('a taken id and name get a new id and a suffix', async () => {
    const preset = await app.saveAs('Dune');
    await app.dispatch(copyPreset(preset));

    await app.importFiles({
      'a.xml': app.clipboard.text,
      'b.xml': app.clipboard.text,
    });

    expect(app.getNames()).toEqual(['Dune', 'Dune 2', 'Dune 3']);
    expect(app.findPreset('Dune')).toEqual(preset);
  });

  test('a suffix keeps a name within 64 characters', async () => {
    const xml = createXml('n'.repeat(64));

    await app.importFiles({'a.xml': xml, 'b.xml': xml});

    expect(app.getNames()).toContain(`${'n'.repeat(62)} 2`);
  });

  test('an id that is not a UUID never becomes a file name', async () => {
    await app.importFiles({
      'a.xml': '<p id="../samples/x"><params pan="0"/></p>',
    });

    expect(await app.listFileNames()).toEqual([
      expect.stringMatching(/^[0-9a-f-]{36}\.1\.xml$/),
    ]);
  });

  test("a preset without a name takes its file's", async () => {
    await app.importFiles({'Night wind.xml': createXml('')});

    expect(app.getNames()).toEqual(['Night wind']);
  });

  test('a bad file is named, and the others are imported', async () => {
    await app.importFiles({'notes.txt': 'hello', 'a.xml': createXml('Dune')});

    expect(app.getNames()).toEqual(['Dune']);
    expect(app.getState().presets.importReport).toMatchObject({
      importedCount: 1,
      problems: [{label: 'notes.txt'}],
    });
  });

  test('a second import during the first is refused with a notice', async () => {
    jest
      .spyOn(app.presetFiles, 'readFile')
      .mockReturnValue(new Promise(() => {}));
    app.importFiles({'a.xml': createXml('Dune')});
    await waitUntil(() => app.getState().presets.activities.import);

    await app.importFiles({'b.xml': createXml('Erg')});

    expect(app.getNotice().message).toMatch('current import');
  });

  test("the picker's copies are removed", async () => {
    await app.importFiles({'notes.txt': 'hello', 'a.xml': createXml('Dune')});

    expect(await app.fileSystem.listDirectory('/cache')).toEqual([]);
  });
});

describe('sharing', () => {
  const getSharedPath = () => app.share.shareFile.mock.lastCall[0].path;

  test('the shared file imports after the preset is deleted', async () => {
    await app.loadSample(1);
    const preset = await app.saveAs('Dune');
    await app.dispatch(sharePreset(preset));
    await app.dispatch(deletePreset(preset));

    await app.importFiles({
      'a.xml': await app.fileSystem.readText(getSharedPath()),
    });

    expect(app.getPatch()).toMatchObject({
      preset: {name: 'Dune'},
      sample: {fileName: 'take.wav'},
    });
  });

  test("the file is named after the preset, without a path's characters", async () => {
    await app.dispatch(sharePreset(await app.saveAs('../AC/DC: "live"')));

    expect(getSharedPath()).toBe('/cache/shared-presets/AC DC live.xml');
  });

  test("an edited factory sound is shared without the factory's credit", async () => {
    await app.dispatch(
      loadPreset(factoryBank.find(({tags}) => tags.includes('designer'))),
    );
    app.setGrainRate(7);

    await app.dispatch(sharePreset(null));

    const {metadata} = await app.presetFiles.readFile(getSharedPath());
    expect(metadata.author).toBe('');
    expect(metadata.tags).not.toContain('designer');
  });

  test('a failed share sheet is reported', async () => {
    app.share.shareFile.mockRejectedValue(new Error('No activity found'));

    await app.dispatch(sharePreset(null));

    expect(app.getNotice().message).toBe("Can't share this preset");
  });
});
