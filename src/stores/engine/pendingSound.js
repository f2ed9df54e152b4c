import {selectViewState} from './viewState';

/**
 * A long sample takes a while to decode, and a host may save its project
 * meanwhile. That project gets `patch`, while the previous sound plays.
 */
export const decodePendingSound =
  patch =>
  async (_dispatch, getState, {audioEngine, instance, patchSamples}) => {
    const location =
      instance.isPlugin && (await patchSamples.locateSample(patch));
    if (location) {
      const {params, modSlots} = patch;
      const viewState = JSON.stringify(selectViewState(getState(), patch));
      await audioEngine.setPendingSound(
        {params, modSlots, viewState},
        location.path,
        location.base64Range,
      );
    }
    await patchSamples.decodeSample(patch);
  };

/** Follows every decodePendingSound, once its patch is published or dropped. */
export const clearPendingSound =
  () =>
  async (_dispatch, _getState, {audioEngine, instance}) => {
    if (instance.isPlugin) {
      // It rejects only when the host has destroyed the instance.
      await audioEngine.setPendingSound(null).catch(() => {});
    }
  };
