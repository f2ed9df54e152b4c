import {hostStateLoaded, isHostAction} from '../hostActions';
import {selectPatch} from '../selectors';
import {noticeShown} from '../slices/notice';
import {patchLoaded, sampleLoaded} from '../slices/patch';
import {waveformChanged} from '../slices/sample';
import {sendPatchChanges} from './sendPatchChanges';

const createMissingSampleNotice = fileName =>
  noticeShown({
    kind: 'error',
    message: "Can't find the sample",
    detail: `Load “${fileName}” again to hear this sound.`,
  });

const getSampleHash = patch => patch?.sample?.sha256;

/**
 * Returns a function that brings the engine up to the store's patch. While a
 * sample decodes, the previous sound keeps playing whole; then the patch and
 * the sample swap together.
 */
export function createPatchListener(store, {audioEngine, sampleLibrary}) {
  let enginePatch = null;
  let isDecoding = false;
  let missingSampleHash = null;

  const getPatch = () => selectPatch(store.getState());

  function sendPatch() {
    const previous = enginePatch;
    enginePatch = getPatch();
    sendPatchChanges(audioEngine, previous, enginePatch);
  }

  function sendPatchWithSample(decoded) {
    sendPatch();
    audioEngine.setSample(decoded?.pcm ?? null, decoded?.rate);
    store.dispatch(
      waveformChanged({
        sha256: getSampleHash(enginePatch),
        peaks: decoded?.peaks ?? [],
      }),
    );
  }

  function releaseSample(decoded) {
    if (decoded) {
      audioEngine.releaseSample(decoded.pcm);
    }
  }

  async function decodeAndSend({sha256, fileName}) {
    isDecoding = true;
    const decoded = await sampleLibrary.decodeSample(sha256).catch(() => null);
    isDecoding = false;
    if (getSampleHash(getPatch()) === sha256) {
      sendPatchWithSample(decoded);
      missingSampleHash = decoded ? null : sha256;
      if (!decoded) {
        store.dispatch(createMissingSampleNotice(fileName));
      }
    }
    releaseSample(decoded);
    updateEngine();
  }

  function updateEngine() {
    const patch = getPatch();
    if (patch === enginePatch) {
      return;
    }
    if (getSampleHash(patch) === getSampleHash(enginePatch)) {
      sendPatch();
    } else if (!patch.sample) {
      sendPatchWithSample(null);
    } else if (!isDecoding) {
      decodeAndSend(patch.sample);
    }
  }

  return function handleAction(action, previousState) {
    // Loading a preset puts its sample back in the library, so decode it again.
    if (
      patchLoaded.match(action) &&
      getSampleHash(getPatch()) === missingSampleHash
    ) {
      enginePatch = {...enginePatch, sample: null};
    }
    if (sampleLoaded.match(action)) {
      sendPatchWithSample(action.payload.decoded);
      releaseSample(action.payload.decoded);
    } else if (!isHostAction(action)) {
      updateEngine();
    } else if (
      hostStateLoaded.match(action) ||
      enginePatch === selectPatch(previousState)
    ) {
      enginePatch = getPatch();
    }
  };
}
