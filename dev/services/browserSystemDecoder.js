import {Buffer} from 'buffer';

// decodeAudioData resamples to its context's rate, where a phone keeps the file's.
const SAMPLE_RATE = 48000;
const HEADER_SIZE = 44;
const FLOAT_FORMAT_TAG = 3;
const SAMPLE_SIZE = Float32Array.BYTES_PER_ELEMENT;

function createWavHeader(channelCount, dataSize) {
  const header = Buffer.alloc(HEADER_SIZE);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_SIZE - 8 + dataSize, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(FLOAT_FORMAT_TAG, 20);
  header.writeUInt16LE(channelCount, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * channelCount * SAMPLE_SIZE, 28);
  header.writeUInt16LE(channelCount * SAMPLE_SIZE, 32);
  header.writeUInt16LE(8 * SAMPLE_SIZE, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataSize, 40);
  return header;
}

function encodeSection(audio, startSeconds, durationSeconds) {
  const channelCount = audio.numberOfChannels;
  const start = Math.round(startSeconds * SAMPLE_RATE);
  const end = start + Math.round(durationSeconds * SAMPLE_RATE);
  const channels = Array.from({length: channelCount}, (_, channel) =>
    audio.getChannelData(channel).subarray(start, end),
  );
  const samples = new Float32Array(channelCount * channels[0].length);
  channels.forEach((channelSamples, channel) => {
    for (let frame = 0; frame < channelSamples.length; frame++) {
      samples[frame * channelCount + channel] = channelSamples[frame];
    }
  });
  return new Blob([createWavHeader(channelCount, samples.byteLength), samples]);
}

async function decodeBlob(blob) {
  const context = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  return context.decodeAudioData(await blob.arrayBuffer());
}

/** See src/services/device/systemDecoder.js. */
export function createBrowserSystemDecoder(fileSystem) {
  // A browser decodes only whole files, so the audio is kept as long as its file.
  const audioByBlob = new WeakMap();
  return {
    async decodeSection(path, wavPath, startSeconds, durationSeconds) {
      const blob = await fileSystem.findBlob(path);
      if (!audioByBlob.has(blob)) {
        audioByBlob.set(blob, decodeBlob(blob));
      }
      const audio = await audioByBlob.get(blob);
      const wav = encodeSection(audio, startSeconds, durationSeconds);
      await fileSystem.writeBytes(wavPath, wav);
      return audio.duration;
    },
  };
}
