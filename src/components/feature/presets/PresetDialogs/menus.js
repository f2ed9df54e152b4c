import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Save from 'lucide-react-native/icons/save';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {useDispatch, useSelector} from 'react-redux';
import {selectPreset} from '../../../../stores/selectors';
import {dialogOpened} from '../../../../stores/slices/presets';
import {
  copyPreset,
  sharePreset,
} from '../../../../stores/thunks/presets/exporting';
import {loadPreset} from '../../../../stores/thunks/presets/loading';
import {duplicatePreset} from '../../../../stores/thunks/presets/saving';
import {UNTITLED_NAME} from '../../../../utils/presetMetadata';
import {formatTags} from '../../../../utils/presetSearch';
import {ListItem} from '../../../common/ListItem';
import {MenuSheet} from '../../../common/MenuSheet';
import {PresetArtwork} from '../PresetArtwork';
import {useLibraryActions} from '../useLibraryActions';

/** A null `preset` stands for the current sound. */
function listExportActions(dispatch, preset) {
  return [
    {
      title: 'Copy XML',
      icon: Copy,
      onPress: () => dispatch(copyPreset(preset)),
    },
    {
      title: 'Share file',
      icon: Share,
      onPress: () => dispatch(sharePreset(preset)),
    },
  ];
}

export function PresetMenu({preset, onClose}) {
  const dispatch = useDispatch();
  const openDialog = type => dispatch(dialogOpened({type, preset}));
  const isUserPreset = preset.bank === 'user';
  const editActions = [
    {title: 'Rename', icon: Pencil, onPress: () => openDialog('rename')},
    {
      title: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => openDialog('deletePreset'),
    },
  ];
  const actions = [
    {title: 'Load', icon: Play, onPress: () => dispatch(loadPreset(preset))},
    {
      title: 'Duplicate',
      icon: CopyPlus,
      onPress: () => dispatch(duplicatePreset(preset)),
    },
    ...listExportActions(dispatch, preset),
    ...(isUserPreset ? editActions : []),
  ];
  const origin = isUserPreset ? 'User preset' : 'Factory preset';
  return (
    <MenuSheet title={preset.name} actions={actions} onClose={onClose}>
      <ListItem
        leading={<PresetArtwork preset={preset} />}
        title={preset.author ? `${origin} by ${preset.author}` : origin}
        detail={formatTags(preset.tags)}
      />
    </MenuSheet>
  );
}

export function SoundMenu({onClose}) {
  const dispatch = useDispatch();
  const preset = useSelector(selectPreset);
  const {init, recentEdits} = useLibraryActions();
  const actions = [
    {
      title: 'Save as',
      icon: Save,
      onPress: () => dispatch(dialogOpened({type: 'saveAs'})),
    },
    ...listExportActions(dispatch, null),
    init,
    recentEdits,
  ];
  return (
    <MenuSheet
      title={preset?.name ?? UNTITLED_NAME}
      actions={actions}
      onClose={onClose}
    />
  );
}

export function LibraryMenu({onClose}) {
  const actions = Object.values(useLibraryActions());
  return <MenuSheet title="Presets" actions={actions} onClose={onClose} />;
}
