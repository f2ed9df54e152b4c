import {Buffer} from 'buffer';
import {LIMITS} from '../../src/constants/limits';
import {UserError} from '../../src/utils/UserError';

const SINE_HZ = 440;
const SAMPLE_RATE = 48000;
const FRAME_COUNT = 4800;
const PEAK_COUNT = 1024;
const KINDS_BY_CONTENTS = {loop: 'loop', voic: 'voice'};
const SINE_ANALYSIS = {
  isSingleCycle: false,
  pitch: {note: 69, cents: 0},
  isPitchVarying: false,
  beatCount: 1,
  onsets: [0],
  durationSeconds: FRAME_COUNT / SAMPLE_RATE,
  startSeconds: 0,
  endSeconds: FRAME_COUNT / SAMPLE_RATE,
  strongSeconds: FRAME_COUNT / SAMPLE_RATE / 4,
  loudnessLufs: -0.7,
  strongLoudnessLufs: -0.7,
};
const LONG_FILE_SECONDS = 150;
const {maxSampleSeconds, overviewColumnsPerSecond} = LIMITS;

function createDecodeError(code, message) {
  return Object.assign(new UserError(message), {code});
}

/** Throws as the engine does. Any section of a long file is readable. */
function checkFile(path, bytes, startSeconds) {
  const labels = [
    path.split('/').pop().split('.')[0],
    bytes.toString('utf8', 0, 4),
  ];
  if (labels.includes('bad')) {
    throw createDecodeError('unreadable', "Can't read this file");
  }
  if (labels.includes('ftyp')) {
    throw createDecodeError('unsupported', "Can't read this file");
  }
  if (labels.includes('long') && startSeconds === undefined) {
    throw createDecodeError('tooLong', 'Sample is longer than 60 s');
  }
}

/**
 * The fake engine's file calls. Every file decodes to a short sine, except one
 * whose name or contents start with `bad` (unreadable), `ftyp` (unsupported) or
 * `long` (150 s, of which the second minute is silent).
 * Contents that start with `loop` or `voice` are analyzed as that kind.
 */
export function createFakeAudioFiles(fileSystem, openHandles) {
  const readBuffer = async path =>
    Buffer.from(await fileSystem.readBytes(path));

  async function readSampleFile(path, base64Range) {
    const bytes = await readBuffer(path);
    if (!base64Range) {
      return bytes;
    }
    const {offset, length} = base64Range;
    return Buffer.from(
      bytes.toString('latin1', offset, offset + length),
      'base64',
    );
  }

  const hashBytes = async bytes =>
    Buffer.from(await crypto.subtle.digest('SHA-256', bytes)).toString('hex');
  const hashFile = path => readBuffer(path).then(hashBytes);

  async function decode(path, base64Range) {
    const bytes = await readSampleFile(path, base64Range);
    checkFile(path, bytes);
    const pcm = {frequencyHz: SINE_HZ, sha256: await hashBytes(bytes)};
    openHandles.add(pcm);
    return {
      pcm,
      rate: SAMPLE_RATE,
      channels: 2,
      frames: FRAME_COUNT,
      format: 'wav',
      sha256: pcm.sha256,
      rms: [Math.SQRT1_2, Math.SQRT1_2],
      peaks: Array(PEAK_COUNT).fill(1),
      rmsLevels: Array(PEAK_COUNT).fill(Math.SQRT1_2),
      root: {note: 69, cents: 0},
      analysis: {
        ...SINE_ANALYSIS,
        kind: KINDS_BY_CONTENTS[bytes.toString('utf8', 0, 4)] ?? 'note',
      },
    };
  }

  return {
    hashFile,
    decode,
    async flushFile(path) {
      if (!(await fileSystem.exists(path))) {
        throw createDecodeError('writeFailed', "Can't save this file");
      }
    },
    async convertToWav(path, wavPath, startSeconds) {
      checkFile(path, await readBuffer(path), startSeconds);
      await fileSystem.writeText(wavPath, `RIFF ${await hashFile(path)}`);
    },
    async measureSection(path, startSeconds) {
      checkFile(path, await readBuffer(path), startSeconds);
      const remainingSeconds = LONG_FILE_SECONDS - startSeconds;
      const seconds = Math.min(remainingSeconds, maxSampleSeconds);
      const levels = Array(seconds * overviewColumnsPerSecond).fill(
        startSeconds === maxSampleSeconds ? 0 : 0.5,
      );
      return {
        peaks: levels,
        rms: levels,
        isLastSection: seconds === remainingSeconds,
        fileSeconds: LONG_FILE_SECONDS,
      };
    },
    appendBase64: async (sourcePath, targetPath) =>
      fileSystem.appendText(
        targetPath,
        await fileSystem.readBase64(sourcePath),
      ),
    async extractBase64(sourcePath, byteOffset, targetPath) {
      const text = await fileSystem.readText(sourcePath, {
        position: byteOffset,
        encoding: 'latin1',
      });
      const length = `${text}<`.search(/[^A-Za-z0-9+/=\s]/);
      await fileSystem.writeBase64(targetPath, text.slice(0, length));
      return byteOffset + length;
    },
  };
}
