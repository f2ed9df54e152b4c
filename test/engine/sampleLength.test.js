import {
  createOfflineEngine,
  createTemporaryPath,
  createWavBytes,
  writeTemporaryFile,
} from './harness';
import {readAudioFixture} from './support/audioFiles';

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

test('a trimmed file loads as exactly 60 s of stereo at 48 kHz', async () => {
  const wavPath = createTemporaryPath();

  await engine.convertToWav(writeSilentWav(61 * 11025, 11025), wavPath);

  expect(await engine.decode(wavPath)).toMatchObject({
    rate: 48000,
    channels: 2,
    frames: 60 * 48000,
  });
});
