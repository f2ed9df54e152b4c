import {act, screen} from '@testing-library/react-native';
import {createFakeServices} from '../fakes/services';
import {expectText, press} from './support/presets';
import {VIEW_SIZES, advanceTime, openTab, renderApp} from './support/renderApp';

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
