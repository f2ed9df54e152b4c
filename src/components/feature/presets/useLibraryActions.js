import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Download from 'lucide-react-native/icons/download';
import FilePlus from 'lucide-react-native/icons/file-plus';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import {useDispatch} from 'react-redux';
import {dialogOpened} from '../../../stores/slices/presets';
import {
  pastePreset,
  pickPresetFiles,
} from '../../../stores/thunks/presets/importing';
import {loadInitPreset} from '../../../stores/thunks/presets/loading';

/** The actions that concern no single preset, as props of a Button or menu item. */
export function useLibraryActions() {
  const dispatch = useDispatch();
  return {
    importFile: {
      title: 'Import file',
      icon: Download,
      onPress: () => dispatch(pickPresetFiles()),
    },
    paste: {
      title: 'Paste XML',
      icon: ClipboardPaste,
      onPress: () => dispatch(pastePreset()),
    },
    init: {
      title: 'Init sound',
      icon: FilePlus,
      onPress: () => dispatch(loadInitPreset()),
    },
    recentEdits: {
      title: 'Recent edits',
      icon: RotateCcwClock,
      onPress: () => dispatch(dialogOpened({type: 'recentEdits'})),
    },
  };
}
