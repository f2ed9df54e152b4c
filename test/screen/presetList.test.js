import {act, screen} from '@testing-library/react-native';
import {createFakeServices} from '../fakes/services';
import {createXml, startPlugin} from '../unit/presets/support/library';
import {
  expectText,
  failCall,
  listRowLabels,
  openPresets,
  openUserPresets,
  press,
  typeText,
} from './support/presets';
import {VIEW_SIZES, renderApp} from './support/renderApp';

const PRESET_DIRECTORY = '/documents/presets';

describe('the list', () => {
  test('tapping a row loads it and names it in the bar', async () => {
    const app = await openUserPresets('Dune', 'Erg');

    await press('Load Dune');

    expect(app.getPatch().preset.name).toBe('Dune');
    expect(screen.getByLabelText('Current sound: Dune')).toBeOnTheScreen();
  });

  test('an empty user bank says how to fill it', async () => {
    await openUserPresets();

    expectText('No presets yet — save one from the Panel.');
  });

  test('a bank that cannot be listed offers to try again', async () => {
    const services = createFakeServices();
    const listDirectory = failCall(services.fileSystem, 'listDirectory');
    await openPresets({services});
    await press('User', 'radio');
    listDirectory.mockRestore();

    await press('Try again');

    expectText(/^No presets yet/);
  });

  test('a search without results offers to show all', async () => {
    await openUserPresets('Dune');
    typeText('Search presets', 'zzz');
    expectText('No presets match');

    await press('Show all');

    expect(listRowLabels()).toEqual(['Load Dune']);
  });

  test('a tag chip narrows the list', async () => {
    const app = await openUserPresets('Dune');
    await act(() => app.saveAs('Erg', ['pad']));

    await press('Pad', 'radio');

    expect(listRowLabels()).toEqual(['Load Erg']);
  });

  test('the Favourites chip shows the rows whose star is on', async () => {
    await openUserPresets('Dune', 'Erg');
    await press('Favourite Erg');

    await press('Favourites', 'radio');

    expect(listRowLabels()).toEqual(['Load Erg']);
  });

  test('a view too short for the title keeps the chips', async () => {
    await openPresets({size: {width: 320, height: 480}});

    expect(screen.getByRole('radio', {name: 'All'})).toBeOnTheScreen();
  });

  test('a long name keeps its end in a text of its own', async () => {
    await openUserPresets('Night wind over the dunes, take 12', 'Erg');

    expectText('take 12');
  });

  test('opening User lists a preset that another instance saved', async () => {
    const app = await openPresets();
    await (await startPlugin(app)).saveAs('Dune');

    await press('User', 'radio');

    expect(listRowLabels()).toEqual(['Load Dune']);
  });

  test('a bank of 1,000 presets renders only the rows near the screen', async () => {
    const services = createFakeServices();
    await services.fileSystem.makeDirectory(PRESET_DIRECTORY);
    for (let number = 1000; number < 2000; number++) {
      const path = `${PRESET_DIRECTORY}/0000${number}-0000-4000-8000-000000000000.1.xml`;
      await services.fileSystem.writeText(path, createXml(`Pad ${number}`));
    }
    const app = await openPresets({services});

    await press('User', 'radio');

    expect(app.getNames()).toHaveLength(1000);
    expect(listRowLabels().length).toBeLessThan(50);
  });

  test('a damaged file found on return to the foreground can be shared', async () => {
    const app = await openUserPresets();
    await app.fileSystem.writeText(`${PRESET_DIRECTORY}/broken.xml`, '<pre');
    for (const isActive of [false, true]) {
      await act(async () => app.appState.setActive(isActive));
    }

    await press("1 preset file can't be read");
    await press('Share broken.xml');

    expect(app.share.shareFile.mock.lastCall[0].path).toBe(
      `${PRESET_DIRECTORY}/broken.xml`,
    );
  });

  test('a factory preset has no Rename or Delete', async () => {
    await openPresets();
    typeText('Search presets', 'init');

    await press('Actions for Init');

    expectText('Copy XML');
    expect(screen.queryByText(/^(Rename|Delete)$/)).toBeNull();
  });
});

describe('the bar', () => {
  test('an edit marks the sound as edited until it is saved', async () => {
    const app = await openUserPresets('Dune');
    act(() => app.setGrainRate(7));
    expect(
      screen.getByLabelText('Current sound: Dune, edited'),
    ).toBeOnTheScreen();

    await press('Save');

    expect(screen.getByLabelText('Current sound: Dune')).toBeOnTheScreen();
  });

  test('a tablet shows the wordmark', async () => {
    await renderApp({size: VIEW_SIZES.tablet, tab: 'Presets'});

    expectText('Sirocco');
  });

  test('Recent edits restores a sound that Init replaced', async () => {
    const app = await openPresets();
    act(() => app.setGrainRate(7));
    await press(/^Current sound/);
    await press('Init sound');
    await press(/^Current sound/);
    await press('Recent edits');

    await press(/^Restore Init/);

    expect(app.getPatch().params.grainRate).toBe(7);
  });
});
