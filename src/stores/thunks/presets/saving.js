import {STORAGE_ADVICE} from '../../../constants/messages';
import {RevisionConflictError} from '../../../services/presets/userBank';
import {selectPatch, selectPreset} from '../../selectors';
import {presetReplaced, presetSaved} from '../../slices/history';
import {noticeShown} from '../../slices/notice';
import {dialogClosed, dialogOpened} from '../../slices/presets';
import {runActivity} from './activity';
import {refreshUserBank, showUserBank} from './listing';

const SAVE_FAILURE = {
  message: "Can't save this preset",
  detail: `Your edits are still here. ${STORAGE_ADVICE}`,
};
const RENAME_FAILURE = {
  message: "Can't rename this preset",
  detail: STORAGE_ADVICE,
};
const DELETE_FAILURE = {
  message: "Can't delete this preset",
  detail: 'It is still in your bank. Try again.',
};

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
  () =>
  async (dispatch, getState, {userBank}) => {
    const patch = selectPatch(getState());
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
export const savePreset = () => (dispatch, getState) =>
  dispatch(
    selectPreset(getState())?.bank === 'user'
      ? runActivity('save', SAVE_FAILURE, () => dispatch(overwritePreset()))
      : dialogOpened({type: 'saveAs'}),
  );

/** `fields` is `{name, author, tags}`. After a failure the form stays open. */
export const savePresetAs =
  fields =>
  (dispatch, getState, {userBank}) =>
    dispatch(
      runActivity('save', SAVE_FAILURE, async () => {
        const patch = selectPatch(getState());
        const preset = await userBank.createPreset(fields, patch);
        dispatch(dialogClosed());
        await dispatch(completeSave(preset, patch));
        dispatch(showUserBank());
      }),
    );

/** Rewrites the stored preset only: unsaved edits stay unsaved. */
export const renamePreset =
  (preset, fields) =>
  (dispatch, _, {userBank}) =>
    dispatch(
      runActivity('rename', RENAME_FAILURE, async () => {
        const renamed = await userBank.updateMetadata(preset, fields);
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
      }),
    );
