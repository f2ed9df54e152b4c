import {
  createOfflineEngine,
  createWavBytes,
  writeTemporaryFile,
} from './harness';
import {
  convertToFrames,
  createAiffFile,
  createWavFile,
} from './support/audioFiles';

const engine = createOfflineEngine();

async function readLeftChannel(bytes) {
  return [...(await convertToFrames(engine, bytes)).left];
}

test.each([
  ['8-bit', {bitDepth: 8, data: 'c060'}],
  ['12-bit', {bitDepth: 12, data: '004000e0'}],
  ['16-bit', {data: '004000e0'}],
  ['24-bit', {bitDepth: 24, data: '0000400000e0'}],
  ['32-bit', {bitDepth: 32, data: '00000040000000e0'}],
  ['32-bit float', {formatTag: 3, bitDepth: 32, data: '0000003f000080be'}],
  [
    '64-bit float',
    {formatTag: 3, bitDepth: 64, data: '000000000000e03f000000000000d0bf'},
  ],
  ['extensible', {channelMask: 4, data: '004000e0'}],
  ['big-endian', {isBigEndian: true, data: '4000e000'}],
  [
    'odd-sized metadata',
    {chunksBefore: {note: Buffer.alloc(3)}, data: '004000e0'},
  ],
])('WAV decodes exactly: %s', async (_, options) => {
  expect(await readLeftChannel(createWavFile(options))).toEqual([0.5, -0.25]);
});

test.each([
  ['8-bit', {bitDepth: 8, data: '40e0'}],
  ['16-bit', {data: '4000e000'}],
  ['SSND before COMM', {isSoundFirst: true, data: '4000e000'}],
  ['sowt', {compression: 'sowt', data: '004000e0'}],
  ['in24', {compression: 'in24', data: '400000e00000'}],
  ['fl32', {compression: 'fl32', data: '3f000000be800000'}],
])('AIFF decodes exactly: %s', async (_, options) => {
  expect(await readLeftChannel(createAiffFile(options))).toEqual([0.5, -0.25]);
});

test.each([
  [
    'A-law WAV',
    createWavFile({formatTag: 6, bitDepth: 8, data: 'aa55'}),
    [32256, -8],
  ],
  [
    'A-law AIFF',
    createAiffFile({compression: 'alaw', data: 'aa55'}),
    [32256, -8],
  ],
  [
    'µ-law WAV',
    createWavFile({formatTag: 7, bitDepth: 8, data: '807e'}),
    [32124, -8],
  ],
  [
    'µ-law AIFF',
    createAiffFile({compression: 'ulaw', data: '807e'}),
    [32124, -8],
  ],
])('%s decodes to the G.711 values', async (_, bytes, expected) => {
  const samples = await readLeftChannel(bytes);

  expect(samples.map(value => value * 32768)).toEqual(expected);
});

test.each([0, 0xffffffff])(
  'a WAV whose sizes were left at %d plays to its end',
  async size => {
    const bytes = createWavFile({data: '004000e0'});
    bytes.writeUInt32LE(size, 4);
    bytes.writeUInt32LE(size, bytes.indexOf('data') + 4);

    expect(await readLeftChannel(bytes)).toEqual([0.5, -0.25]);
  },
);

test('metadata after an empty data chunk is not played as audio', async () => {
  const bytes = createWavFile({
    data: '',
    chunksAfter: {LIST: Buffer.alloc(64, 1)},
  });

  await expect(engine.decode(writeTemporaryFile(bytes))).rejects.toMatchObject({
    detail: 'The file contains no audio.',
  });
});

test('a WAV with a bext chunk is reported as Broadcast WAV', async () => {
  const bytes = createWavFile({
    data: '0040',
    chunksBefore: {bext: Buffer.alloc(602)},
  });

  expect((await engine.decode(writeTemporaryFile(bytes))).format).toBe('bwf');
});

test('non-finite values become 0', async () => {
  const bytes = createWavBytes([NaN, 0.5, Infinity, -Infinity]);

  expect(await readLeftChannel(bytes)).toEqual(
    [0, 0.5, 0, 0].map(value => expect.closeTo(value, 9)),
  );
});

test.each([3, 4, 5, 6, 7, 8, 11])(
  'no channel of %d is dropped from the stereo sum',
  async channelCount => {
    // Frame N has a sample only in channel N.
    const indexes = [...Array(channelCount).keys()];
    const channels = indexes.map(channel =>
      indexes.map(frame => Number(frame === channel)),
    );

    const {left, right} = await convertToFrames(
      engine,
      createWavBytes(channels),
    );

    indexes.forEach(frame =>
      expect(Math.hypot(left[frame], right[frame])).toBeCloseTo(1),
    );
  },
);

test("a WAV's channel mask decides each channel's side", async () => {
  const frontPairAndBackRight = 0b100011;
  const bytes = createWavFile({
    channelCount: 3,
    channelMask: frontPairAndBackRight,
    data: '000000000040',
  });

  const {left, right} = await convertToFrames(engine, bytes);

  expect([left[0], right[0]]).toEqual([0, 0.5]);
});
