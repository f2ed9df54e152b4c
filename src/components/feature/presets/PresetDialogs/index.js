import {useDispatch, useSelector} from 'react-redux';
import {
  dialogClosed,
  importReportChanged,
} from '../../../../stores/slices/presets';
import {
  CopyFailureSheet,
  DeleteFileSheet,
  DeletePresetSheet,
} from './confirmations';
import {RenameSheet, SaveAsSheet} from './forms';
import {ImportReportSheet} from './ImportReportSheet';
import {LibraryMenu, PresetMenu, SoundMenu} from './menus';
import {RecentEditsSheet} from './RecentEditsSheet';
import {UnreadableFilesSheet} from './UnreadableFilesSheet';

const DIALOGS = {
  copyFailure: CopyFailureSheet,
  deleteFile: DeleteFileSheet,
  deletePreset: DeletePresetSheet,
  libraryMenu: LibraryMenu,
  presetMenu: PresetMenu,
  recentEdits: RecentEditsSheet,
  rename: RenameSheet,
  saveAs: SaveAsSheet,
  soundMenu: SoundMenu,
  unreadableFiles: UnreadableFilesSheet,
};

/** Shows the sheet that `dialogOpened({type, ...props})` asked for. */
export function PresetDialogs() {
  const dispatch = useDispatch();
  const dialog = useSelector(state => state.presets.dialog);
  const importReport = useSelector(state => state.presets.importReport);
  if (dialog === null) {
    // An import ends in the background, so its report waits for an open form.
    return (
      importReport && (
        <ImportReportSheet
          {...importReport}
          onClose={() => dispatch(importReportChanged(null))}
        />
      )
    );
  }
  const {type, ...props} = dialog;
  const Dialog = DIALOGS[type];
  return <Dialog {...props} onClose={() => dispatch(dialogClosed())} />;
}
