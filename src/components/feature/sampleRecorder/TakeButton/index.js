import {View} from 'react-native';
import {LIMITS} from '../../../../constants/limits';
import {formatDuration} from '../../../../utils/formatTime';
import {Touchable} from '../../../common/Touchable';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

const COUNTDOWN_SECONDS = 10;

function formatTakeTime(seconds) {
  return `${formatDuration(seconds)}.${Math.floor(seconds * 10) % 10}`;
}

function formatLimit(seconds) {
  const remainingSeconds = Math.ceil(LIMITS.maxSampleSeconds - seconds);
  return remainingSeconds <= COUNTDOWN_SECONDS
    ? `${remainingSeconds} s left`
    : `up to ${LIMITS.maxSampleSeconds} s`;
}

/** The take's time over the button that starts and stops it. */
export function TakeButton({seconds, isRecording, isDisabled, onPress}) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <Typography
        role="timer"
        variant="timer"
        tone={isRecording ? 'text' : 'textSecondary'}>
        {formatTakeTime(seconds)}
      </Typography>
      <Typography variant="label" tone="textSecondary">
        {formatLimit(seconds)}
      </Typography>
      <Touchable
        label={isRecording ? 'Stop' : 'Start'}
        actionName={isRecording ? 'stop' : 'start'}
        isDisabled={isDisabled}
        onPress={onPress}
        style={styles.ring}>
        <View style={isRecording ? styles.stopMark : styles.startMark} />
      </Touchable>
      <Typography variant="label" tone="textSecondary">
        {isRecording ? 'Tap to stop and play it' : 'Tap to start'}
      </Typography>
    </View>
  );
}
