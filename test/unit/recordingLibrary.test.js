import {createRecordingLibrary} from '../../src/services/recordingLibrary';
import {createSine, createWavBytes} from '../engine/harness/signals';
import {createFakeFileSystem} from '../fakes/fileSystem';

const DIRECTORY = '/documents/recordings';

let fileSystem;
let library;

beforeEach(() => {
  fileSystem = createFakeFileSystem();
  library = createRecordingLibrary({fileSystem});
});

async function addRecording(title, seconds = 1) {
  const format = {seconds, sampleRate: 44100};
  const path = await library.createPath(title);
  const bytes = createWavBytes(createSine(440, format), format);
  await fileSystem.writeBytes(path, bytes);
  return path;
}

const listTitles = async () =>
  (await library.listRecordings()).map(({title}) => title).sort();

test('a title that is no file name becomes one', async () => {
  expect(await library.createPath('Dune/Wind')).toBe(
    `${DIRECTORY}/Dune Wind 1.wav`,
  );
});

test('recordings made within a minute have distinct titles', async () => {
  for (const title of ['Dune', 'Dune', 'Dune Wind', 'Dune']) {
    await addRecording(title);
  }

  expect(await listTitles()).toEqual([
    'Dune 1',
    'Dune 2',
    'Dune 3',
    'Dune Wind 1',
  ]);
});

test('a new recording is numbered above the highest that remains', async () => {
  const firstPath = await addRecording('Dune');
  await addRecording('Dune');
  await fileSystem.remove(firstPath);

  expect(await library.createPath('Dune')).toBe(`${DIRECTORY}/Dune 3.wav`);
});

test('a recording of version 1.0 is titled with its time', async () => {
  const path = await addRecording('Dune');
  await fileSystem.move(path, `${DIRECTORY}/Dune 2026-03-09 18.04.55.wav`);

  expect(await listTitles()).toEqual(['Dune 2026-03-09 18.04.55']);
});

test("a recording's duration follows its own sample rate", async () => {
  await addRecording('Dune', 2);

  expect(await library.listRecordings()).toMatchObject([
    {durationSeconds: expect.closeTo(2, 2)},
  ]);
});

test('a rename never replaces another recording', async () => {
  const path = await addRecording('Dune');
  await addRecording('Dune');

  await expect(library.renameRecording({path}, 'Dune 2')).rejects.toThrow();
  expect(await listTitles()).toEqual(['Dune 1', 'Dune 2']);
});

test('a finished file that holds only a header is removed', async () => {
  const path = await addRecording('Dune', 0);

  expect(await library.finishRecording(path)).toBeNull();
  expect(await listTitles()).toEqual([]);
});
