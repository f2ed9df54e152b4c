import {truncateSync} from 'node:fs';
import {
  createOfflineEngine,
  createSine,
  createTemporaryPath,
  createWavBytes,
  writeTemporaryFile,
} from './harness';
import {convertToFrames, readAudioFixture} from './support/audioFiles';

const engine = createOfflineEngine();

function writeSilentWav(frameCount, sampleRate) {
  return writeTemporaryFile(
    createWavBytes(new Float32Array(frameCount), {sampleRate}),
  );
}

function writeRepeatedFixture(name, seconds) {
  return writeTemporaryFile(
    Buffer.concat(Array(2 * seconds).fill(readAudioFixture(name))),
  );
}

test.each([
  ['WAV, by one frame', () => writeSilentWav(60 * 1000 + 1, 1000)],
  ['MP3', () => writeRepeatedFixture('tones.mp3', 61)],
  ['Ogg Vorbis', () => writeRepeatedFixture('tones.ogg', 61)],
])('a file over 60 s is too long: %s', async (_, writeFile) => {
  await expect(engine.decode(writeFile())).rejects.toMatchObject({
    code: 'tooLong',
  });
});

test('the conversion of a whole file over 60 s is rejected', async () => {
  await expect(
    engine.convertToWav(writeSilentWav(61 * 1000, 1000), createTemporaryPath()),
  ).rejects.toMatchObject({code: 'tooLong'});
});

test.each([
  ['a video is left to the system', '\0\0\0\x1cftypisom', 'unsupported'],
  ['a WAV file is rejected', 'RIFF\0\0\0\0WAVE', 'unreadable'],
])('above 2 GB, %s', async (_, header, code) => {
  const path = writeTemporaryFile(header);
  // The file is sparse, so it takes no space.
  truncateSync(path, 2 ** 32 + 16);

  await expect(engine.decode(path)).rejects.toMatchObject({code});
});

test('a section is measured from its start', async () => {
  const samples = new Float32Array(90 * 1000).fill(0.5, 70 * 1000);
  const path = writeTemporaryFile(createWavBytes(samples, {sampleRate: 1000}));

  expect(await engine.measureSection(path, 60)).toMatchObject({
    peaks: [...Array(100).fill(0), ...Array(200).fill(0.5)],
    isLastSection: true,
    fileSeconds: 90,
  });
});

test('a conversion describes its source', async () => {
  const channels = Array(6).fill(new Float32Array(100));
  const path = writeTemporaryFile(
    createWavBytes(channels, {sampleRate: 96000}),
  );

  expect(await engine.convertToWav(path, createTemporaryPath())).toEqual({
    format: 'wav',
    rate: 96000,
    channels: 6,
    frames: 100,
    rms: [0, 0],
  });
});

test('a trimmed file is exactly 60 s long', async () => {
  const wav = createWavBytes(new Float32Array(61 * 11025), {sampleRate: 11025});

  expect((await convertToFrames(engine, wav)).left).toHaveLength(60 * 11025);
});

describe('a converted file', () => {
  const tone = createSine(440, {seconds: 0.1});
  const convertSignal = (signal, options) =>
    convertToFrames(engine, createWavBytes(signal, options));

  test.each([
    [1, 1],
    [2, 2],
    [6, 2],
  ])('with %i channels has %i', async (sourceCount, channelCount) => {
    expect(await convertSignal(Array(sourceCount).fill(tone))).toMatchObject({
      channelCount,
    });
  });

  test.each([
    [16, 16],
    [24, 24],
    [32, 24],
  ])('with %i bits has %i', async (sourceDepth, bitDepth) => {
    expect(await convertSignal(tone, {bitDepth: sourceDepth})).toMatchObject({
      bitDepth,
    });
  });

  test.each([
    [44100, 44100],
    [192000, 48000],
  ])('at %i Hz is at %i Hz', async (sourceRate, sampleRate) => {
    expect(await convertSignal(tone, {sampleRate: sourceRate})).toMatchObject({
      sampleRate,
    });
  });

  test('is lowered, not clipped, when it exceeds full scale', async () => {
    const {left} = await convertSignal([-4, 2, 1]);

    expect([...left]).toEqual([-1, 0.5, 0.25]);
  });
});
