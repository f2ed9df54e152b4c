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

/**
 * A recording with its Listen button. `children` follow its text.
 * It stops playing when `isVisible` turns false.
 */
export function RecordingRow({recording, isVisible, style, children}) {
  const {path, title, durationSeconds} = recording;
  const playback = useListen({path, isEnabled: isVisible});
  return (
    <View style={style}>
      <ListItem
        leading={<ListenButton playback={playback} name={title} />}
        title={title}
        detail={formatRecordingDetail(recording)}>
        {children}
      </ListItem>
      {playback.isPlaying && <ProgressLine durationSeconds={durationSeconds} />}
    </View>
  );
}
