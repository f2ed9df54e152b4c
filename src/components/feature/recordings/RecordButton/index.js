import Share from 'lucide-react-native/icons/share';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useEngineStatusValue} from '../../../../hooks/useEngineStatus';
import {useServices} from '../../../../hooks/useServices';
import {selectAudioState} from '../../../../stores/selectors';
import {recordingsChanged} from '../../../../stores/slices/recordings';
import {
  shareRecording,
  startRecording,
  stopRecording,
} from '../../../../stores/thunks/recordings';
import {formatDuration} from '../../../../utils/formatTime';
import {ButtonRow} from '../../../common/ButtonRow';
import {ListItem} from '../../../common/ListItem';
import {Sheet} from '../../../common/Sheet';
import {Touchable} from '../../../common/Touchable';
import {Typography} from '../../../common/Typography';
import {describeRecording} from '../describeRecording';
import {useStyles} from './style';

const selectFinishedRecording = ({recordings}) =>
  recordings.items.find(({path}) => path === recordings.finishedPath);

function ElapsedTime() {
  const seconds = useEngineStatusValue(status =>
    Math.floor(status.recordedSeconds),
  );
  return <Typography variant="value">{formatDuration(seconds)}</Typography>;
}

function FinishedSheet({recording}) {
  const dispatch = useDispatch();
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

/** Records the output to a WAV file. In a plug-in, the host does that. */
export function RecordButton() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const {instance} = useServices();
  const status = useSelector(state => state.recordings.status);
  const isAudioRunning = useSelector(
    state => selectAudioState(state) === 'running',
  );
  const finishedRecording = useSelector(selectFinishedRecording);
  if (instance.isPlugin) {
    return null;
  }
  const isRecording = status === 'recording';
  const canStart = status === 'idle' && isAudioRunning;
  return (
    <>
      <Touchable
        label={isRecording ? 'Stop recording' : 'Record'}
        isDisabled={!isRecording && !canStart}
        onPress={() =>
          dispatch(isRecording ? stopRecording() : startRecording())
        }
        style={styles.target}>
        <View style={[styles.pill, isRecording && styles.recordingPill]}>
          <View style={[styles.mark, isRecording && styles.stopMark]} />
          {isRecording && <ElapsedTime />}
        </View>
      </Touchable>
      {finishedRecording && <FinishedSheet recording={finishedRecording} />}
    </>
  );
}
