import fs from 'node:fs';
import path from 'node:path';
import {createTemporaryPath, writeTemporaryFile} from '../harness';

/** See test/fixtures/audio/README.md for the content of these files. */
export function readAudioFixture(name) {
  return fs.readFileSync(path.join(__dirname, '../../fixtures/audio', name));
}

/** Returns `{left, right, sampleRate, channelCount, bitDepth}`. */
function parseIntegerWav(wav) {
  const [channelCount, bitDepth] = [22, 34].map(offset =>
    wav.readUInt16LE(offset),
  );
  const data = wav.subarray(wav.indexOf('data') + 8);
  const sampleSize = bitDepth / 8;
  const frameSize = channelCount * sampleSize;
  const [left, right] = [0, frameSize - sampleSize].map(offset =>
    new Float32Array(data.length / frameSize).map(
      (_, frame) =>
        data.readIntLE(frame * frameSize + offset, sampleSize) /
        2 ** (bitDepth - 1),
    ),
  );
  return {
    left,
    right,
    sampleRate: wav.readUInt32LE(24),
    channelCount,
    bitDepth,
  };
}

/** Resolves with the frames that the engine reads from `bytes`. */
export async function convertToFrames(engine, bytes, startSeconds = 0) {
  const wavPath = createTemporaryPath();
  await engine.convertToWav(writeTemporaryFile(bytes), wavPath, startSeconds);
  return parseIntegerWav(fs.readFileSync(wavPath));
}

/** `fields` is a list of `[value, byteCount]`. */
function encodeFields(fields, isBigEndian) {
  return Buffer.concat(
    fields.map(([value, byteCount]) => {
      const bytes = Buffer.alloc(byteCount);
      bytes.writeUIntLE(value, 0, byteCount);
      return isBigEndian ? bytes.reverse() : bytes;
    }),
  );
}

function encodeChunk(id, body, isBigEndian) {
  return Buffer.concat([
    Buffer.from(id),
    encodeFields([[body.length, 4]], isBigEndian),
    body,
    Buffer.alloc(body.length % 2),
  ]);
}

function encodeForm(id, type, chunks, isBigEndian) {
  const encodedChunks = Object.entries(chunks).map(([chunkId, body]) =>
    encodeChunk(chunkId, body, isBigEndian),
  );
  const body = Buffer.concat([Buffer.from(type), ...encodedChunks]);
  return encodeChunk(id, body, isBigEndian);
}

/** A 48 kHz WAV file around `data`, a hexadecimal string. */
export function createWavFile({
  data,
  formatTag = 1,
  bitDepth = 16,
  channelCount = 1,
  channelMask,
  isBigEndian = false,
  chunksBefore = {},
  chunksAfter = {},
}) {
  const frameSize = Math.ceil(bitDepth / 8) * channelCount;
  const isExtensible = channelMask !== undefined;
  const extension = [
    [22, 2],
    [bitDepth, 2],
    [channelMask, 4],
    [formatTag, 2],
  ];
  const format = [
    [isExtensible ? 0xfffe : formatTag, 2],
    [channelCount, 2],
    [48000, 4],
    [48000 * frameSize, 4],
    [frameSize, 2],
    [bitDepth, 2],
    ...(isExtensible ? extension : []),
  ];
  const chunks = {
    ...chunksBefore,
    'fmt ': encodeFields(format, isBigEndian),
    data: Buffer.from(data, 'hex'),
    ...chunksAfter,
  };
  return encodeForm(isBigEndian ? 'RIFX' : 'RIFF', 'WAVE', chunks, isBigEndian);
}

/** A 48 kHz mono AIFF file of two frames; AIFF-C if `compression` is given. */
export function createAiffFile({
  data,
  bitDepth = 16,
  compression,
  isSoundFirst,
  chunksAfter = {},
}) {
  const COMM = Buffer.concat([
    encodeFields(
      [
        [1, 2],
        [2, 4],
        [bitDepth, 2],
      ],
      true,
    ),
    Buffer.from('400ebb80000000000000', 'hex'),
    Buffer.from(compression ? `${compression}\0\0` : ''),
  ]);
  const SSND = Buffer.concat([Buffer.alloc(8), Buffer.from(data, 'hex')]);
  const chunks = isSoundFirst ? {SSND, COMM} : {COMM, SSND};
  return encodeForm(
    'FORM',
    compression ? 'AIFC' : 'AIFF',
    {...chunks, ...chunksAfter},
    true,
  );
}
