import {shallowEqual} from 'react-redux';
import {hostStateLoaded, isHostAction} from '../hostActions';
import {selectIsRestored, selectPatch} from '../selectors';
import {errorShown} from '../slices/notice';
import {createSampleDescription, samplePublished} from '../slices/sample';
import {clearPendingSound, decodePendingSound} from './pendingSound';
import {sendPatchEdits} from './sendPatchEdits';
import {selectViewState} from './viewState';

const DECODE_FAILURE = {
  message: "Can't play this sound's sample",
  detail: 'Free some space on this device, then load the sound again.',
};

const isEditOf = (patch, other) =>
  other !== null &&
  patch.loadId === other.loadId &&
  patch.sample === other.sample;

/**
 * Returns a function that brings the engine up to the store's patch. Another
 * sound arrives in one call, with its sample and its preset's identity; until
 * its sample is decoded, the engine keeps all of the previous one.
 */
export function createSoundPublisher({dispatch, getState}, services) {
  const {audioEngine, enqueueLoad, instance} = services;
  const {cache} = services.sampleLibrary;
  /** What the engine has. */
  const published = {patch: null, viewState: null};

  /** Returns the view state as JSON if the engine lacks it, else undefined. */
  function takeChangedViewState() {
    if (!instance.isPlugin) {
      return undefined;
    }
    const previous = published.viewState;
    published.viewState = selectViewState(getState(), published.patch);
    return shallowEqual(previous, published.viewState)
      ? undefined
      : JSON.stringify(published.viewState);
  }

  /** Without `decoded`, the patch plays with no sample. */
  function publishSound(patch, decoded) {
    const restartsNotes = patch.loadId !== published.patch?.loadId;
    published.patch = patch;
    audioEngine.setSound({
      params: patch.params,
      modSlots: patch.modSlots,
      pcm: decoded?.pcm ?? null,
      viewState: takeChangedViewState(),
      restartsNotes,
    });
    cache.setPlayingHash(decoded?.sha256 ?? null);
    const description = decoded ? createSampleDescription(decoded) : null;
    dispatch(samplePublished({sha256: patch.sample?.sha256, description}));
  }

  const isAwaited = sample =>
    selectIsRestored(getState()) &&
    selectPatch(getState()).sample === sample &&
    !isEditOf(selectPatch(getState()), published.patch);

  async function decodeAndPublish(patch) {
    if (!isAwaited(patch.sample)) {
      return;
    }
    try {
      await dispatch(decodePendingSound(patch));
    } catch (error) {
      if (isAwaited(patch.sample)) {
        publishSound(selectPatch(getState()));
        dispatch(errorShown(error, DECODE_FAILURE));
      }
    }
    if (isAwaited(patch.sample)) {
      publishPatch();
    }
    cache.releaseUnused();
    await dispatch(clearPendingSound());
  }

  function publishPatch() {
    const patch = selectPatch(getState());
    const decoded = patch.sample && cache.findSample(patch.sample.sha256);
    if (isEditOf(patch, published.patch)) {
      sendPatchEdits(audioEngine, published.patch, patch);
      published.patch = patch;
    } else if (decoded || !patch.sample) {
      publishSound(patch, decoded);
    } else {
      enqueueLoad(() => decodeAndPublish(patch));
    }
  }

  /** The engine is the source of a host's change, so nothing is sent back. */
  function adoptHostChange(action, previousState) {
    const patch = selectPatch(getState());
    if (hostStateLoaded.match(action)) {
      published.patch = patch;
      published.viewState = selectViewState(getState(), patch);
      cache.setPlayingHash(null);
    } else if (published.patch === selectPatch(previousState)) {
      published.patch = patch;
    }
  }

  return function handleAction(action, previousState) {
    if (isHostAction(action)) {
      adoptHostChange(action, previousState);
      return;
    }
    if (selectPatch(getState()) !== published.patch) {
      publishPatch();
    }
    const viewState = takeChangedViewState();
    if (viewState) {
      audioEngine.setViewState(viewState);
    }
  };
}
