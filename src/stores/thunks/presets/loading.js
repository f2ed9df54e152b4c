import {STORAGE_ADVICE} from '../../../constants/messages';
import {
  FIRST_LAUNCH_PRESET_ID,
  INIT_PRESET_ID,
} from '../../../constants/presets';
import {clearPendingSound, decodePendingSound} from '../../engine/pendingSound';
import {
  findFactoryPreset,
  selectAdjacentPreset,
  selectIsLoadingPreset,
} from '../../presetSelectors';
import {selectPatch} from '../../selectors';
import {editUndone} from '../../slices/history';
import {errorShown} from '../../slices/notice';
import {patchLoaded} from '../../slices/patch';
import {loadingPresetChanged} from '../../slices/presets';
import {recentEditAdded} from '../../slices/recentEdits';
import {refreshUserBank} from './listing';

// Longer than the interval between the taps of a user who skips through a bank.
const RAPID_CHOICE_DELAY_MS = 250;

const sleep = durationMs =>
  new Promise(resolve => setTimeout(resolve, durationMs));

/** Returns the patch of an entry of either bank, without reading its sample. */
export const readPresetPatch =
  preset =>
  (_dispatch, _getState, {factoryBank, userBank}) =>
    (preset.bank === 'factory' ? factoryBank : userBank).readPatch(preset);

/** Replaces the patch, and keeps unsaved edits under Recent edits. */
export const replacePatch = patch => (dispatch, getState) => {
  const currentPatch = selectPatch(getState());
  if (currentPatch.isEdited) {
    dispatch(recentEditAdded(currentPatch));
  }
  dispatch(patchLoaded(patch));
};

/** The patch enters the store only when its sample is decoded. */
const loadChoice =
  (choice, options) =>
  async (dispatch, getState, {sampleLibrary}) => {
    const isChosen = () => getState().presets.loadingPreset === choice;
    try {
      const patch = isChosen() && (await dispatch(readPresetPatch(choice)));
      if (isChosen() && patch.sample) {
        await dispatch(decodePendingSound(patch));
      }
      if (isChosen()) {
        dispatch(replacePatch({...patch, ...options}));
      }
    } catch (error) {
      if (isChosen()) {
        dispatch(loadingPresetChanged(null));
        const message = `Can't open “${choice.name}”`;
        dispatch(errorShown(error, {message, detail: STORAGE_ADVICE}));
      }
      await dispatch(refreshUserBank());
    }
    await dispatch(clearPendingSound());
    // A waiting choice may have the same sample.
    if (!selectIsLoadingPreset(getState())) {
      sampleLibrary.cache.releaseUnused();
    }
  };

/** Of several quick choices, only the last is loaded. `options` is `{isInitial}`. */
export const loadPreset =
  (preset, options) =>
  async (dispatch, getState, {enqueueLoad}) => {
    const replacesChoice = selectIsLoadingPreset(getState());
    // A copy, so that two choices of one preset differ.
    const choice = {...preset};
    dispatch(loadingPresetChanged(choice));
    const delay = replacesChoice && sleep(RAPID_CHOICE_DELAY_MS);
    await enqueueLoad(async () => {
      await delay;
      await dispatch(loadChoice(choice, options));
    });
  };

/** A load that is still running is the last change, so Undo cancels it. */
export const undoLastChange = () => (dispatch, getState) =>
  dispatch(
    selectIsLoadingPreset(getState())
      ? loadingPresetChanged(null)
      : editUndone(),
  );

/** `offset` is 1 for the next preset and -1 for the previous one. */
export const loadAdjacentPreset = offset => (dispatch, getState) =>
  dispatch(loadPreset(selectAdjacentPreset(getState(), offset)));

export const loadInitPreset = () =>
  loadPreset(findFactoryPreset(INIT_PRESET_ID));

/** Does nothing once the user has a stored patch. */
export const loadFirstLaunchPreset = () => async (dispatch, getState) => {
  const {loadId, isEdited} = selectPatch(getState());
  if (loadId === null && !isEdited) {
    const firstPreset = findFactoryPreset(FIRST_LAUNCH_PRESET_ID);
    await dispatch(loadPreset(firstPreset, {isInitial: true}));
  }
};
