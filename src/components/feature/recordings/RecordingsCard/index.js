import CassetteTape from 'lucide-react-native/icons/cassette-tape';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../../../hooks/useServices';
import {
  deleteRecording,
  refreshRecordings,
  shareRecording,
} from '../../../../stores/thunks/recordings';
import {Card} from '../../../common/Card';
import {ConfirmSheet} from '../../../common/ConfirmSheet';
import {IconButton} from '../../../common/IconButton';
import {ListItem} from '../../../common/ListItem';
import {Typography} from '../../../common/Typography';
import {describeRecording} from '../describeRecording';
import {useStyles} from './style';

function RecordingItem({recording}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const detail = describeRecording(recording);
  const confirmDeletion = () => {
    setIsConfirming(false);
    dispatch(deleteRecording(recording));
  };
  return (
    <ListItem title={recording.title} detail={detail} style={styles.item}>
      <IconButton
        icon={Share}
        label={`Share recording ${recording.title}, ${detail}`}
        isPlain
        onPress={() => dispatch(shareRecording(recording))}
      />
      <IconButton
        icon={Trash2}
        label={`Delete recording ${recording.title}, ${detail}`}
        isPlain
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this recording?"
          message={`${recording.title} (${detail}) will be removed from this device. You can't undo this.`}
          confirmTitle="Delete"
          isDestructive
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ListItem>
  );
}

function RecordingList() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const recordings = useSelector(state => state.recordings.items);
  useEffect(() => {
    dispatch(refreshRecordings());
  }, [dispatch]);
  return (
    <Card title="Recordings" icon={CassetteTape}>
      {recordings.length === 0 && (
        <Typography variant="detail" tone="textSecondary" style={styles.hint}>
          No recordings yet. Record, in the tools above the keyboard, captures
          what you play as a WAV file.
        </Typography>
      )}
      {recordings.map(recording => (
        <RecordingItem key={recording.path} recording={recording} />
      ))}
    </Card>
  );
}

/** Renders nothing in a plug-in. */
export function RecordingsCard() {
  const {instance} = useServices();
  return instance.isPlugin ? null : <RecordingList />;
}
