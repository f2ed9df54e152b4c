import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useEngineStatusListener} from '../../../../hooks/useEngineStatus';
import {useIsAppActive} from '../../../../hooks/useIsAppActive';
import {useServices} from '../../../../hooks/useServices';
import {sampleRecorderClosed} from '../../../../stores/slices/sampleRecorder';
import {
  finishTake,
  refreshInput,
  releaseInput,
  startTake,
} from '../../../../stores/thunks/sampleRecorder';
import {MeasuredView} from '../../../common/MeasuredView';
import {Sheet} from '../../../common/Sheet';
import {Typography} from '../../../common/Typography';
import {InputMeter} from '../InputMeter';
import {LiveWaveform} from '../LiveWaveform';
import {getRecorderHint, getRecorderMessage} from '../messages';
import {RecorderMessage} from '../RecorderMessage';
import {TakeButton} from '../TakeButton';
import {MessageActions} from './MessageActions';
import {useStyles} from './style';

/** Polls the input, and finishes a take that has ended by itself. */
function useInputStatus() {
  const dispatch = useDispatch();
  const {audioEngine} = useServices();
  const [input, setInput] = useState(audioEngine.getInputStatus);
  useEngineStatusListener(() => {
    const nextInput = audioEngine.getInputStatus();
    setInput(nextInput);
    if (nextInput.stopReason) {
      dispatch(finishTake());
    }
  });
  return input;
}

function RecorderContent() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const recorder = useSelector(state => state.sampleRecorder);
  const {status, permission, failure} = recorder;
  const input = useInputStatus();
  const isRecording = status === 'recording' || status === 'stopping';
  const message = !isRecording && getRecorderMessage(recorder, input.state);
  if (message?.action) {
    return (
      <>
        <View style={[styles.display, styles.messageDisplay]}>
          <RecorderMessage {...message} />
        </View>
        <MessageActions
          action={message.action}
          recording={failure?.recording}
        />
      </>
    );
  }

  const hint = getRecorderHint(input);
  const isReady = permission === 'undetermined' || input.state === 'open';
  return (
    <>
      <Typography
        aria-live="polite"
        variant="detail"
        tone={hint.tone}
        style={styles.hint}>
        {hint.text}
      </Typography>
      <View style={styles.body}>
        <View style={styles.monitor}>
          <View style={styles.display}>
            {message ? (
              <RecorderMessage {...message} />
            ) : (
              <MeasuredView accessible role="img" aria-label="Input waveform">
                {size => (
                  <LiveWaveform
                    peaks={input.peaks}
                    rmsLevels={input.rmsLevels}
                    size={size}
                    isRecording={isRecording}
                  />
                )}
              </MeasuredView>
            )}
          </View>
          <InputMeter
            level={input.level}
            note={input.note}
            isClipping={input.isClipping}
          />
        </View>
        <TakeButton
          seconds={input.takeSeconds}
          isRecording={isRecording}
          isDisabled={!isRecording && !isReady}
          onPress={() => dispatch(isRecording ? finishTake() : startTake())}
        />
      </View>
    </>
  );
}

function RecorderSheet() {
  const dispatch = useDispatch();
  const isAppActive = useIsAppActive();
  const isIdle = useSelector(state => state.sampleRecorder.status === 'idle');
  // The user may come back from the system's settings with the permission.
  useEffect(() => {
    if (isAppActive) {
      dispatch(refreshInput());
    }
  }, [dispatch, isAppActive]);
  // However the sheet goes away, the microphone goes off with it.
  useEffect(() => () => dispatch(releaseInput()), [dispatch]);
  return (
    <Sheet
      title="Record a sample"
      isPersistent={!isIdle}
      onClose={() => dispatch(sampleRecorderClosed())}>
      <RecorderContent />
    </Sheet>
  );
}

/** Opened by RecordSampleButton. The input is open for as long as it is. */
export function SampleRecorderSheet() {
  const isOpen = useSelector(state => state.sampleRecorder.isOpen);
  return isOpen && <RecorderSheet />;
}
