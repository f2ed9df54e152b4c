import Share from 'lucide-react-native/icons/share';
import {useDispatch, useSelector} from 'react-redux';
import {recordingsChanged} from '../../../../stores/slices/recordings';
import {shareRecording} from '../../../../stores/thunks/recordings';
import {ButtonRow} from '../../../common/ButtonRow';
import {Sheet} from '../../../common/Sheet';
import {Typography} from '../../../common/Typography';
import {RecordingRow} from '../RecordingRow';
import {useLoadRecording} from '../useLoadRecording';

function RecordingSheet({recording}) {
  const dispatch = useDispatch();
  const loadRecording = useLoadRecording();
  const closeSheet = () =>
    dispatch(recordingsChanged({finishedRecording: null}));
  const shareAndClose = () => {
    closeSheet();
    dispatch(shareRecording(recording));
  };
  const loadAndClose = () => {
    closeSheet();
    loadRecording(recording);
  };
  return (
    <Sheet title="Recording saved" onClose={closeSheet}>
      <RecordingRow recording={recording} />
      <Typography variant="detail" tone="textSecondary">
        It stays in Settings, under Recordings, until you delete it.
      </Typography>
      <ButtonRow
        buttons={[
          {title: 'Use as sample', onPress: loadAndClose},
          {
            title: 'Share WAV',
            icon: Share,
            variant: 'primary',
            onPress: shareAndClose,
          },
        ]}
      />
    </Sheet>
  );
}

/** Opens when the user stops a recording. */
export function FinishedRecordingSheet() {
  const recording = useSelector(state => state.recordings.finishedRecording);
  return recording && <RecordingSheet recording={recording} />;
}
