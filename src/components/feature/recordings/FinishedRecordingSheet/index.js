import Share from 'lucide-react-native/icons/share';
import {useDispatch, useSelector} from 'react-redux';
import {recordingsChanged} from '../../../../stores/slices/recordings';
import {shareRecording} from '../../../../stores/thunks/recordings';
import {ButtonRow} from '../../../common/ButtonRow';
import {ListItem} from '../../../common/ListItem';
import {Sheet} from '../../../common/Sheet';
import {Typography} from '../../../common/Typography';
import {describeRecording} from '../describeRecording';

const selectFinishedRecording = ({recordings}) =>
  recordings.items.find(({path}) => path === recordings.finishedPath);

/** Opens when the user stops a recording. */
export function FinishedRecordingSheet() {
  const dispatch = useDispatch();
  const recording = useSelector(selectFinishedRecording);
  if (!recording) {
    return null;
  }
  const close = () => dispatch(recordingsChanged({finishedPath: null}));
  const share = () => {
    close();
    dispatch(shareRecording(recording));
  };
  return (
    <Sheet title="Recording saved" onClose={close}>
      <ListItem title={recording.title} detail={describeRecording(recording)} />
      <Typography variant="detail" tone="textSecondary">
        It stays in Settings, under Recordings, until you delete it.
      </Typography>
      <ButtonRow
        buttons={[
          {title: 'Done', onPress: close},
          {title: 'Share WAV', icon: Share, variant: 'primary', onPress: share},
        ]}
      />
    </Sheet>
  );
}
