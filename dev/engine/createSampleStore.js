// Small enough that an AudioWorklet copies one chunk well within a block.
const CHUNK_BYTE_COUNT = 256 * 1024;

/**
 * Decodes samples in one WebAssembly instance and copies them to the engine's.
 * A handle is returned only after the copy, so setSample is a pointer swap.
 */
export function createSampleStore({runEngineCommand, runFileCommand}) {
  const samplesByHandle = new Map();
  let nextHandle = 1;
  let currentSample = null;

  /** `readFile()` gives the whole of `source`, which a saved state embeds. */
  async function decode(source, readFile) {
    const {numbers, strings, bytes} = await runFileCommand('decode', {
      bytes: source,
    });
    const file = await readFile();
    const frameCount = numbers.pop();
    const pcm = nextHandle++;
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
      await runEngineCommand('writeSample', {
        numbers: [pcm, frameCount, offset],
        bytes: bytes.slice(offset, offset + CHUNK_BYTE_COUNT),
      });
    }
    const description = {numbers, strings};
    samplesByHandle.set(pcm, {description, file});
    return {pcm, description};
  }

  function setSample(pcm) {
    if (pcm === null) {
      runEngineCommand('removeSample');
    } else if (samplesByHandle.has(pcm)) {
      runEngineCommand('setSample', {numbers: [pcm]});
    } else {
      throw new RangeError(`pcm ${pcm} is not a live sample handle`);
    }
    currentSample = samplesByHandle.get(pcm) ?? null;
  }

  function releaseSample(pcm) {
    if (samplesByHandle.delete(pcm)) {
      runEngineCommand('releaseSample', {numbers: [pcm]});
    }
  }

  return {
    decode,
    setSample,
    releaseSample,
    /** Returns `{description, file}`, where `file` is the encoded bytes, or null. */
    getCurrentSample: () => currentSample,
  };
}
