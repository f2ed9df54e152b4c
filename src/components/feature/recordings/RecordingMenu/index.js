import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {
  deleteRecording,
  shareRecording,
} from '../../../../stores/thunks/recordings';
import {ConfirmSheet} from '../../../common/ConfirmSheet';
import {IconButton} from '../../../common/IconButton';
import {MenuSheet} from '../../../common/MenuSheet';
import {formatRecordingDetail} from '../formatRecordingDetail';
import {RenameSheet} from './RenameSheet';

/** A button that opens a recording's actions. */
export function RecordingMenu({recording}) {
  const dispatch = useDispatch();
  // 'menu', 'rename', 'delete' or null
  const [sheetName, setSheetName] = useState(null);
  const close = () => setSheetName(null);
  const actions = [
    {title: 'Rename', icon: Pencil, onPress: () => setSheetName('rename')},
    {
      title: 'Share WAV',
      icon: Share,
      onPress: () => dispatch(shareRecording(recording)),
    },
    {
      title: 'Delete',
      icon: Trash2,
      isDestructive: true,
      onPress: () => setSheetName('delete'),
    },
  ];
  const confirmDeletion = () => {
    close();
    dispatch(deleteRecording(recording));
  };
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={`Actions for recording ${recording.title}`}
        isPlain
        onPress={() => setSheetName('menu')}
      />
      {sheetName === 'menu' && (
        <MenuSheet title={recording.title} actions={actions} onClose={close} />
      )}
      {sheetName === 'rename' && (
        <RenameSheet recording={recording} onClose={close} />
      )}
      {sheetName === 'delete' && (
        <ConfirmSheet
          title="Delete this recording?"
          message={`${recording.title} (${formatRecordingDetail(recording)}) will be removed from this device. You can't undo this.`}
          confirmTitle="Delete"
          isDestructive
          onConfirm={confirmDeletion}
          onClose={close}
        />
      )}
    </>
  );
}
