import {act, screen} from '@testing-library/react-native';
import {performAction, pressControl, renderPanel} from './support/panel';
import {advanceTime} from './support/renderApp';

/** The fake's long file has 150 s, of which the second minute is silent. */
async function pickLongFile({services}) {
  services.filePicker.queueFiles({'concert.wav': 'long'});
  await pressControl('button', 'Load sample');
  await screen.findByText('Trim this sample?');
}

async function renderMeasuredFile() {
  const app = await renderPanel();
  await pickLongFile(app);
  await screen.findByText('Whole file');
  return app;
}

/** The first section is measured; the others wait for `resumeMeasuring`. */
async function renderPartlyMeasuredFile() {
  const app = await renderPanel();
  const {measureSection} = app.audioEngine;
  let resumeMeasuring;
  const resumption = new Promise(resolve => (resumeMeasuring = resolve));
  app.audioEngine.measureSection = async (path, startSeconds) => {
    const section = await measureSection(path, startSeconds);
    return startSeconds === 0 ? section : resumption.then(() => section);
  };
  await pickLongFile(app);
  await screen.findByText('Reading the file… 33%');
  return {...app, resumeMeasuring};
}

const moveForward = unit =>
  performAction(screen.getByLabelText(`Section, by the ${unit}`), 'increment');

const listConvertedStarts = ({audioEngine}) =>
  audioEngine.getCalls('convertToWav').map(args => args[2]);

test('the first 60 s load before the overview is complete', async () => {
  const app = await renderPartlyMeasuredFile();
  await pressControl('button', 'Trim to 60 s');
  expect(await screen.findByText('0.10 s')).toBeVisible();
  expect(listConvertedStarts(app)).toEqual([0]);
});

test('the chosen section loads', async () => {
  const app = await renderMeasuredFile();
  moveForward('minute');
  moveForward('second');
  await pressControl('button', 'Trim to 60 s');
  await screen.findByText('0.10 s');
  expect(listConvertedStarts(app)).toEqual([61]);
});

test('Listen plays the chosen section', async () => {
  const {audioEngine} = await renderMeasuredFile();
  moveForward('second');
  await pressControl('button', 'Listen to this section');
  expect(audioEngine.state.audition.source).toMatchObject({
    startSeconds: 1,
    endSeconds: 61,
  });
});

test('a silent section is named', async () => {
  await renderMeasuredFile();
  expect(screen.queryByText('This section is silent')).toBeNull();
  moveForward('minute');
  expect(screen.getByText('This section is silent')).toBeVisible();
});

test('a later section cannot be loaded until it is measured', async () => {
  await renderPartlyMeasuredFile();
  moveForward('minute');
  expect(screen.getByRole('button', {name: 'Trim to 60 s'})).toBeDisabled();
});

test('Cancel stops the measuring', async () => {
  const {audioEngine, resumeMeasuring} = await renderPartlyMeasuredFile();
  await pressControl('button', 'Cancel');
  await act(async () => resumeMeasuring());
  await advanceTime();
  expect(
    audioEngine.getCalls('measureSection').map(args => args[1]),
  ).not.toContain(120);
});

test('damage later in the file is reported with its time', async () => {
  const app = await renderPanel();
  const {measureSection} = app.audioEngine;
  app.audioEngine.measureSection = (path, startSeconds) =>
    startSeconds < 120
      ? measureSection(path, startSeconds)
      : Promise.reject(new Error('damaged'));
  await pickLongFile(app);
  expect(
    await screen.findByText("Can't read this file past 2:00."),
  ).toBeVisible();
});
