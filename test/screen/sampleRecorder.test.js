import {act, screen} from '@testing-library/react-native';
import {selectParam, selectSample} from '../../src/stores/selectors';
import {paramChanged} from '../../src/stores/slices/patch';
import {createFakeServices} from '../fakes/services';
import {renderPanel} from './support/panel';
import {expectText, press} from './support/presets';
import {listRecordingFiles} from './support/recordings';
import {advanceTime} from './support/renderApp';

const POLL_MS = 40;

let services;
let store;

beforeEach(() => {
  services = createFakeServices();
});

async function openRecorder() {
  ({store} = await renderPanel({services}));
  await press('Record a sample');
  await advanceTime(POLL_MS);
}

async function startTake() {
  await openRecorder();
  await press('Start');
  await advanceTime(POLL_MS);
}

async function setInput(fields) {
  const {state} = services.audioEngine;
  state.input = {...state.input, ...fields};
  await advanceTime(POLL_MS);
}

const getInputState = () => services.audioEngine.state.input.state;
const listFiles = () => listRecordingFiles(services.fileSystem);
const getSampleName = () => selectSample(store.getState())?.fileName;
const querySheet = () =>
  screen.queryByRole('heading', {name: 'Record a sample'});
// The fake engine hashes on a real thread.
const waitForSample = () => screen.findByText(/^Recording 1/);

describe('a take', () => {
  test('becomes the sample at Stop, and stays among the recordings', async () => {
    await startTake();

    await press('Stop');
    await waitForSample();

    expect(querySheet()).toBeNull();
    expect(getSampleName()).toBe('Recording 1');
    expect(await listFiles()).toEqual(['Recording 1.wav']);
  });

  test('gets its suggested settings, also over a designed sound', async () => {
    await startTake();
    act(() => store.dispatch(paramChanged({path: 'grainRate', value: 3})));

    await press('Stop');
    await waitForSample();

    expect(selectParam(store.getState(), 'grainRate')).not.toBe(3);
  });

  test('is loaded when it reaches the limit', async () => {
    await startTake();

    await setInput({stopReason: 'limit'});
    await waitForSample();

    expect(querySheet()).toBeNull();
  });

  test('is saved but not loaded when the sheet is closed', async () => {
    await startTake();

    await press('Close');

    expectText('Recording 1 is saved');
    expect(getSampleName()).toBeUndefined();
    expect(await listFiles()).toEqual(['Recording 1.wav']);
  });

  test('shows its time, and counts down its last seconds', async () => {
    await startTake();

    await setInput({takeSeconds: 52.47});

    expectText('0:52.4');
    expectText('8 s left');
  });

  test('that is silent is neither loaded nor kept', async () => {
    await startTake();
    await setInput({isSilent: true});

    await press('Stop');

    expectText('Nothing was heard');
    expect(await listFiles()).toEqual([]);
  });

  test.each([
    ['interrupted', 'Recording was interrupted'],
    ['writeFailed', 'This device is full'],
  ])('that ends as %s can still be used', async (stopReason, title) => {
    await startTake();

    await setInput({stopReason});
    expectText(title);
    expectText('The first 2.0 s are saved as “Recording 1”.');
    await press('Use as sample');
    await waitForSample();

    expect(getSampleName()).toBe('Recording 1');
  });

  test('that cannot be trimmed is loaded whole', async () => {
    jest.spyOn(services.audioEngine, 'trimTake').mockRejectedValue(new Error());
    await startTake();

    await press('Stop');
    await waitForSample();

    expect(getSampleName()).toBe('Recording 1');
  });

  test('cannot start on a full disk', async () => {
    jest
      .spyOn(services.audioEngine, 'startTake')
      .mockRejectedValue({code: 'writeFailed'});

    await startTake();

    expectText('This device is full');
  });
});

describe('the input', () => {
  test('is open only while the sheet is', async () => {
    await openRecorder();
    expect(getInputState()).toBe('open');

    await press('Close');

    expect(getInputState()).toBe('closed');
  });

  test.each([
    [{note: 45}, 'A2'],
    [{isClipping: true}, /^Too loud/],
    [{isSilent: true}, /^No sound/],
    [{state: 'interrupted'}, 'The microphone is busy'],
  ])('shows the status %j', async (fields, text) => {
    await openRecorder();

    await setInput(fields);

    expectText(text);
  });

  test('that was missing opens with Try again', async () => {
    services.audioEngine.state.hasInput = false;
    await openRecorder();
    expectText('No microphone found');

    services.audioEngine.state.hasInput = true;
    await press('Try again');

    expect(getInputState()).toBe('open');
  });

  test('has no button in a plug-in', async () => {
    await renderPanel({services: createFakeServices({isPlugin: true})});

    expect(screen.queryByLabelText('Record a sample')).toBeNull();
  });
});

describe('the permission', () => {
  beforeEach(() => {
    services.microphonePermission.status = 'undetermined';
  });

  test('is not requested by opening the sheet', async () => {
    await openRecorder();

    expectText('Sirocco will ask for the microphone');
    expect(services.microphonePermission.status).toBe('undetermined');
    expect(getInputState()).toBe('closed');
  });

  test('is requested by Start, which then records', async () => {
    await startTake();

    expect(screen.getByRole('button', {name: 'Stop'})).toBeOnTheScreen();
  });

  test('when denied, leads to the settings and back', async () => {
    const {microphonePermission, appState} = services;
    microphonePermission.answer = 'denied';
    await startTake();

    await press('Open settings');
    expect(microphonePermission.openSettings).toHaveBeenCalled();
    act(() => appState.setActive(false));
    microphonePermission.status = 'granted';
    act(() => appState.setActive(true));
    await advanceTime(POLL_MS);

    expect(screen.getByRole('button', {name: 'Start'})).toBeEnabled();
  });
});
