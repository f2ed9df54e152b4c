import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useEngineStatus} from '../../../../hooks/useEngineStatus';
import {useListen} from '../../../../hooks/useListen';
import {clamp} from '../../../../utils/parameterScale';
import {ListItem} from '../../../common/ListItem';
import {formatRecordingDetail} from '../formatRecordingDetail';
import {ListenButton} from '../ListenButton';
import {useStyles} from './style';

function ProgressLine({durationSeconds}) {
  const styles = useStyles();
  const status = useEngineStatus();
  const lineStyle = useAnimatedStyle(() => ({
    transform: [
      {scaleX: clamp(status.get().auditionSeconds / durationSeconds, 0, 1)},
    ],
  }));
  return <Animated.View style={[styles.progress, lineStyle]} />;
}

/** A sound with the Listen button and the progress of `playback`, from useListen. */
export function PlayableRow({
  title,
  detail,
  durationSeconds,
  playback,
  style,
  children,
}) {
  return (
    <View style={style}>
      <ListItem
        leading={<ListenButton playback={playback} name={title} />}
        title={title}
        detail={detail}>
        {children}
      </ListItem>
      {playback.isPlaying && <ProgressLine durationSeconds={durationSeconds} />}
    </View>
  );
}

/**
 * A recording with its Listen button. `children` follow its text.
 * It stops playing when `isVisible` turns false.
 */
export function RecordingRow({recording, isVisible, ...props}) {
  const {path, title, durationSeconds} = recording;
  return (
    <PlayableRow
      title={title}
      detail={formatRecordingDetail(recording)}
      durationSeconds={durationSeconds}
      playback={useListen({path, isEnabled: isVisible})}
      {...props}
    />
  );
}
