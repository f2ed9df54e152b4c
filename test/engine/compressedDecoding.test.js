import {
  createOfflineEngine,
  createSine,
  getRecordingPath,
  measureMaxDifference,
  measureRms,
  sliceSeconds,
  writeTemporaryFile,
} from './harness';
import {
  convertToFrames,
  createWavFile,
  readAudioFixture,
} from './support/audioFiles';

const FIXTURE_RATE = 16000;

const engine = createOfflineEngine();
const flac = readAudioFixture('tones.flac');
const mp3 = readAudioFixture('tones.mp3');
const vorbis = readAudioFixture('tones.ogg');

function decodeBytes(bytes, name) {
  return engine.decode(writeTemporaryFile(bytes, name));
}

function measureErrorFromSine(samples, frequencyHz, endSeconds = 0.45) {
  return measureMaxDifference(
    sliceSeconds(samples, 0.05, endSeconds, FIXTURE_RATE),
    sliceSeconds(
      createSine(frequencyHz, {sampleRate: FIXTURE_RATE}),
      0.05,
      endSeconds,
      FIXTURE_RATE,
    ),
  );
}

function editBytes(bytes, edit) {
  const copy = Buffer.from(bytes);
  edit(copy);
  return copy;
}

describe.each([
  ['tones.flac', 'flac', 0.001],
  ['tones-flac.ogg', 'ogg', 0.001],
  ['tones.ogg', 'ogg', 0.05],
  ['tones.mp3', 'mp3', 0.05],
  ['tones-ima.wav', 'wav', 0.05],
  ['tones-ms.wav', 'wav', 0.05],
  ['tones-ima4.aifc', 'aiff', 0.05],
])('%s', (name, format, tolerance) => {
  const bytes = readAudioFixture(name);

  test('is recognized by its content, not its name', async () => {
    const decoded = await decodeBytes(bytes, 'misnamed.txt');

    expect(decoded).toMatchObject({format, rate: 16000, channels: 2});
  });

  test('decodes to the encoded signal', async () => {
    const {left, right} = await convertToFrames(engine, bytes);

    expect(measureErrorFromSine(left, 440)).toBeLessThan(tolerance);
    expect(measureErrorFromSine(right, 660)).toBeLessThan(tolerance);
  });

  test('yields the start of its audio when cut short', async () => {
    const {left} = await convertToFrames(engine, bytes.subarray(0, -301));

    expect(left.length).toBeLessThan(8000);
    expect(measureErrorFromSine(left, 440, 0.15)).toBeLessThan(tolerance);
  });
});

test('a real recording reports its own rate, channels and length', async () => {
  const decoded = await engine.decode(getRecordingPath('ambi_piano'));

  expect(decoded).toMatchObject({rate: 44100, channels: 2, frames: 123998});
});

test.each([
  ['FLAC', flac],
  ['MP3', mp3],
])('an ID3 tag before %s audio is skipped', async (_, bytes) => {
  const tag = Buffer.concat([
    Buffer.from('ID3\x04\0\0\0\0\x01\0'),
    Buffer.alloc(128, 0xff),
  ]);

  expect((await decodeBytes(Buffer.concat([tag, bytes]))).frames).toBe(8000);
});

test.each([
  ['MP3', mp3],
  ['Ogg Vorbis', vorbis],
])('two joined %s files play one after the other', async (_, bytes) => {
  expect((await decodeBytes(Buffer.concat([bytes, bytes]))).frames).toBe(16000);
});

describe('between two MP3 frames', () => {
  const FRAME_SIZE = 216;
  const createApeBlock = (size, flags) => {
    const block = Buffer.alloc(32);
    block.write('APETAGEX');
    block.writeUInt32LE(size, 12);
    block.writeUInt32LE(flags, 20);
    return block;
  };
  const tagBody = Buffer.alloc(1000, 0xff);

  test.each([
    ['stray bytes', [Buffer.from([0, 0xff, 0xfb, 7, 0])]],
    ['an ID3v1 tag', [Buffer.from('TAG'.padEnd(128))]],
    ['an ID3v2 tag', [Buffer.from('ID3\x04\0\0\0\0\x07\x68'), tagBody]],
    [
      'an APE tag',
      [
        createApeBlock(1032, 0xa0000000),
        tagBody,
        createApeBlock(1032, 0x80000000),
      ],
    ],
    ['an APE tag with no header', [tagBody, createApeBlock(1032, 0)]],
    [
      'a Lyrics3 and an ID3v1 tag',
      [
        Buffer.from(
          `${'LYRICSBEGIN'.padEnd(900)}LYRICS200${'TAG'.padEnd(128)}`,
        ),
      ],
    ],
  ])('%s changes nothing', async (_, insertedParts) => {
    const offset = mp3.length - 8 * FRAME_SIZE;
    const bytes = Buffer.concat([
      mp3.subarray(0, offset),
      ...insertedParts,
      mp3.subarray(offset),
    ]);

    expect(await convertToFrames(engine, bytes)).toEqual(
      await convertToFrames(engine, mp3),
    );
  });
});

test.each([0x674f, 0x6750, 0x676f])(
  'Vorbis in a WAV file with format tag %i plays',
  async formatTag => {
    const bytes = createWavFile({formatTag, data: vorbis.toString('hex')});

    expect(await convertToFrames(engine, bytes)).toEqual(
      await convertToFrames(engine, vorbis),
    );
  },
);

test('a FLAC file that does not state its length plays to its end', async () => {
  const bytes = editBytes(flac, copy => copy.fill(0, 22, 26));

  expect((await decodeBytes(bytes)).frames).toBe(8000);
});

test('the last of three Vorbis channels is the right one', async () => {
  const {left, right} = await convertToFrames(
    engine,
    readAudioFixture('tones-3.0.ogg'),
  );

  expect(measureRms(left)).toBe(0);
  expect(measureErrorFromSine(right, 440)).toBeLessThan(0.05);
});

function eraseBlock(bytes, distanceFromEnd) {
  const offset = bytes.length - distanceFromEnd;
  return editBytes(bytes, copy => copy.fill(0, offset, offset + 250));
}

test.each([
  ['text', Buffer.from('not audio\n'.repeat(500)), "isn't a WAV"],
  ['Opus', readAudioFixture('tones.opus'), 'Opus'],
  ['M4A', Buffer.from('\0\0\0\x1cftypM4A '), 'AAC'],
  [
    '32-bit FLAC',
    editBytes(flac, copy => copy.writeUInt8(0x03, 20)),
    '32-bit FLAC',
  ],
  ['5.1 Vorbis', readAudioFixture('tones-5.1.ogg'), '5.1'],
  ['GSM in WAV', createWavFile({formatTag: 0x31, data: '0000'}), 'compression'],
])('%s is unsupported, with its cause', async (_, bytes, cause) => {
  await expect(decodeBytes(bytes)).rejects.toMatchObject({
    code: 'unsupported',
    message: "Can't read this file",
    detail: expect.stringContaining(cause),
  });
});

test.each([
  ['an empty file', Buffer.alloc(0), 'empty'],
  ['garbage after a FLAC signature', `fLaC${'x'.repeat(4092)}`, 'damaged'],
  ['a cut header', flac.subarray(0, 30), 'damaged'],
  ['FLAC with a damaged block', eraseBlock(flac, 4000), 'damaged'],
  ['MP3 with a damaged block', eraseBlock(mp3, 2000), 'damaged'],
  ['Vorbis with a damaged block', eraseBlock(vorbis, 600), 'damaged'],
  [
    'MP3 that turns from stereo to mono',
    Buffer.concat([mp3, readAudioFixture('tones-mono.mp3')]),
    'changes within the file',
  ],
])('%s is rejected with its cause', async (_, bytes, cause) => {
  await expect(decodeBytes(bytes)).rejects.toMatchObject({
    code: 'unreadable',
    message: "Can't read this file",
    detail: expect.stringContaining(cause),
  });
});
