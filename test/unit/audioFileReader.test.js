import {createAudioFileReader} from '../../src/services/audioFileReader';
import {createFakeServices} from '../fakes/services';

const MEMO_PATH = '/documents/memo.m4a';

let services;
let reader;

const listCacheFiles = () =>
  services.fileSystem.listDirectory(services.fileSystem.cacheDirectory);

/** Makes the engine reject the memo, as the real one does, and play any other file. */
function waitForPlayback() {
  const {playAudition} = services.audioEngine;
  return new Promise(resolve => {
    services.audioEngine.playAudition = source => {
      if (source.path === MEMO_PATH) {
        return {finished: Promise.reject({code: 'unsupported'}), stop() {}};
      }
      resolve(source);
      return playAudition(source);
    };
  });
}

beforeEach(async () => {
  services = createFakeServices();
  reader = createAudioFileReader(services);
  await services.fileSystem.writeText(MEMO_PATH, 'ftyp voice');
});

test("with no system decoder, the engine's rejection stands", async () => {
  const {measureSection} = createAudioFileReader({
    ...services,
    systemDecoder: undefined,
  });
  await expect(measureSection(MEMO_PATH, 0)).rejects.toMatchObject({
    code: 'unsupported',
  });
});

describe("a section from the system's decoder", () => {
  test("has the system's estimate of the file's length", async () => {
    const {decodeSection} = services.systemDecoder;
    services.systemDecoder.decodeSection = (...args) =>
      decodeSection(...args).then(() => 3600);
    expect((await reader.measureSection(MEMO_PATH, 60)).fileSeconds).toBe(3600);
  });

  test('gives the exact length when it is the last', async () => {
    const {measureSection} = services.audioEngine;
    services.audioEngine.measureSection = (...args) =>
      measureSection(...args).then(() => ({
        isLastSection: true,
        fileSeconds: 5,
      }));
    expect((await reader.measureSection(MEMO_PATH, 120)).fileSeconds).toBe(125);
  });

  test('plays from the start of its temporary file', async () => {
    const source = waitForPlayback();
    const onStart = jest.fn();
    reader.playSection(MEMO_PATH, 90, onStart);
    expect(await source).toMatchObject({startSeconds: 0, endSeconds: 60});
    expect(onStart).toHaveBeenLastCalledWith(0);
  });

  test('has its temporary file removed once it is stopped', async () => {
    const source = waitForPlayback();
    const playback = reader.playSection(MEMO_PATH, 90, () => {});
    await source;
    playback.stop();
    await playback.finished;
    expect(await listCacheFiles()).toEqual([]);
  });

  test('does not play when it is stopped while it decodes', async () => {
    waitForPlayback();
    const playback = reader.playSection(MEMO_PATH, 90, () => {});
    playback.stop();
    await playback.finished;
    expect(services.audioEngine.getCalls('playAudition')).toEqual([]);
  });
});
