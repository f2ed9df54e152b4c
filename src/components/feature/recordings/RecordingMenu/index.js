import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useDispatch} from 'react-redux';
import {useOpenSheet} from '../../../../hooks/useOpenSheet';
import {
  deleteRecording,
  shareRecording,
} from '../../../../stores/thunks/recordings';
import {ConfirmSheet} from '../../../common/ConfirmSheet';
import {IconButton} from '../../../common/IconButton';
import {MenuSheet} from '../../../common/MenuSheet';
import {formatRecordingDetail} from '../formatRecordingDetail';
import {useLoadRecording} from '../useLoadRecording';
import {RenameSheet} from './RenameSheet';

function DeleteSheet({recording, onClose}) {
  const dispatch = useDispatch();
  const confirmDeletion = () => {
    onClose();
    dispatch(deleteRecording(recording));
  };
  return (
    <ConfirmSheet
      title="Delete this recording?"
      message={`${recording.title} (${formatRecordingDetail(recording)}) will be removed from this device. You can't undo this.`}
      confirmTitle="Delete"
      isDestructive
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}

function ActionsSheet({recording, onClose}) {
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const loadRecording = useLoadRecording();
  const actions = [
    {
      title: 'Use as sample',
      icon: AudioWaveform,
      onPress: () => loadRecording(recording),
    },
    {
      title: 'Rename',
      icon: Pencil,
      onPress: () => openSheet(RenameSheet, {recording}),
    },
    {
      title: 'Share WAV',
      icon: Share,
      onPress: () => dispatch(shareRecording(recording)),
    },
    {
      title: 'Delete',
      icon: Trash2,
      isDestructive: true,
      onPress: () => openSheet(DeleteSheet, {recording}),
    },
  ];
  return (
    <MenuSheet title={recording.title} actions={actions} onClose={onClose} />
  );
}

/** A button that opens a recording's actions. */
export function RecordingMenu({recording}) {
  const openSheet = useOpenSheet();
  return (
    <IconButton
      icon={Ellipsis}
      label={`Actions for recording ${recording.title}`}
      isPlain
      onPress={() => openSheet(ActionsSheet, {recording})}
    />
  );
}
