// Each access to a global is slow inside Jest's vm context, so loops use these.
const {PI, round, sin} = Math;

const WAV_HEADER_BYTE_COUNT = 44;
const WAV_FORMAT_PCM = 1;
const WAV_FORMAT_FLOAT = 3;

/** Returns `seconds` of `getValue(timeInSeconds)`. */
export function createSignal(getValue, {seconds = 1, sampleRate = 48000} = {}) {
  const samples = new Float32Array(round(seconds * sampleRate));
  for (let index = 0; index < samples.length; index++) {
    samples[index] = getValue(index / sampleRate);
  }
  return samples;
}

export function createSine(frequencyHz, {amplitude = 0.5, ...options} = {}) {
  return createSignal(
    time => amplitude * sin(2 * PI * frequencyHz * time),
    options,
  );
}

/** Returns a function that yields a repeatable sequence of numbers from 0 to 1. */
export function createRandom(seed = 1) {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 2654435761) % modulus || 1;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

export function createNoise({amplitude = 0.5, seed, ...options} = {}) {
  const getRandom = createRandom(seed);
  return createSignal(() => amplitude * (2 * getRandom() - 1), options);
}

/**
 * Returns a WAV file of one channel's samples or an array of channels.
 * `bitDepth` is 32 (float), or 16 or 24 (integer).
 */
export function createWavBytes(
  signal,
  {sampleRate = 48000, bitDepth = 32} = {},
) {
  const channels = typeof signal[0] === 'object' ? signal : [signal];
  const isFloat = bitDepth === 32;
  const sampleSize = bitDepth / 8;
  const frameSize = channels.length * sampleSize;
  const dataSize = channels[0].length * frameSize;
  const wav = Buffer.alloc(WAV_HEADER_BYTE_COUNT + dataSize);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(isFloat ? WAV_FORMAT_FLOAT : WAV_FORMAT_PCM, 20);
  wav.writeUInt16LE(channels.length, 22);
  wav.writeUInt32LE(sampleRate, 24);
  wav.writeUInt32LE(sampleRate * frameSize, 28);
  wav.writeUInt16LE(frameSize, 32);
  wav.writeUInt16LE(bitDepth, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataSize, 40);

  const fullScale = 2 ** (bitDepth - 1) - 1;
  channels.forEach((samples, channelIndex) => {
    let offset = WAV_HEADER_BYTE_COUNT + channelIndex * sampleSize;
    for (let frame = 0; frame < samples.length; frame++) {
      if (isFloat) {
        wav.writeFloatLE(samples[frame], offset);
      } else {
        wav.writeIntLE(round(samples[frame] * fullScale), offset, sampleSize);
      }
      offset += frameSize;
    }
  });
  return wav;
}

/** Returns `{left, right, sampleRate}` of a stereo 32-bit float WAV file. */
export function parseFloatWav(bytes) {
  const wav = Buffer.from(bytes);
  const dataOffset = wav.indexOf('data') + 8;
  const frameCount = wav.readUInt32LE(dataOffset - 4) / 8;
  const [left, right] = [0, 4].map(channelOffset =>
    new Float32Array(frameCount).map((_, frame) =>
      wav.readFloatLE(dataOffset + 8 * frame + channelOffset),
    ),
  );
  return {left, right, sampleRate: wav.readUInt32LE(24)};
}
