import {createRecordingLibrary} from '../../../src/services/recordingLibrary';
import {createSine, createWavBytes} from '../../engine/harness/signals';
import {createFakeFileSystem} from '../../fakes/fileSystem';

let fileSystem;
let library;

beforeEach(() => {
  jest.useFakeTimers({now: new Date(2026, 2, 9, 18, 4, 55)});
  fileSystem = createFakeFileSystem();
  library = createRecordingLibrary({fileSystem});
});

afterEach(() => jest.useRealTimers());

test('a recording is named after its preset and the local time', async () => {
  expect(await library.createPath('Dune/Wind')).toBe(
    '/documents/recordings/Dune Wind 2026-03-09 18.04.55.wav',
  );
});

test('a second recording in the same second does not replace the first', async () => {
  const firstPath = await library.createPath('Dune');
  await fileSystem.writeText(firstPath, 'RIFF');

  expect(await library.createPath('Dune')).not.toBe(firstPath);
});

test("a recording's duration follows its own sample rate", async () => {
  const format = {seconds: 2, sampleRate: 44100};
  const bytes = createWavBytes(createSine(440, format), format);
  await fileSystem.writeBytes(await library.createPath('Dune'), bytes);

  expect(await library.listRecordings()).toMatchObject([
    {title: 'Dune', durationSeconds: expect.closeTo(2, 2)},
  ]);
});
