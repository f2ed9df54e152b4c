import {
  findFactoryPreset,
  selectFavouriteIds,
} from '../../../src/stores/presetSelectors';
import {setFavourite} from '../../../src/stores/thunks/presets/listing';
import {deletePreset} from '../../../src/stores/thunks/presets/saving';
import {restartLibrary, startLibrary, startPlugin} from './support/library';

const INIT_PRESET = findFactoryPreset('init');

let app;
let preset;

const getFavouriteIds = ({getState}) => selectFavouriteIds(getState());

beforeEach(async () => {
  app = await startLibrary();
  preset = await app.saveAs('Dune');
  await app.dispatch(setFavourite(preset, true));
});

test('favourites of both banks return after a restart', async () => {
  await app.dispatch(setFavourite(INIT_PRESET, true));

  expect(getFavouriteIds(await restartLibrary(app))).toEqual([
    preset.id,
    'init',
  ]);
});

test("the app and a plug-in keep each other's changes", async () => {
  const plugin = await startPlugin(app);
  await plugin.dispatch(setFavourite(INIT_PRESET, true));

  await app.dispatch(setFavourite(preset, false));

  expect(getFavouriteIds(app)).toEqual(['init']);
});

test('deleting a preset removes its favourite', async () => {
  await app.dispatch(deletePreset(preset));

  expect(getFavouriteIds(app)).toEqual([]);
});

test('a change that cannot be stored is reported', async () => {
  app.fileSystem.writeText = () => Promise.reject(new Error('ENOSPC'));

  await app.dispatch(setFavourite(INIT_PRESET, true));

  expect(app.getNotice().message).toBe("Can't change your favourites");
});
