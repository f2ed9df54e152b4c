import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useEngineStatusValue} from '../../../../hooks/useEngineStatus';
import {useServices} from '../../../../hooks/useServices';
import {
  selectAudioState,
  selectIsRecording,
} from '../../../../stores/selectors';
import {
  startRecording,
  stopRecording,
} from '../../../../stores/thunks/outputRecorder';
import {formatDuration} from '../../../../utils/formatTime';
import {Touchable} from '../../../common/Touchable';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

const selectCanStart = state =>
  state.recordings.status === 'idle' && selectAudioState(state) === 'running';

function ElapsedTime() {
  const seconds = useEngineStatusValue(status =>
    Math.floor(status.recordedSeconds),
  );
  return <Typography variant="value">{formatDuration(seconds)}</Typography>;
}

/** Records the output to a WAV file. In a plug-in, the host does that. */
export function RecordButton() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const {instance} = useServices();
  const isRecording = useSelector(selectIsRecording);
  const canStart = useSelector(selectCanStart);
  if (instance.isPlugin) {
    return null;
  }
  return (
    <Touchable
      label={isRecording ? 'Stop recording' : 'Record'}
      actionName={isRecording ? 'stop' : 'start'}
      isDisabled={!isRecording && !canStart}
      onPress={() => dispatch(isRecording ? stopRecording() : startRecording())}
      style={styles.target}>
      <View style={[styles.pill, isRecording && styles.recordingPill]}>
        <View style={[styles.mark, isRecording && styles.stopMark]} />
        {isRecording && <ElapsedTime />}
      </View>
    </Touchable>
  );
}
