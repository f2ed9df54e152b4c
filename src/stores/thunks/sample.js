import {PICKER_FAILURE, STORAGE_ADVICE} from '../../constants/messages';
import {createSampleReference} from '../../services/sampleLibrary';
import {getErrorText} from '../../utils/UserError';
import {selectFileImport, selectIsRestored} from '../selectors';
import {fileImportChanged} from '../slices/sample';
import {setDecodedSample} from './suggestedSettings';

const STORAGE_FAILURE = {
  message: "Can't store this sample",
  detail: STORAGE_ADVICE,
};

function getFailureState(error) {
  if (error.code === 'tooLong') {
    return {status: 'tooLong'};
  }
  const text =
    error.code === 'writeFailed'
      ? STORAGE_FAILURE
      : getErrorText(error, STORAGE_FAILURE);
  return {status: 'failed', ...text};
}

// The picker's copy is in the cache, which the system clears if this fails.
const removeTemporaryFile = (fileSystem, {path, isTemporary}) =>
  isTemporary && fileSystem.remove(path).catch(() => {});

/**
 * Makes the result of `decode(sampleLibrary)` the patch's sample, in one undo
 * step with the parameters that it sets. `file` has its `name`, and
 * `appliesSuggestions` if they are to replace a designed sound's values too.
 * Resolves with false after a failure, or when the user chose something else meanwhile.
 */
const importSample =
  (file, decode) =>
  async (dispatch, getState, {sampleLibrary}) => {
    // A closed view's store publishes nothing, so it would never release the sample.
    const isCurrent = () =>
      selectIsRestored(getState()) &&
      selectFileImport(getState()).file === file;
    dispatch(fileImportChanged({status: 'decoding', file}));
    try {
      const decoded = await decode(sampleLibrary);
      if (isCurrent()) {
        const sample = createSampleReference(decoded, file.name);
        dispatch(setDecodedSample(sample, decoded, file));
        return true;
      }
    } catch (error) {
      if (isCurrent()) {
        dispatch(fileImportChanged({...getFailureState(error), file}));
      }
    }
    sampleLibrary.cache.releaseUnused();
    return false;
  };

/** `file` is `{path, name}`. It stays in place, unless `isTemporary` is set on it. */
export const loadSampleFile =
  (file, options) =>
  async (dispatch, getState, {fileSystem}) => {
    const isLoaded = await dispatch(
      importSample(file, library => library.importFile(file.path, options)),
    );
    const offer = selectFileImport(getState());
    if (offer.file !== file || offer.status !== 'tooLong') {
      await removeTemporaryFile(fileSystem, file);
    }
    return isLoaded;
  };

/** `sample` is a factory preset's. */
export const loadBundledSample =
  sample =>
  (dispatch, _, {patchSamples}) =>
    dispatch(
      importSample({name: sample.fileName}, async library => {
        await patchSamples.decodeSample({sample});
        return library.decodeSample(sample.sha256);
      }),
    );

export const pickSample =
  () =>
  async (dispatch, getState, {filePicker, fileSystem}) => {
    // The picker's copy of a video can take a while, and can be cancelled.
    let pendingFile = null;
    function onCopyStart([name]) {
      pendingFile = {name};
      dispatch(fileImportChanged({status: 'decoding', file: pendingFile}));
    }
    const isCancelled = () =>
      pendingFile !== null && selectFileImport(getState()).file !== pendingFile;

    const [pickedFile] = await filePicker
      .pickFiles({kind: 'audio', onCopyStart})
      .catch(error => {
        if (!isCancelled()) {
          const failure = getErrorText(error, PICKER_FAILURE);
          dispatch(fileImportChanged({status: 'failed', ...failure}));
        }
        return [];
      });
    if (pickedFile) {
      const file = {...pickedFile, isTemporary: true};
      await (isCancelled()
        ? removeTemporaryFile(fileSystem, file)
        : dispatch(loadSampleFile(file)));
    }
  };

/** Does nothing once the offer is answered, as when two fingers lift together. */
export const acceptSampleTrim =
  (startSeconds = 0) =>
  async (dispatch, getState) => {
    const {status, file} = selectFileImport(getState());
    if (status === 'tooLong') {
      await dispatch(loadSampleFile(file, {startSeconds}));
    }
  };

/** Cancels a decode, declines the trim offer or closes the error. */
export const dismissSampleImport =
  () =>
  async (dispatch, getState, {fileSystem}) => {
    const {status, file} = selectFileImport(getState());
    dispatch(fileImportChanged(null));
    if (status === 'tooLong') {
      await removeTemporaryFile(fileSystem, file);
    }
  };
