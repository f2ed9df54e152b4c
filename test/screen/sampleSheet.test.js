import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {selectParams, selectSample} from '../../src/stores/selectors';
import {editUndone} from '../../src/stores/slices/history';
import {paramChanged} from '../../src/stores/slices/patch';
import {createFakeServices} from '../fakes/services';
import {
  openSection,
  performAction,
  pressControl,
  renderPanel,
} from './support/panel';
import {addRecording} from './support/recordings';
import {advanceTime, setLayout, VIEW_SIZES} from './support/renderApp';

// 4 s in 400 points, so that a point is 10 ms and a beat 50 points.
const PLOT_SIZE = {width: 400, height: 150};
const PLOT_INSET = 12;
const ANALYSIS = {
  durationSeconds: 4,
  endSeconds: 4,
  beatCount: 8,
  onsets: [0, 1.23, 3],
};

/** Loads a file that the fake engine analyzes as `kind`. */
async function renderWithSample(kind, analysis) {
  const services = createFakeServices();
  const {decode} = services.audioEngine;
  services.audioEngine.decode = async path => {
    const decoded = await decode(path);
    return {
      ...decoded,
      root: kind === 'loop' ? null : decoded.root,
      analysis: {...decoded.analysis, ...ANALYSIS, kind, ...analysis},
    };
  };
  const app = await renderPanel({services});
  services.filePicker.queueFiles({'sound.wav': 'RIFF'});
  await pressControl('button', 'Load sample');
  await screen.findByRole('button', {name: /^Sample: \w+( ·|$)/});
  return {
    ...app,
    getParams: () => selectParams(app.store.getState()),
    undo: () => act(() => app.store.dispatch(editUndone())),
  };
}

async function openSampleSheet(kind, analysis) {
  const app = await renderWithSample(kind, analysis);
  await pressControl('button', /^Sample: /);
  setLayout(screen.getByTestId('region plot'), PLOT_SIZE);
  await advanceTime();
  return app;
}

/** Each of `frames` lists the fingers' x in the plot. They lift after the last. */
async function touchPlot(...frames) {
  const getHandlers = () => getByGestureTestId('region').handlers;
  const [first, ...moves] = frames.map(xs => ({
    allTouches: xs.map(x => ({x: x + PLOT_INSET, y: 0})),
  }));
  getHandlers().onTouchesDown(first);
  for (const event of moves) {
    getHandlers().onTouchesMove(event);
    await advanceTime(100);
  }
  getHandlers().onFinalize();
  await advanceTime();
}

describe('the chip', () => {
  test.each([
    ['voice', 'Voice · in tune'],
    ['note', 'Note · A4'],
    ['loop', 'Loop · 8 beats'],
    ['texture', 'Texture'],
  ])('names a %s', async (kind, expectedText) => {
    await renderWithSample(kind);
    expect(
      screen.getByRole('button', {name: `Sample: ${expectedText}`}),
    ).toBeVisible();
  });
});

describe('a region handle', () => {
  test('snaps to a beat and recounts the beats', async () => {
    const {getParams} = await openSampleSheet('loop');
    await touchPlot([400], [310]);
    expect(getParams()).toMatchObject({regionEnd: 0.75, beatCount: 6});
  });

  test('snaps to an onset', async () => {
    const {getParams} = await openSampleSheet('voice');
    await touchPlot([0], [130]);
    expect(getParams().regionStart).toBeCloseTo(1.23 / 4);
  });

  test('leaves a synced loop at least one beat', async () => {
    const {getParams} = await openSampleSheet('loop');
    await touchPlot([0], [450]);
    expect(getParams()).toMatchObject({regionStart: 0.875, beatCount: 1});
  });

  test('keeps the tempo of a corrected beat count', async () => {
    const {getParams, store} = await openSampleSheet('loop');
    act(() => store.dispatch(paramChanged({path: 'beatCount', value: 16})));
    await touchPlot([400], [330], [200]);
    expect(getParams()).toMatchObject({regionEnd: 0.5, beatCount: 8});
  });

  test('makes one undo step of a drag', async () => {
    const {getParams, undo} = await openSampleSheet('loop');
    await touchPlot([400], [350], [300], [200]);
    undo();
    expect(getParams()).toMatchObject({regionEnd: 1, beatCount: 8});
  });

  test('stays in place under a pinch', async () => {
    const {getParams} = await openSampleSheet('voice');
    await touchPlot([0], [2], [2, 100], [40, 300]);
    expect(getParams().regionStart).toBe(0);
  });

  test('moves by a beat for a screen reader', async () => {
    await openSampleSheet('loop');
    performAction(screen.getByLabelText('Region end'), 'decrement');
    expect(screen.getByLabelText('Region end')).toHaveAccessibilityValue({
      text: '3.50 s',
    });
  });
});

test("the Region end knob recounts a loop's beats", async () => {
  const {getParams} = await renderWithSample('loop');
  openSection('Source');
  await pressControl('radio', 'Sample');
  while (getParams().regionEnd > 0.75) {
    performAction(screen.getByLabelText('Region end'), 'decrement');
  }
  expect(getParams().beatCount).toBe(6);
});

describe('a pinch', () => {
  test('reads the waveform around its centre, with a margin', async () => {
    const {audioEngine} = await openSampleSheet('loop');
    await touchPlot([175, 225], [150, 250], [100, 300]);
    expect(audioEngine.getCalls('getWaveform')).toEqual([
      [{startSeconds: 1, endSeconds: 3, columnCount: 800}],
    ]);
  });

  test('offers the way back to the whole sample', async () => {
    await openSampleSheet('loop');
    await touchPlot([175, 225], [100, 300]);
    await pressControl('button', 'Show the whole sample');
    expect(screen.getByRole('button', {name: 'Zoom in'})).toBeVisible();
  });
});

describe('Listen', () => {
  test('plays the region with a playhead', async () => {
    const {audioEngine} = await openSampleSheet('loop');
    await touchPlot([0], [100]);
    await pressControl('button', 'Listen to the region');
    await waitFor(() =>
      expect(audioEngine.state.audition?.source).toMatchObject({
        startSeconds: 1,
        endSeconds: 4,
      }),
    );
    expect(screen.getByTestId('playhead')).toBeOnTheScreen();
  });

  test('is not offered for a single cycle', async () => {
    await openSampleSheet('note', {isSingleCycle: true});
    expect(screen.queryByRole('button', {name: /^Listen/})).toBeNull();
  });
});

describe('a correction', () => {
  const chooseKind = async name => {
    fireEvent.press(
      within(screen.getByLabelText('Sounds like')).getByRole('radio', {name}),
    );
    await advanceTime();
  };

  test("of the kind offers that kind's settings", async () => {
    const {getParams} = await openSampleSheet('note');
    await chooseKind('Loop');
    await pressControl('button', 'Set up as a loop');
    expect(getParams()).toMatchObject({sampleKind: 'loop', scanSync: true});
  });

  test('back to the detected kind restores the root', async () => {
    const {getParams} = await openSampleSheet('note');
    await chooseKind('Texture');
    await pressControl('button', 'Set up as a texture');
    await chooseKind('Note');
    expect(getParams()).toMatchObject({sampleKind: 'auto', rootNote: 69});
  });

  test('of the root survives a change of kind', async () => {
    const {getParams} = await openSampleSheet('note');
    await pressControl('button', 'Root: A4');
    await pressControl('button', 'Root octave down');
    await pressControl('radio', 'E3');
    await chooseKind('Chord');
    expect(getParams().rootNote).toBe(52);
  });

  test('of the beat count changes the tempo shown', async () => {
    await openSampleSheet('loop');
    await pressControl('button', 'Beats down');
    expect(screen.getByText('105 BPM, playing at 120')).toBeVisible();
  });

  test('of the scan mode is undone from the sheet', async () => {
    await openSampleSheet('voice');
    await pressControl('radio', 'Bounce');
    await pressControl('button', 'Undo last change');
    expect(screen.getByRole('radio', {name: 'Bounce'})).not.toBeChecked();
  });
});

test('settings that are in place are not offered again', async () => {
  await openSampleSheet('voice');
  expect(
    screen.getByRole('button', {name: 'Set up as a voice'}),
  ).toBeDisabled();
});

test('opening the sheet hides the offer of suggested settings', async () => {
  const {services, store} = await renderWithSample('loop');
  act(() => store.dispatch(paramChanged({path: 'length', value: 500})));
  services.filePicker.queueFiles({'other.wav': 'other'});
  await pressControl('button', 'Load sample');
  await screen.findByText('This sample is a loop');
  await pressControl('button', /^Sample: /);
  expect(screen.queryByText('This sample is a loop')).toBeNull();
});

test('removing the sample closes the sheet', async () => {
  await openSampleSheet('note');
  await pressControl('button', 'Remove sample');
  expect(screen.queryByLabelText('Sample region')).toBeNull();
});

test('the sheet survives a rotation', async () => {
  await openSampleSheet('note');
  setLayout(screen.getByTestId('root'), VIEW_SIZES.phoneLandscape);
  expect(screen.getByLabelText('Sample region')).toBeVisible();
});

describe('Browse sounds, with no sample', () => {
  async function openBrowser(options) {
    const services = createFakeServices(options);
    await addRecording(services.fileSystem, 'Kettle');
    const app = await renderPanel({services});
    await pressControl('button', 'Browse sounds');
    await screen.findByText('Kettle');
    return app;
  }

  const waitForSample = ({store}, fileName) =>
    waitFor(() =>
      expect(selectSample(store.getState())?.fileName).toBe(fileName),
    );

  test.each([false, true])(
    'loads a bundled sound (isPlugin: %s)',
    async isPlugin => {
      const app = await openBrowser({isPlugin});
      await pressControl('button', 'Use Choir');
      await waitForSample(app, 'Choir.flac');
    },
  );

  test('loads a recording', async () => {
    const app = await openBrowser();
    await pressControl('button', 'Use Kettle');
    await waitForSample(app, 'Kettle');
  });

  test('loads a picked file', async () => {
    const app = await openBrowser();
    app.services.filePicker.queueFiles({'glass.wav': 'RIFF'});
    await pressControl('button', 'Choose a file');
    await waitForSample(app, 'glass.wav');
  });

  test('plays a bundled sound without loading it', async () => {
    const {audioEngine, services, store} = await openBrowser();
    await pressControl('button', 'Listen to Choir');
    await waitFor(() => expect(audioEngine.state.audition).not.toBeNull());
    const {path} = audioEngine.state.audition.source;
    expect(await services.fileSystem.exists(path)).toBe(true);
    expect(selectSample(store.getState())).toBeNull();
  });
});
