import {useIsFocused} from '@react-navigation/native';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useEngineStatus} from '../../../../hooks/useEngineStatus';
import {useStyles} from './style';

function MovingPlayhead({getPoint}) {
  const styles = useStyles();
  const status = useEngineStatus();
  const lineStyle = useAnimatedStyle(() => {
    const point = getPoint(status.get());
    return {opacity: point ? 1 : 0, transform: [{translateX: point?.x ?? 0}]};
  });
  const dotStyle = useAnimatedStyle(() => ({
    transform: [{translateY: getPoint(status.get())?.y ?? 0}],
  }));
  return (
    <Animated.View aria-hidden style={[styles.playhead, lineStyle]}>
      <View style={styles.line} />
      <Animated.View style={[styles.dot, dotStyle]} />
    </Animated.View>
  );
}

/**
 * A line and dot at `getPoint(status)`, a worklet that returns `{x, y}` or
 * null. It moves by transforms alone, so the graph behind it is not redrawn.
 */
export function Playhead({getPoint}) {
  return useIsFocused() && <MovingPlayhead getPoint={getPoint} />;
}
