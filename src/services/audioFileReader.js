import {LIMITS} from '../constants/limits';
import {createId} from '../utils/createId';
import {UserError} from '../utils/UserError';

// The extra second lets the engine see that the file goes on.
const SYSTEM_SECTION_SECONDS = LIMITS.maxSampleSeconds + 1;

/** `engineError` is the engine's rejection of the file, which names its format. */
function translateSystemError(systemError, engineError) {
  if (systemError.code === 'noAudio') {
    const error = new UserError(engineError.message, 'The file has no sound.');
    return Object.assign(error, {code: 'unreadable'});
  }
  return systemError.code === 'writeFailed' ? systemError : engineError;
}

/**
 * Reads a user's file one section (60 s) at a time: with the engine's decoders,
 * or with the optional `systemDecoder` where they do not know the format.
 */
export function createAudioFileReader({
  audioEngine,
  fileSystem,
  systemDecoder,
}) {
  /**
   * Returns `read({path, startSeconds})`. For a format that the engine lacks, it
   * calls `read` again with a temporary WAV of the section, whose `path` and
   * `startSeconds` come with the `fileSeconds` of the original.
   */
  async function readSection(path, startSeconds, read) {
    try {
      return await read({path, startSeconds});
    } catch (error) {
      if (error.code !== 'unsupported' || !systemDecoder) {
        throw error;
      }
      return readSystemSection(path, startSeconds, read, error);
    }
  }

  async function readSystemSection(path, startSeconds, read, engineError) {
    const wavPath = `${fileSystem.cacheDirectory}/${createId()}.wav`;
    try {
      const fileSeconds = await systemDecoder
        .decodeSection(path, wavPath, startSeconds, SYSTEM_SECTION_SECONDS)
        .catch(error => {
          throw translateSystemError(error, engineError);
        });
      return await read({path: wavPath, startSeconds: 0, fileSeconds});
    } finally {
      // A failed decode may have written nothing.
      await fileSystem.remove(wavPath).catch(() => {});
    }
  }

  /** As `audioEngine.convertToWav`: with no `startSeconds`, rejects a long file. */
  const convertToWav = (path, wavPath, startSeconds) =>
    readSection(path, startSeconds ?? 0, section =>
      audioEngine.convertToWav(
        section.path,
        wavPath,
        startSeconds === undefined ? undefined : section.startSeconds,
      ),
    );

  /** As `audioEngine.measureSection`, but `fileSeconds` may be 0 for unknown. */
  const measureSection = (path, startSeconds) =>
    readSection(path, startSeconds, async section => {
      const levels = await audioEngine.measureSection(
        section.path,
        section.startSeconds,
      );
      const fileSeconds = levels.isLastSection
        ? levels.fileSeconds + startSeconds - section.startSeconds
        : (section.fileSeconds ?? levels.fileSeconds);
      return {...levels, fileSeconds};
    });

  /**
   * As `audioEngine.playAudition`. `onStart(seconds)` gives the status's
   * `auditionSeconds` at the start of the section.
   */
  function playSection(path, startSeconds, onStart) {
    let playback = null;
    let isStopped = false;
    const finished = readSection(path, startSeconds, async section => {
      if (!isStopped) {
        onStart(section.startSeconds);
        playback = audioEngine.playAudition({
          path: section.path,
          startSeconds: section.startSeconds,
          endSeconds: section.startSeconds + LIMITS.maxSampleSeconds,
        });
        await playback.finished;
      }
    });
    return {
      finished,
      stop() {
        isStopped = true;
        playback?.stop();
      },
    };
  }

  return {convertToWav, measureSection, playSection};
}
