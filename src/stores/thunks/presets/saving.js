import {STORAGE_ADVICE} from '../../../constants/messages';
import {RevisionConflictError} from '../../../services/presets/userBank';
import {getSaveAsMetadata} from '../../../utils/presetMetadata';
import {selectIsLoadingPreset, selectUserPresets} from '../../presetSelectors';
import {selectPatch} from '../../selectors';
import {presetReplaced, presetSaved} from '../../slices/history';
import {noticeShown} from '../../slices/notice';
import {dialogClosed, dialogOpened} from '../../slices/presets';
import {CancelledError, runActivity} from './activity';
import {refreshUserBank, setFavourite, showUserBank} from './listing';
import {readPresetPatch} from './loading';

const SAVE_FAILURE = {
  message: "Can't save this preset",
  detail: `Your edits are still here. ${STORAGE_ADVICE}`,
};
const RENAME_FAILURE = {
  message: "Can't rename this preset",
  detail: STORAGE_ADVICE,
};
const DUPLICATE_FAILURE = {
  message: "Can't duplicate this preset",
  detail: STORAGE_ADVICE,
};
const DELETE_FAILURE = {
  message: "Can't delete this preset",
  detail: 'It is still in your bank. Try again.',
};

/** Returns a `beforeCommit` that cancels the write once the open form has closed. */
function createFormCheck(getState) {
  const {dialog} = getState().presets;
  return () => {
    if (getState().presets.dialog !== dialog) {
      throw new CancelledError('The form was closed before the write ended');
    }
  };
}

const completeSave =
  (preset, patch) =>
  async (dispatch, _, {flushStoredState}) => {
    dispatch(presetSaved({preset, patch}));
    // A launch after "Saved" must know of the save, or it would see a conflict.
    await flushStoredState();
    dispatch(noticeShown({kind: 'success', message: `Saved “${preset.name}”`}));
    await dispatch(refreshUserBank());
  };

const overwritePreset =
  patch =>
  async (dispatch, _, {userBank}) => {
    try {
      const preset = await userBank.updatePreset(patch.preset, patch);
      await dispatch(completeSave(preset, patch));
    } catch (error) {
      if (!(error instanceof RevisionConflictError)) {
        throw error;
      }
      await dispatch(refreshUserBank());
      dispatch(dialogOpened({type: 'saveAs', hasConflict: true}));
    }
  };

/** Asks for a name unless a user preset is loaded: factory presets are read-only. */
export const savePreset =
  () =>
  async (dispatch, getState, {enqueueLoad}) => {
    // The bar already names the chosen preset, so that is the one to save.
    if (selectIsLoadingPreset(getState())) {
      await enqueueLoad(() => {});
    }
    const patch = selectPatch(getState());
    // A load that overtook the save would open the revision that it replaces.
    const enqueueSave = () =>
      enqueueLoad(() => dispatch(overwritePreset(patch)));
    await dispatch(
      patch.preset?.bank === 'user'
        ? runActivity('save', SAVE_FAILURE, enqueueSave)
        : dialogOpened({type: 'saveAs'}),
    );
  };

/**
 * `fields` is `{name, author, tags}`; `replacedPreset` is the user preset to
 * overwrite, if any. After a failure the form stays open.
 */
export const savePresetAs =
  (fields, replacedPreset) =>
  (dispatch, getState, {userBank}) =>
    dispatch(
      runActivity('save', SAVE_FAILURE, async () => {
        const patch = selectPatch(getState());
        const checkForm = createFormCheck(getState);
        const preset = await (replacedPreset
          ? userBank.updatePreset(
              {...replacedPreset, ...fields},
              patch,
              checkForm,
            )
          : userBank.createPreset(fields, patch, checkForm));
        dispatch(dialogClosed());
        await dispatch(completeSave(preset, patch));
        dispatch(showUserBank());
      }),
    );

/** Copies a preset of either bank into the user bank, without loading it. */
export const duplicatePreset =
  preset =>
  (dispatch, getState, {userBank}) =>
    dispatch(
      runActivity('duplicate', DUPLICATE_FAILURE, async () => {
        const patch = await dispatch(readPresetPatch(preset));
        const userPresets = selectUserPresets(getState());
        const fields = getSaveAsMetadata(patch.preset, userPresets);
        const {name} = await userBank.createPreset(fields, patch);
        dispatch(
          noticeShown({kind: 'success', message: `Duplicated as “${name}”`}),
        );
        await dispatch(refreshUserBank());
        dispatch(showUserBank());
      }),
    );

/** Rewrites the stored preset only: unsaved edits stay unsaved. */
export const renamePreset =
  (preset, fields) =>
  (dispatch, getState, {enqueueLoad, userBank}) =>
    dispatch(
      runActivity('rename', RENAME_FAILURE, async () => {
        const checkForm = createFormCheck(getState);
        // Queued, so that it builds on a save that is in progress.
        const renamed = await enqueueLoad(() =>
          userBank.updateMetadata(preset, fields, checkForm),
        );
        dispatch(presetReplaced({id: preset.id, preset: renamed}));
        dispatch(dialogClosed());
        await dispatch(refreshUserBank());
      }),
    );

export const deletePreset =
  preset =>
  (dispatch, _, {userBank}) =>
    dispatch(
      runActivity('delete', DELETE_FAILURE, async () => {
        dispatch(dialogClosed());
        await userBank
          .deletePreset(preset)
          .finally(() => dispatch(refreshUserBank()));
        dispatch(presetReplaced({id: preset.id, preset: null}));
        dispatch(noticeShown({message: `Deleted “${preset.name}”`}));
        await dispatch(setFavourite(preset, false));
      }),
    );
