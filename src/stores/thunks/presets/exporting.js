import {STORAGE_ADVICE} from '../../../constants/messages';
import {PRESET_MIME_TYPE} from '../../../constants/presets';
import {createFileStem} from '../../../utils/fileName';
import {
  UNTITLED_NAME,
  removeFactoryCredit,
} from '../../../utils/presetMetadata';
import {selectPatch} from '../../selectors';
import {errorShown, noticeShown} from '../../slices/notice';
import {dialogOpened} from '../../slices/presets';
import {runActivity} from './activity';
import {readPresetPatch} from './loading';

const COPY_FAILURE = {
  message: "Can't copy this preset",
  detail: 'Try Share file instead.',
};
const SHARE_FAILURE = {
  message: "Can't share this preset",
  detail: STORAGE_ADVICE,
};

/** A null `preset` stands for the current sound, unsaved edits included. */
const readExportedDocument = preset => async (dispatch, getState) => {
  const patch = preset
    ? await dispatch(readPresetPatch(preset))
    : selectPatch(getState());
  const metadata = patch.preset ?? {name: UNTITLED_NAME};
  return {
    metadata: patch.isEdited ? removeFactoryCredit(metadata) : metadata,
    patch,
  };
};

/** Android drops a long text with no error, so only reading it back proves the copy. */
async function writeClipboard(clipboard, text) {
  try {
    await clipboard.setText(text);
    return (await clipboard.getText()) === text;
  } catch {
    return false;
  }
}

export const copyPreset =
  preset =>
  (dispatch, _, {clipboard, presetFiles}) =>
    dispatch(
      runActivity('copy', COPY_FAILURE, async () => {
        const document = await dispatch(readExportedDocument(preset));
        const text = await presetFiles.writeText(document);
        const message = `Copied “${document.metadata.name}”`;
        dispatch(
          (await writeClipboard(clipboard, text))
            ? noticeShown({kind: 'success', message})
            : dialogOpened({type: 'copyFailure', preset}),
        );
      }),
    );

const sharePath =
  path =>
  (dispatch, _, {share}) =>
    share
      .shareFile({path, mimeType: PRESET_MIME_TYPE})
      .catch(error =>
        dispatch(errorShown(error, {message: SHARE_FAILURE.message})),
      );

/** A receiving app may read a file late, so it is removed at the next share. */
async function prepareShareDirectory(fileSystem) {
  const directory = `${fileSystem.cacheDirectory}/shared-presets`;
  await fileSystem.makeDirectory(directory);
  const files = await fileSystem.listDirectory(directory);
  await Promise.all(
    files.map(({name}) => fileSystem.remove(`${directory}/${name}`)),
  );
  return directory;
}

export const sharePreset =
  preset =>
  async (dispatch, _, {fileSystem, presetFiles}) => {
    const sharedPath = await dispatch(
      runActivity('share', SHARE_FAILURE, async () => {
        const document = await dispatch(readExportedDocument(preset));
        const directory = await prepareShareDirectory(fileSystem);
        const path = `${directory}/${createFileStem(document.metadata.name)}.xml`;
        await presetFiles.writeFile(path, document);
        return path;
      }),
    );
    if (sharedPath) {
      await dispatch(sharePath(sharedPath));
    }
  };

/** Lets the user take a damaged file elsewhere to repair it. */
export const shareUnreadableFile =
  fileName =>
  (dispatch, _, {userBank}) =>
    dispatch(sharePath(userBank.getFilePath(fileName)));
