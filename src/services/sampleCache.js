/**
 * Owns every `pcm` handle, by the SHA-256 of its file. A decoded minute takes
 * about 100 MB, so it holds two samples at most: the one that plays, and the
 * one that was decoded last.
 */
export function createSampleCache(audioEngine) {
  const samplesByHash = new Map();
  let playingHash = null;

  /** Releases every sample but the one that plays. */
  function releaseUnused() {
    samplesByHash.forEach(({pcm}, sha256) => {
      if (sha256 !== playingHash) {
        samplesByHash.delete(sha256);
        audioEngine.releaseSample(pcm);
      }
    });
  }

  /** Takes over the handle of a decode result, and returns the cached result. */
  function addSample(decoded) {
    releaseUnused();
    if (samplesByHash.has(decoded.sha256)) {
      audioEngine.releaseSample(decoded.pcm);
    } else {
      samplesByHash.set(decoded.sha256, decoded);
    }
    return samplesByHash.get(decoded.sha256);
  }

  /** `sha256` is null when no cached sample plays. */
  function setPlayingHash(sha256) {
    playingHash = sha256;
    releaseUnused();
  }

  return {
    findSample: sha256 => samplesByHash.get(sha256),
    addSample,
    setPlayingHash,
    releaseUnused,
  };
}
