import {PICKER_FAILURE, STORAGE_ADVICE} from '../../constants/messages';
import {describeSample} from '../../services/sampleLibrary';
import {getSampleParams} from '../../utils/sampleParams';
import {describeError} from '../../utils/UserError';
import {selectFileImport} from '../selectors';
import {sampleLoaded} from '../slices/patch';
import {fileImportChanged} from '../slices/sample';

const STORAGE_FAILURE = {
  message: "Can't store this sample",
  detail: STORAGE_ADVICE,
};

function describeFailure(error) {
  if (error.code === 'tooLong') {
    return {status: 'tooLong'};
  }
  const {message, detail} =
    error.code === 'unreadable' ? error : STORAGE_FAILURE;
  return {status: 'failed', message, detail};
}

// The picker's copy is in the cache, which the system clears if this fails.
const removePickedFile = (fileSystem, file) =>
  fileSystem.remove(file.path).catch(() => {});

const importSampleFile =
  (file, options) =>
  async (dispatch, getState, {audioEngine, fileSystem, sampleLibrary}) => {
    const isCurrent = () => selectFileImport(getState()).file === file;
    dispatch(fileImportChanged({status: 'decoding', file}));
    try {
      const decoded = await sampleLibrary.importFile(file.path, options);
      if (isCurrent()) {
        const sample = describeSample(decoded, file.name);
        dispatch(
          sampleLoaded({sample, params: getSampleParams(decoded), decoded}),
        );
      } else {
        audioEngine.releaseSample(decoded.pcm);
      }
    } catch (error) {
      if (isCurrent()) {
        dispatch(fileImportChanged({...describeFailure(error), file}));
      }
    }
    const isTrimOffered =
      isCurrent() && selectFileImport(getState()).status === 'tooLong';
    if (!isTrimOffered) {
      await removePickedFile(fileSystem, file);
    }
  };

export const pickSample =
  () =>
  async (dispatch, _, {filePicker}) => {
    const [file] = await filePicker.pickFiles({kind: 'audio'}).catch(error => {
      const failure = describeError(error, PICKER_FAILURE);
      dispatch(fileImportChanged({status: 'failed', ...failure}));
      return [];
    });
    if (file) {
      await dispatch(importSampleFile(file));
    }
  };

export const acceptSampleTrim = () => (dispatch, getState) =>
  dispatch(
    importSampleFile(selectFileImport(getState()).file, {shouldTrim: true}),
  );

/** Cancels a decode, declines the trim offer or closes the error. */
export const dismissSampleImport =
  () =>
  async (dispatch, getState, {fileSystem}) => {
    const {status, file} = selectFileImport(getState());
    dispatch(fileImportChanged(null));
    if (status === 'tooLong') {
      await removePickedFile(fileSystem, file);
    }
  };
