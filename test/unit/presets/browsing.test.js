import {FIRST_LAUNCH_PRESET_ID} from '../../../src/constants/presets';
import {selectVisiblePresets} from '../../../src/stores/presetSelectors';
import {
  selectCanUndo,
  selectRecentEdits,
  selectUsedSampleHashes,
} from '../../../src/stores/selectors';
import {editUndone} from '../../../src/stores/slices/history';
import {filterChanged} from '../../../src/stores/slices/presets';
import {
  loadAdjacentPreset,
  loadInitPreset,
  loadPreset,
  replacePatch,
  undoLastChange,
} from '../../../src/stores/thunks/presets/loading';
import {
  deletePreset,
  renamePreset,
  savePreset,
  savePresetAs,
} from '../../../src/stores/thunks/presets/saving';
import {createDefaultPatch} from '../../../src/utils/defaultPatch';
import {waitUntil} from '../support/startStore';
import {getSound} from './support/documents';
import {restartLibrary, startLibrary, startPlugin} from './support/library';

let app;

beforeEach(async () => {
  app = await startLibrary();
});

async function savePresets(tagsByName) {
  for (const [name, tags] of Object.entries(tagsByName)) {
    await app.saveAs(name, tags);
  }
}

const getLoadedName = () => app.getPatch().preset.name;
const listRecentRates = ({getState}) =>
  selectRecentEdits(getState()).map(({patch}) => patch.params.grainRate);

async function loadInitOverEdit(grainRate) {
  app.setGrainRate(grainRate);
  await app.dispatch(loadInitPreset());
}

describe('launch', () => {
  test('a first launch opens its factory preset, with nothing to undo', async () => {
    app = await startLibrary({isFirstLaunch: true});

    expect(app.getPatch().preset.id).toBe(FIRST_LAUNCH_PRESET_ID);
    expect(selectCanUndo(app.getState())).toBe(false);
  });

  test("a plug-in keeps its host's patch", async () => {
    expect((await startPlugin(app)).getPatch()).toMatchObject({
      preset: null,
      params: {oscToGrain: 1},
    });
  });

  test('Undo is offered during the first load', async () => {
    const {dispatch, getState} = await startLibrary({isFirstLaunch: true});

    const loading = dispatch(loadAdjacentPreset(1));

    expect(selectCanUndo(getState())).toBe(true);
    await loading;
  });

  test('Init is the default patch', async () => {
    await app.loadSample(1);
    await loadInitOverEdit(7);

    expect(getSound(app.getPatch())).toEqual(createDefaultPatch());
  });
});

describe('search', () => {
  const search = filter => {
    app.dispatch(filterChanged(filter));
    return selectVisiblePresets(app.getState()).map(({name}) => name);
  };

  beforeEach(() =>
    savePresets({
      'Pad 10': ['pad'],
      'pad 2': ['pad', 'warm'],
      Été: ['keys', 'warm'],
    }),
  );

  test('names sort without case or accents, and numbers by value', () => {
    expect(search({})).toEqual(['Été', 'pad 2', 'Pad 10']);
  });

  test('a query ignores case and accents', () => {
    expect(search({query: 'ETE'})).toEqual(['Été']);
  });

  test('each word of a query must be in the name or a tag', () => {
    expect(search({query: 'warm pa'})).toEqual(['pad 2']);
  });

  test('a query matches the author', async () => {
    await app.dispatch(savePresetAs({name: 'Erg', author: 'Zoë', tags: []}));

    expect(search({query: 'zoe'})).toEqual(['Erg']);
  });

  test('a tag chip matches the whole tag', () => {
    expect(search({tag: 'warm'})).toEqual(['Été', 'pad 2']);
  });
});

describe('previous and next', () => {
  beforeEach(() => savePresets({A: ['pad'], B: [], C: [], D: ['pad']}));

  test('next wraps from the last preset to the first', async () => {
    await app.dispatch(loadAdjacentPreset(1));

    expect(getLoadedName()).toBe('A');
  });

  test('previous stays within the search results', async () => {
    app.dispatch(filterChanged({tag: 'pad'}));
    await app.dispatch(loadAdjacentPreset(-1));

    expect(getLoadedName()).toBe('A');
  });

  test('next goes to the first row when the list lacks the loaded preset', async () => {
    await app.dispatch(loadPreset(app.findPreset('B')));
    app.dispatch(filterChanged({tag: 'pad'}));

    await app.dispatch(loadAdjacentPreset(1));

    expect(getLoadedName()).toBe('A');
  });

  test("next stays in the loaded preset's bank after a restart", async () => {
    app = await restartLibrary(app);

    await app.dispatch(loadAdjacentPreset(1));

    expect(getLoadedName()).toBe('A');
  });

  test('rapid taps each move one preset', async () => {
    await Promise.all(
      [1, 1, 1].map(offset => app.dispatch(loadAdjacentPreset(offset))),
    );

    expect(getLoadedName()).toBe('C');
  });

  test('a choice made while another is read wins', async () => {
    const {readPatch} = app.userBank;
    let laterLoad;
    jest.spyOn(app.userBank, 'readPatch').mockImplementationOnce(preset => {
      laterLoad = app.dispatch(loadPreset(app.findPreset('B')));
      return readPatch(preset);
    });

    await app.dispatch(loadPreset(app.findPreset('A')));
    await laterLoad;

    expect(getLoadedName()).toBe('B');
  });

  test('Save during a load does not write the preset that is being left', async () => {
    app.setGrainRate(7);

    await Promise.all([
      app.dispatch(loadAdjacentPreset(1)),
      app.dispatch(savePreset()),
    ]);

    expect(app.findPreset('D').revision).toBe(1);
  });

  test('a preset that is chosen during its own save opens as saved', async () => {
    app.setGrainRate(7);

    await Promise.all([
      app.dispatch(savePreset()),
      app.dispatch(loadPreset(app.findPreset('D'))),
    ]);

    expect(app.getPatch().params.grainRate).toBe(7);
  });

  test('a preset that is renamed during its own save keeps both changes', async () => {
    const fields = {name: 'E', author: '', tags: []};
    app.setGrainRate(7);

    await Promise.all([
      app.dispatch(savePreset()),
      app.dispatch(renamePreset(app.findPreset('D'), fields)),
    ]);

    expect(await app.userBank.readPatch(app.findPreset('E'))).toMatchObject({
      params: {grainRate: 7},
    });
  });

  test('Undo during a load cancels only the load', async () => {
    app.setGrainRate(7);
    const loading = app.dispatch(loadAdjacentPreset(1));

    app.dispatch(undoLastChange());
    await loading;

    expect(app.getPatch()).toMatchObject({
      preset: {name: 'D'},
      params: {grainRate: 7},
    });
  });

  test('undo returns to the preset before a load', async () => {
    await app.dispatch(loadAdjacentPreset(1));
    app.dispatch(editUndone());

    expect(getLoadedName()).toBe('D');
  });
});

describe('recent edits', () => {
  test('the last ten unsaved sounds are kept, newest first', async () => {
    for (let grainRate = 1; grainRate <= 11; grainRate++) {
      await loadInitOverEdit(grainRate);
    }

    expect(listRecentRates(app)).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2]);
  });

  test('an unedited sound is not kept', async () => {
    await app.dispatch(loadInitPreset());

    expect(listRecentRates(app)).toEqual([]);
  });

  test('deleted presets do not push an edit out', async () => {
    await loadInitOverEdit(7);
    for (let grainRate = 11; grainRate <= 21; grainRate++) {
      app.setGrainRate(grainRate);
      await app.dispatch(deletePreset(await app.saveAs('Dune')));
      await app.dispatch(loadInitPreset());
    }

    expect(listRecentRates(app)).toEqual([7]);
  });

  test('one can be restored and saved twice', async () => {
    await app.saveAs('Dune');
    await loadInitOverEdit(7);
    for (let count = 0; count < 2; count++) {
      app.dispatch(replacePatch(selectRecentEdits(app.getState())[0].patch));
      await app.dispatch(savePreset());
    }

    expect(app.findPreset('Dune').revision).toBe(3);
  });

  test('the same sound is kept once', async () => {
    await loadInitOverEdit(7);
    app.dispatch(editUndone());
    await app.dispatch(loadInitPreset());

    expect(listRecentRates(app)).toEqual([7]);
  });

  test('restoring one keeps the edits that it replaces', async () => {
    await loadInitOverEdit(7);
    app.setGrainRate(8);
    app.dispatch(replacePatch(selectRecentEdits(app.getState())[0].patch));

    expect(app.getPatch()).toMatchObject({
      params: {grainRate: 7},
      isEdited: true,
    });
    expect(listRecentRates(app)).toEqual([8, 7]);
  });

  test('they return after a restart, and their samples count as used', async () => {
    await app.loadSample(1);
    const {sha256} = app.getPatch().sample;
    await loadInitOverEdit(7);
    await waitUntil(() =>
      [...app.keyValueStorage.items].some(
        ([key, json]) => key.endsWith('recentEdits') && json.includes(sha256),
      ),
    );
    const restarted = await restartLibrary(app);

    expect(listRecentRates(restarted)).toEqual([7]);
    expect(selectUsedSampleHashes(restarted.getState())).toContain(sha256);
  });
});
