import {act, screen, waitFor} from '@testing-library/react-native';
import {selectSample} from '../../src/stores/selectors';
import {createFakeServices} from '../fakes/services';
import {expectText, failCall, press, typeText} from './support/presets';
import {addRecording, listRecordingFiles} from './support/recordings';
import {VIEW_SIZES, advanceTime, openTab, renderApp} from './support/renderApp';

describe('recording the output', () => {
  async function startRecording() {
    const {services} = await renderApp({
      size: VIEW_SIZES.tablet,
      tab: 'Presets',
    });
    await press('Record');
    return services;
  }

  async function emitStop(audioEngine, reason) {
    act(() => audioEngine.emit({type: 'recordingStopped', reason}));
    await advanceTime();
  }

  test('the button shows the elapsed time', async () => {
    const {state} = (await startRecording()).audioEngine;

    state.status = {...state.status, recordedSeconds: 75.5};
    await advanceTime(100);

    expectText('1:15');
  });

  test('a stopped recording goes to the share sheet', async () => {
    const {share} = await startRecording();
    await press('Stop recording');

    await press('Share WAV');

    expect(share.shareFile).toHaveBeenCalledWith({
      path: '/documents/recordings/Init 1.wav',
      mimeType: 'audio/wav',
    });
  });

  test('a double tap on Stop makes one recording', async () => {
    const {audioEngine} = await startRecording();

    await press('Stop recording');
    await advanceTime(150);
    await press('Record');

    expect(audioEngine.getCalls('startRecording')).toHaveLength(1);
  });

  test('Record works again after a stop', async () => {
    const {fileSystem} = await startRecording();
    await press('Stop recording');
    await press('Close');

    await press('Record');

    expect(await listRecordingFiles(fileSystem)).toEqual([
      'Init 1.wav',
      'Init 2.wav',
    ]);
  });

  test('a stop by the engine gives its cause and keeps the file', async () => {
    const {audioEngine, fileSystem} = await startRecording();

    await emitStop(audioEngine, 'limit');

    expectText(/limit of 30 minutes. What was recorded is in Settings/);
    expect(await listRecordingFiles(fileSystem)).toEqual(['Init 1.wav']);
  });

  test('when storage refuses the whole file, the message says that it is not saved', async () => {
    const {audioEngine, fileSystem} = await startRecording();
    await fileSystem.remove('/documents/recordings/Init 1.wav');
    failCall(audioEngine, 'stopRecording');

    await press('Stop recording');

    expectText("Can't save this recording");
    expect(screen.queryByText(/is in Settings/)).toBeNull();
  });

  test('when storage fills up midway, the message points to the saved part', async () => {
    const {audioEngine} = await startRecording();

    await emitStop(audioEngine, 'writeFailed');

    expectText(/may be full. What was recorded is in Settings/);
  });

  test('a plug-in has no Record button', async () => {
    const services = createFakeServices({isPlugin: true});
    await renderApp({services, size: VIEW_SIZES.tablet});

    expect(screen.queryByLabelText('Record')).toBeNull();
  });
});

describe('the list of recordings', () => {
  async function openList(options) {
    const services = createFakeServices(options);
    await addRecording(services.fileSystem, 'Rain');
    await addRecording(services.fileSystem, 'Wind');
    return renderApp({services, size: VIEW_SIZES.tablet, tab: 'Settings'});
  }

  async function chooseAction(title, action) {
    await press(`Actions for recording ${title}`);
    await press(action);
  }

  async function renameRain(title) {
    await chooseAction('Rain', 'Rename');
    typeText('Name', title);
    await press('Rename');
  }

  test('a recording stays until its deletion is confirmed', async () => {
    const {fileSystem} = (await openList()).services;
    await chooseAction('Rain', 'Delete');
    expect(await listRecordingFiles(fileSystem)).toHaveLength(2);

    await press('Delete');

    expect(await listRecordingFiles(fileSystem)).toEqual(['Wind.wav']);
    expect(screen.queryByText('Rain')).toBeNull();
  });

  test('deleting the recording that plays shows no playback error', async () => {
    const {audioEngine} = (await openList()).services;
    const playback = {};
    playback.finished = new Promise((_, reject) => {
      playback.stop = () => reject(new Error('The file is gone'));
    });
    audioEngine.playAudition = () => playback;
    await press('Listen to Rain');

    await chooseAction('Rain', 'Delete');
    await press('Delete');

    expect(screen.queryByText("Can't play this sound")).toBeNull();
  });

  test('Listen plays one recording at a time', async () => {
    const {state} = (await openList()).services.audioEngine;

    await press('Listen to Rain');
    await press('Listen to Wind');

    expect(state.audition.source.path).toBe('/documents/recordings/Wind.wav');
    expect(screen.getByLabelText('Listen to Rain')).toBeOnTheScreen();
  });

  test.each([
    ['a second tap', () => press('Stop listening to Rain')],
    ['leaving the app', ({appState}) => act(() => appState.setActive(false))],
    ['leaving the tab', () => openTab('Synth')],
  ])('Listen ends with %s', async (_, endPlayback) => {
    const {services} = await openList();
    await press('Listen to Rain');

    await endPlayback(services);

    expect(services.audioEngine.state.audition).toBeNull();
  });

  test.each([
    ['the app', false],
    ['a plug-in', true],
  ])(
    '%s uses a recording as its sample, and keeps the file',
    async (_, isPlugin) => {
      const {store, services} = await openList({isPlugin});

      await chooseAction('Rain', 'Use as sample');
      await waitFor(() =>
        expect(selectSample(store.getState())).not.toBeNull(),
      );

      expect(selectSample(store.getState()).fileName).toBe('Rain');
      expect(await listRecordingFiles(services.fileSystem)).toHaveLength(2);
    },
  );

  test('a rename changes the row and the file', async () => {
    const {fileSystem} = (await openList()).services;

    await renameRain(' Storm ');

    expectText('Storm');
    expect(await listRecordingFiles(fileSystem)).toEqual([
      'Storm.wav',
      'Wind.wav',
    ]);
  });

  test.each([
    ['wind', 'Another recording has this name.'],
    ['  ', 'Enter a name.'],
    ['../Rain', /^Use up to 48 characters/],
  ])('the name "%s" is refused beside its field', async (title, message) => {
    await openList();

    await renameRain(title);

    expectText(message);
  });

  test('a failed rename keeps the typed name', async () => {
    failCall((await openList()).services.fileSystem, 'move');

    await renameRain('Storm');

    expectText("Can't rename this recording");
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Storm');
  });
});
