import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createFakeServices} from '../fakes/services';
import {createLibraryDriver, createXml} from '../unit/presets/support/library';
import {
  VIEW_SIZES,
  advanceTime,
  openTab,
  renderApp,
  setLayout,
} from './support/renderApp';

const PRESET_DIRECTORY = '/documents/presets';

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
}

async function openPresets(options) {
  const app = createLibraryDriver(
    await renderApp({tab: 'Presets', ...options}),
  );
  setLayout(screen.getByTestId('preset list area'), {width: 366, height: 440});
  await advanceTime();
  return app;
}

async function openUserPresets(...names) {
  const app = await openPresets();
  for (const name of names) {
    await act(() => app.saveAs(name));
  }
  await press('User', 'radio');
  return app;
}

async function chooseRowAction(name, action) {
  await press(`Actions for ${name}`);
  await press(action);
}

const typeText = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const listRowLabels = () =>
  screen.queryAllByLabelText(/^Load /).map(row => row.props['aria-label']);
const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();
const failCall = (service, name) =>
  jest.spyOn(service, name).mockRejectedValue(new Error('Disk full'));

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
    for (const state of ['background', 'active']) {
      AppState.currentState = state;
      await act(async () =>
        AppState.addEventListener.mock.calls.forEach(([, listener]) =>
          listener(state),
        ),
      );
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

describe('forms', () => {
  test('Save on a factory preset saves under the typed name, author and tags', async () => {
    const app = await openPresets();
    await press('Save');
    typeText('Name', ' Dune ');
    typeText('Author', 'Me');
    typeText('Tags', 'Pad, warm,');

    await press('Save preset');

    expect(app.findPreset('Dune')).toMatchObject({
      author: 'Me',
      tags: ['pad', 'warm'],
    });
  });

  test.each([
    ['Name', '  ', 'Enter a name.'],
    ['Name', 'n'.repeat(65), 'Use at most 64 characters.'],
    ['Name', 'dune', 'You already have a preset with this name.'],
    ['Tags', 't'.repeat(33), 'Keep each tag within 32 characters.'],
  ])('Rename rejects the %s %j', async (label, text, message) => {
    const app = await openUserPresets('Dune', 'Erg');
    await chooseRowAction('Erg', 'Rename');
    typeText(label, text);

    await press('Save changes');

    expectText(message);
    expect(app.findPreset('Erg').revision).toBe(1);
  });

  test('the list shows a new name at once', async () => {
    await openUserPresets('Dune');
    await chooseRowAction('Dune', 'Rename');
    typeText('Name', 'Erg');

    await press('Save changes');

    expect(listRowLabels()).toEqual(['Load Erg']);
  });

  test('a storage error keeps the typed text', async () => {
    const app = await openPresets();
    await press('Save');
    typeText('Name', 'Dune');
    failCall(app.fileSystem, 'writeText');

    await press('Save preset');

    expectText("Can't save this preset");
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dune');
  });

  test('a conflict explains itself and suggests a free name', async () => {
    const app = await openUserPresets('Dune');
    await app.userBank.updateMetadata(app.findPreset('Dune'), {});

    await press('Save');

    expectText(/saved again after you opened it/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dune 2');
  });

  test.each([
    ['Cancel', ['Load Dune']],
    ['Delete', []],
  ])('Delete asks first, and %s leaves the rows %j', async (answer, labels) => {
    await openUserPresets('Dune');
    await chooseRowAction('Dune', 'Delete');
    expectText('Delete “Dune”?');

    await press(answer);

    expect(listRowLabels()).toEqual(labels);
  });
});

describe('exchange', () => {
  test('pasting other text shows the message of the specification', async () => {
    const app = await openUserPresets();
    app.clipboard.text = 'hello';

    await press('Paste XML');

    expectText("Clipboard doesn't contain a preset.");
  });

  test('a clipboard that drops the text offers Share file', async () => {
    const app = await openUserPresets('Dune');
    app.clipboard.maxLength = 100;
    await chooseRowAction('Dune', 'Copy XML');
    expectText("This preset wasn't copied");

    await press('Share file');

    expect(app.share.shareFile.mock.lastCall[0].path).toMatch(/Dune\.xml$/);
  });

  test('a share error is shown', async () => {
    const app = await openUserPresets('Dune');
    failCall(app.fileSystem, 'writeText');

    await chooseRowAction('Dune', 'Share file');

    expectText("Can't share this preset");
  });

  test('an import names each rejected file and its cause', async () => {
    const app = await openUserPresets();
    app.filePicker.queueFiles({
      'a.xml': createXml('Dune'),
      'b.xml': createXml('Erg', 'fast'),
    });

    await press('Import file');

    const report = within(screen.getByLabelText('Imported 1 of 2 files'));
    expect(report.getByText('b.xml')).toBeOnTheScreen();
    expect(report.getByText(/grainRate is “fast”/)).toBeOnTheScreen();
  });

  test('an import of many files shows its progress', async () => {
    const app = await openUserPresets();
    const {readFile} = app.presetFiles;
    jest
      .spyOn(app.presetFiles, 'readFile')
      .mockImplementation(path =>
        path.endsWith('b.xml') ? new Promise(() => {}) : readFile(path),
      );
    app.filePicker.queueFiles({
      'a.xml': createXml('A'),
      'b.xml': '',
      'c.xml': '',
    });

    await press('Import file');

    expectText('Importing 2 of 3');
  });
});

describe('recording', () => {
  async function recordAndStop() {
    const {services} = await renderApp({
      size: VIEW_SIZES.tablet,
      tab: 'Presets',
    });
    await press('Record');
    await press('Stop recording');
    return services;
  }

  test('the button shows the elapsed time', async () => {
    const {services} = await renderApp({
      size: VIEW_SIZES.tablet,
      tab: 'Presets',
    });
    const {state} = services.audioEngine;
    await press('Record');

    state.status = {...state.status, recordedSeconds: 75.5};
    await advanceTime(100);

    expectText('1:15');
  });

  test('a stopped recording goes to the share sheet', async () => {
    const {share} = await recordAndStop();

    await press('Share WAV');

    expect(share.shareFile).toHaveBeenCalledWith({
      path: expect.stringMatching(/^\/documents\/recordings\/Init .*\.wav$/),
      mimeType: 'audio/wav',
    });
  });

  test('a recording stays in Settings until its deletion is confirmed', async () => {
    const {fileSystem} = await recordAndStop();
    await press('Done');
    await openTab('Settings');
    await press(/^Delete recording Init/);
    expect(
      await fileSystem.listDirectory('/documents/recordings'),
    ).toHaveLength(1);

    await press('Delete');

    expect(await fileSystem.listDirectory('/documents/recordings')).toEqual([]);
    expectText(/^No recordings yet/);
  });

  test('a stop by the engine gives its cause and keeps the file', async () => {
    const {services, store} = await renderApp({
      size: VIEW_SIZES.tablet,
      tab: 'Presets',
    });
    await press('Record');

    act(() =>
      services.audioEngine.emit({type: 'recordingStopped', reason: 'limit'}),
    );
    await advanceTime();

    expectText(/limit of 30 minutes/);
    expect(store.getState().recordings).toMatchObject({
      status: 'idle',
      items: [{title: 'Init'}],
    });
  });

  test('a plug-in has no recording controls', async () => {
    const services = createFakeServices({isPlugin: true});
    await renderApp({services, size: VIEW_SIZES.tablet, tab: 'Settings'});

    expect(screen.queryByLabelText('Record')).toBeNull();
    expect(screen.queryByText('Recordings')).toBeNull();
  });
});
