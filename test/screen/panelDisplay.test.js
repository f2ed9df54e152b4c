import {act, screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {selectParam} from '../../src/stores/selectors';
import {paramChanged} from '../../src/stores/slices/patch';
import {createFakeServices} from '../fakes/services';
import {reportStatus} from './support/editors';
import {
  layOutPanel,
  listRenderedElements,
  pressControl,
  renderPanel,
  setAppState,
} from './support/panel';
import {advanceTime, openTab} from './support/renderApp';

const NO_SOURCE_HINT = 'Load a sample or inject the oscillator/noise.';

async function pickFile({services}, name, contents) {
  services.filePicker.queueFiles({[name]: contents});
  await pressControl('button', 'Load sample');
}

async function renderWithSample() {
  const app = await renderPanel();
  await pickFile(app, 'glass.wav', 'RIFF');
  await screen.findByText('0.10 s');
  layOutPanel();
  await advanceTime();
  return app;
}

async function countGrainPolls({audioEngine}) {
  audioEngine.clearCalls();
  await advanceTime(1000);
  return audioEngine.getCalls('getGrains').length;
}

describe('with no sample', () => {
  test.each(['Wave', 'Env'])('the %s view shows the hint', async view => {
    await renderPanel();
    await pressControl('radio', view);
    expect(screen.getByText(NO_SOURCE_HINT)).toBeVisible();
  });

  test('a directly sounding oscillator replaces the hint', async () => {
    const {store} = await renderPanel();
    act(() => {
      store.dispatch(paramChanged({path: 'oscLevel', value: 0.5}));
    });
    expect(screen.getByText('Without grains')).toBeVisible();
    expect(screen.queryByText(NO_SOURCE_HINT)).toBeNull();
  });

  test('an injected source replaces the hint', async () => {
    await renderPanel();
    await pressControl('button', 'Inject oscillator');
    layOutPanel();
    expect(screen.getByRole('img', {name: 'Injected source'})).toBeVisible();
    expect(screen.queryByText(NO_SOURCE_HINT)).toBeNull();
  });
});

describe('loading a sample', () => {
  test('shows its waveform and length', async () => {
    await renderWithSample();
    expect(screen.getByRole('img', {name: 'Waveform'})).toBeVisible();
    expect(screen.getByText('0.10 s')).toBeVisible();
  });

  test('can be cancelled while it decodes', async () => {
    const app = await renderPanel();
    app.audioEngine.decode = () => new Promise(() => {});
    await pickFile(app, 'slow.wav', 'RIFF');
    await screen.findByText('Reading sample…');
    await pressControl('button', 'Cancel');
    expect(screen.queryByText('Reading sample…')).toBeNull();
  });

  test('keeps the current sample when the file is unreadable', async () => {
    const app = await renderWithSample();
    await pickFile(app, 'bad.wav', 'bad');
    expect(await screen.findByText("Can't read this file")).toBeVisible();
    expect(screen.getByText('glass.wav')).toBeVisible();
  });
});

test('Remove sample brings the hint back', async () => {
  await renderWithSample();
  await pressControl('button', /^Sample: /);
  await pressControl('button', 'Remove sample');
  expect(screen.getByText(NO_SOURCE_HINT)).toBeVisible();
});

describe('the waveform', () => {
  const scrubThrough = xs =>
    act(() =>
      fireGestureHandler(
        getByGestureTestId('waveform scrub'),
        xs.map(x => ({x})),
      ),
    );

  test('scrubs the position', async () => {
    const {store} = await renderWithSample();
    scrubThrough([36, 100, 273]);
    expect(selectParam(store.getState(), 'position')).toBe(0.75);
  });

  test('scrubs within the region', async () => {
    const {store} = await renderWithSample();
    act(() => {
      store.dispatch(paramChanged({path: 'regionStart', value: 0.5}));
    });
    scrubThrough([200, 250, 273]);
    expect(selectParam(store.getState(), 'position')).toBe(0.5);
  });

  test('makes one undo step of a scrub', async () => {
    const {store} = await renderWithSample();
    scrubThrough([36, 100, 200, 273]);
    await pressControl('button', 'Undo');
    expect(selectParam(store.getState(), 'position')).toBe(0.25);
  });

  test("polls the engine's grains 30 times a second", async () => {
    expect(await countGrainPolls(await renderWithSample())).toBe(30);
  });

  test.each([
    ['under the Env view', () => pressControl('radio', 'Env')],
    ['under the LFO view', () => pressControl('radio', 'LFO')],
    ['on another tab', () => openTab('Matrix')],
    ['in the background', () => setAppState('background')],
  ])('stops polling %s', async (_, leaveWaveform) => {
    const app = await renderWithSample();
    await leaveWaveform();
    expect(await countGrainPolls(app)).toBe(0);
  });

  test('plays with no React render', async () => {
    const app = await renderWithSample();
    const renderedElements = await listRenderedElements(async () => {
      for (const level of [0.2, 0.4, 0.6]) {
        app.audioEngine.state.grains = [level, 0, level];
        await reportStatus(app, {playPosition: level, outputPeak: [level, 0]});
      }
    });
    expect(renderedElements).toHaveLength(0);
  });
});

describe('the Low CPU hint', () => {
  test('shows above 80% and stays until the load is below 70%', async () => {
    const app = await renderWithSample();
    const visibility = [];
    for (const load of [0.8, 0.81, 0.75, 0.69]) {
      await reportStatus(app, {load});
      visibility.push(screen.queryByText('Low CPU') !== null);
    }
    expect(visibility).toEqual([false, true, true, false]);
  });

  test('has a button that switches the display', async () => {
    const app = await renderWithSample();
    await reportStatus(app, {load: 0.9});
    await pressControl('button', 'Show Env');
    expect(screen.getByRole('radio', {name: 'Env'})).toBeChecked();
  });
});

describe('the engine', () => {
  function renderWithStart(startAudio) {
    const services = createFakeServices();
    services.audioEngine.startAudio = startAudio;
    return renderPanel({services});
  }

  const failOnce = () =>
    jest.fn(async () => {}).mockRejectedValueOnce(new Error('No device'));

  test('says that it is starting', async () => {
    await renderWithStart(() => new Promise(() => {}));
    expect(screen.getByText('Starting…')).toBeVisible();
  });

  test('shows an error and disables the keys when it fails', async () => {
    await renderWithStart(failOnce());
    expect(screen.getByText("Can't start audio")).toBeVisible();
    expect(screen.getByRole('button', {name: 'C4'})).toBeDisabled();
  });

  test('enables the keys after a successful Retry', async () => {
    await renderWithStart(failOnce());
    await pressControl('button', 'Retry');
    expect(screen.getByRole('button', {name: 'C4'})).toBeEnabled();
  });

  test('offers Resume while it is interrupted', async () => {
    const {audioEngine} = await renderPanel();
    act(() => audioEngine.emit({type: 'audioState', state: 'interrupted'}));
    await pressControl('button', 'Resume');
    expect(screen.queryByText('Audio interrupted')).toBeNull();
  });
});
