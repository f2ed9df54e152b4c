import {LIMITS} from '../../../src/constants/limits';
import {
  selectFileImport,
  selectParam,
  selectPatch,
  selectSample,
} from '../../../src/stores/selectors';
import {editUndone} from '../../../src/stores/slices/history';
import {loadRecordingAsSample} from '../../../src/stores/thunks/recordings';
import {
  acceptSampleTrim,
  dismissSampleImport,
  loadSampleFile,
  pickSample,
} from '../../../src/stores/thunks/sample';
import {writeToneFile} from '../../fakes/audioCapture';
import {startStore} from '../support/startStore';

let store;
let services;

function importFile(name, contents = name) {
  services.filePicker.queueFiles({[name]: contents});
  return store.dispatch(pickSample());
}

const readStoredSample = () =>
  services.fileSystem.readText(
    services.sampleLibrary.getPath(selectSample(store.getState()).sha256),
  );
const listCacheFiles = () =>
  services.fileSystem.listDirectory(services.fileSystem.cacheDirectory);

beforeEach(async () => {
  ({store, services} = await startStore());
});

test("a sample is stored as the picked file's own bytes", async () => {
  await importFile('tone.wav', 'original bytes');
  expect(await readStoredSample()).toBe('original bytes');
});

test('a file above the stored size limit is stored as a WAV', async () => {
  await importFile('large.aiff', Buffer.alloc(LIMITS.maxStoredSampleBytes + 1));
  expect(await readStoredSample()).toMatch(/^RIFF/);
});

test('a file above the stored size limit is decoded once', async () => {
  await importFile('large.aiff', Buffer.alloc(LIMITS.maxStoredSampleBytes + 1));
  expect(services.audioEngine.getCalls('decode')).toHaveLength(1);
});

test('loading a sample sets the root note', async () => {
  await importFile('tone.wav');
  expect(selectParam(store.getState(), 'rootNote')).toBe(69);
});

test('the sample and its root note are one undo step', async () => {
  const originalPatch = selectPatch(store.getState());
  await importFile('tone.wav');
  store.dispatch(editUndone());
  expect(selectPatch(store.getState())).toEqual(originalPatch);
});

test('the same file loads a second time', async () => {
  await importFile('first.wav', 'same');
  await importFile('second.wav', 'same');
  expect(selectSample(store.getState()).fileName).toBe('second.wav');
});

test("the picker's copy is removed after the load", async () => {
  await importFile('tone.wav');
  expect(await listCacheFiles()).toEqual([]);
});

test('an unreadable file is reported and keeps the current sample', async () => {
  await importFile('tone.wav');
  await importFile('bad.wav');
  expect(selectFileImport(store.getState()).message).toBe(
    "Can't read this file",
  );
  expect(selectSample(store.getState()).fileName).toBe('tone.wav');
});

test('a full disk is reported as a storage error', async () => {
  // On a phone, every rejection of a native module has a code.
  const error = Object.assign(new Error('write failed: ENOSPC'), {
    code: 'EUNSPECIFIED',
  });
  services.fileSystem.copy = () => Promise.reject(error);
  await importFile('tone.wav');
  expect(selectFileImport(store.getState()).message).toBe(
    "Can't store this sample",
  );
});

test('accepting the trim offer loads the long file', async () => {
  await importFile('long.wav');
  await store.dispatch(acceptSampleTrim());
  expect(selectSample(store.getState()).fileName).toBe('long.wav');
});

test('the chosen section of a long file is converted', async () => {
  await importFile('long.wav');
  await store.dispatch(acceptSampleTrim(72.5));
  expect(services.audioEngine.getCalls('convertToWav')).toEqual([
    [expect.any(String), expect.any(String), 72.5],
  ]);
});

test("Cancel during the picker's copy loads nothing and removes the copy", async () => {
  const loading = importFile('tone.wav');
  await store.dispatch(dismissSampleImport());
  await loading;
  expect(selectSample(store.getState())).toBeNull();
  expect(await listCacheFiles()).toEqual([]);
});

test("declining the trim offer removes the picker's copy", async () => {
  await importFile('long.wav');
  await store.dispatch(dismissSampleImport());
  expect(await listCacheFiles()).toEqual([]);
});

test('overlapping imports end on the last file chosen', async () => {
  await Promise.all([
    importFile('first.wav', Buffer.alloc(4e6)),
    importFile('second.wav'),
  ]);
  expect(selectSample(store.getState()).fileName).toBe('second.wav');
});

test('a picked sample is decoded once, which also hashes it', async () => {
  await importFile('tone.wav');
  const {getCalls} = services.audioEngine;
  expect([getCalls('decode').length, getCalls('hashFile').length]).toEqual([
    1, 0,
  ]);
});

test('Trim does nothing once Close has declined the offer', async () => {
  await importFile('long.wav');
  await Promise.all([
    store.dispatch(dismissSampleImport()),
    store.dispatch(acceptSampleTrim()),
  ]);
  expect(selectFileImport(store.getState()).status).toBe('idle');
});

test.each([
  ['a float recording is converted', 32, 1],
  ['a 24-bit take is stored unchanged', 24, 0],
])('%s', async (_, bitDepth, expectedConversionCount) => {
  const {audioEngine, fileSystem, recordingLibrary} = services;
  const path = await recordingLibrary.createPath('Dune');
  await writeToneFile(fileSystem, path, {bitDepth});
  const [recording] = await recordingLibrary.listRecordings();

  await store.dispatch(loadRecordingAsSample(recording));

  expect(audioEngine.getCalls('convertToWav')).toHaveLength(
    expectedConversionCount,
  );
});

test('a file that is not temporary stays in place', async () => {
  const file = {path: '/documents/take.wav', name: 'take.wav'};
  await services.fileSystem.writeText(file.path, 'take');
  await store.dispatch(loadSampleFile(file));
  expect(selectSample(store.getState()).fileName).toBe('take.wav');
  expect(await services.fileSystem.exists(file.path)).toBe(true);
});

describe('a format that the engine lacks', () => {
  const failSystemDecoder = code =>
    services.systemDecoder.decodeSection.mockRejectedValue({code});

  test('is decoded by the system and stored as a WAV', async () => {
    await importFile('memo.m4a', 'ftyp voice');
    expect(await readStoredSample()).toMatch(/^RIFF/);
  });

  test('leaves no temporary file', async () => {
    await importFile('memo.m4a', 'ftyp voice');
    expect(await listCacheFiles()).toEqual([]);
  });

  test('gets the trim offer when it is over 60 s', async () => {
    await importFile('memo.m4a', 'ftyplong');
    expect(selectFileImport(store.getState()).status).toBe('tooLong');
  });

  test('has its chosen section decoded by the system', async () => {
    await importFile('memo.m4a', 'ftyplong');
    await store.dispatch(acceptSampleTrim(72.5));
    expect(services.systemDecoder.decodeSection).toHaveBeenLastCalledWith(
      '/cache/memo.m4a',
      expect.any(String),
      72.5,
      61,
    );
    expect(selectSample(store.getState()).fileName).toBe('memo.m4a');
  });

  test.each([
    ['unsupported', {message: "Can't read this file"}],
    ['noAudio', {detail: 'The file has no sound.'}],
    ['writeFailed', {message: "Can't store this sample"}],
  ])("reports the system's %s error", async (code, expected) => {
    failSystemDecoder(code);
    await importFile('clip.mp4', 'ftyp');
    expect(selectFileImport(store.getState())).toMatchObject(expected);
  });
});

test('a damaged file is not handed to the system', async () => {
  await importFile('bad.flac');
  expect(services.systemDecoder.decodeSection).not.toHaveBeenCalled();
});
