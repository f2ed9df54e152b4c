import {STORAGE_ADVICE} from '../../../constants/messages';
import {
  FIRST_LAUNCH_PRESET_ID,
  INIT_PRESET_ID,
} from '../../../constants/presets';
import {findFactoryPreset, selectAdjacentPreset} from '../../presetSelectors';
import {selectPatch} from '../../selectors';
import {errorShown} from '../../slices/notice';
import {patchLoaded} from '../../slices/patch';
import {loadingPresetChanged} from '../../slices/presets';
import {recentEditAdded} from '../../slices/recentEdits';
import {refreshUserBank} from './listing';

/** Returns `{metadata, patch}` for an entry of either bank. */
export const readDocument =
  preset =>
  (_dispatch, _getState, {factoryBank, userBank}) =>
    (preset.bank === 'factory' ? factoryBank : userBank).loadPreset(preset);

/** Replaces the patch, and keeps unsaved edits under Recent edits. */
export const replacePatch = patch => (dispatch, getState) => {
  const currentPatch = selectPatch(getState());
  if (currentPatch.isEdited) {
    dispatch(recentEditAdded(currentPatch));
  }
  dispatch(patchLoaded(patch));
};

export const loadPreset =
  (preset, {isInitial = false} = {}) =>
  async (dispatch, getState) => {
    // The user's last choice wins, whichever file is read last.
    const isChosen = () => getState().presets.loadingPreset?.id === preset.id;
    dispatch(loadingPresetChanged(preset));
    try {
      const {metadata, patch} = await dispatch(readDocument(preset));
      if (isChosen()) {
        dispatch(replacePatch({...patch, preset: metadata, isInitial}));
      }
    } catch (error) {
      if (isChosen()) {
        dispatch(loadingPresetChanged(null));
        const message = `Can't open “${preset.name}”`;
        dispatch(errorShown(error, {message, detail: STORAGE_ADVICE}));
      }
      await dispatch(refreshUserBank());
    }
  };

/** `offset` is 1 for the next preset and -1 for the previous one. */
export const loadAdjacentPreset = offset => (dispatch, getState) =>
  dispatch(loadPreset(selectAdjacentPreset(getState(), offset)));

export const loadInitPreset = () =>
  loadPreset(findFactoryPreset(INIT_PRESET_ID));

/** Does nothing once the user has a stored patch. */
export const loadFirstLaunchPreset = () => async (dispatch, getState) => {
  const {preset, isEdited} = selectPatch(getState());
  if (preset === null && !isEdited) {
    const firstPreset = findFactoryPreset(FIRST_LAUNCH_PRESET_ID);
    await dispatch(loadPreset(firstPreset, {isInitial: true}));
  }
};
