import {PICKER_FAILURE, STORAGE_ADVICE} from '../../../constants/messages';
import {NotPresetError} from '../../../formats/preset';
import {removeExtension} from '../../../utils/fileName';
import {UserError, getErrorText} from '../../../utils/UserError';
import {errorShown, noticeShown} from '../../slices/notice';
import {importReportChanged} from '../../slices/presets';
import {runActivity} from './activity';
import {refreshUserBank, showUserBank} from './listing';
import {loadPreset} from './loading';

const IMPORT_FAILURE = {
  message: "Can't store this preset",
  detail: STORAGE_ADVICE,
};
const NO_PRESET_MESSAGE = "Clipboard doesn't contain a preset.";

/**
 * `results` has one `{label, preset, warnings}` or `{label, failure}` per input.
 * A preset that arrives alone is loaded, so that it can be played at once.
 */
const completeImport =
  results =>
  async (dispatch, _, {sampleLibrary}) => {
    const presets = results.flatMap(({preset}) => preset ?? []);
    const problems = results.filter(
      ({failure, warnings}) => failure || warnings.length > 0,
    );
    if (problems.length > 0) {
      dispatch(
        importReportChanged({
          importedCount: presets.length,
          totalCount: results.length,
          problems,
        }),
      );
    } else {
      const subject =
        presets.length > 1
          ? `${presets.length} presets`
          : `“${presets[0].name}”`;
      dispatch(noticeShown({kind: 'success', message: `Imported ${subject}`}));
    }
    if (presets.length > 0) {
      await dispatch(refreshUserBank());
      dispatch(showUserBank());
    }
    if (results.length === 1 && presets.length === 1) {
      await dispatch(loadPreset(presets[0]));
    }
    sampleLibrary.cache.releaseUnused();
  };

async function importFile(file, addDocument, presetFiles) {
  try {
    if (file.error) {
      throw file.error;
    }
    const document = await presetFiles.readFile(file.path);
    const preset = await addDocument(document, removeExtension(file.name));
    return {label: file.name, preset, warnings: document.warnings};
  } catch (error) {
    return {label: file.name, failure: getErrorText(error, IMPORT_FAILURE)};
  }
}

const importFiles =
  files =>
  (dispatch, _, {presetFiles, userBank}) =>
    dispatch(
      runActivity('import', IMPORT_FAILURE, async reportProgress => {
        const addDocument = await userBank.startImport();
        const results = [];
        for (const file of files) {
          reportProgress({
            completedCount: results.length,
            totalCount: files.length,
          });
          results.push(await importFile(file, addDocument, presetFiles));
        }
        await dispatch(completeImport(results));
      }),
    );

export const pickPresetFiles =
  () =>
  async (dispatch, getState, {filePicker, fileSystem}) => {
    if (getState().presets.activities.import) {
      dispatch(noticeShown({message: 'Wait for the current import to finish'}));
      return;
    }
    const files = await filePicker
      .pickFiles({kind: 'preset', allowMultiple: true, allowPartial: true})
      .catch(error => {
        dispatch(errorShown(error, PICKER_FAILURE));
        return [];
      });
    if (files.length > 0) {
      await dispatch(importFiles(files));
    }
    // The picker's copies are in the cache, which the system clears if this fails.
    const paths = files.flatMap(({path}) => path ?? []);
    await Promise.allSettled(paths.map(path => fileSystem.remove(path)));
  };

async function readClipboardDocument({clipboard, presetFiles}) {
  const text = await clipboard.getText().catch(() => {
    throw new UserError("Can't read the clipboard", 'Allow pasting and retry.');
  });
  return presetFiles.readText(text ?? '').catch(error => {
    throw error instanceof NotPresetError
      ? new UserError(NO_PRESET_MESSAGE, error.detail)
      : error;
  });
}

export const pastePreset = () => (dispatch, _, services) =>
  dispatch(
    runActivity('paste', IMPORT_FAILURE, async () => {
      const document = await readClipboardDocument(services);
      const addDocument = await services.userBank.startImport();
      const preset = await addDocument(document, '');
      const {warnings} = document;
      await dispatch(completeImport([{label: preset.name, preset, warnings}]));
    }),
  );
