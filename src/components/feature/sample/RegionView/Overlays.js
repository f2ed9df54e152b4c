import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useEngineStatus} from '../../../../hooks/useEngineStatus';
import {useTheme} from '../../../../hooks/useTheme';
import {clamp} from '../../../../utils/parameterScale';
import {convertSecondsToX} from '../viewport';
import {useStyles} from './style';

/** Returns a style that follows `source[field]`, a shared time, to just outside the view. */
function useTimeStyle(source, field, {viewport, width}) {
  const margin = useTheme().sizes.touchTarget;
  return useAnimatedStyle(() => {
    const x = convertSecondsToX(source.get()[field], viewport.get(), width);
    return {transform: [{translateX: clamp(x, -margin, width + margin)}]};
  });
}

/** Dims the sample beyond one `edge` of the region. */
export function Shade({edge, region, ...view}) {
  const styles = useStyles();
  const width = view.width + 2 * useTheme().sizes.touchTarget;
  const left = edge === 'start' ? -width : 0;
  const timeStyle = useTimeStyle(region, edge, view);
  return <Animated.View style={[styles.shade, {left, width}, timeStyle]} />;
}

export function Handle({edge, region, ...view}) {
  const styles = useStyles();
  const timeStyle = useTimeStyle(region, edge, view);
  return (
    <Animated.View testID={`${edge} handle`} style={[styles.handle, timeStyle]}>
      <View style={styles.handleLine} />
      <View style={styles.grip}>
        <View style={styles.gripLine} />
        <View style={styles.gripLine} />
      </View>
    </Animated.View>
  );
}

export function Playhead(view) {
  const styles = useStyles();
  const timeStyle = useTimeStyle(useEngineStatus(), 'auditionSeconds', view);
  return (
    <Animated.View testID="playhead" style={[styles.playhead, timeStyle]} />
  );
}

/** Shows which part of the sample is visible. */
export function ScrollThumb({viewport, width, durationSeconds}) {
  const styles = useStyles();
  const minWidth = useTheme().sizes.regionGripWidth;
  const thumbStyle = useAnimatedStyle(() => {
    const {start, length} = viewport.get();
    const hiddenSeconds = durationSeconds - length;
    const thumbWidth = Math.max(minWidth, (width * length) / durationSeconds);
    const progress = hiddenSeconds > 0 ? start / hiddenSeconds : 0;
    return {
      opacity: hiddenSeconds > 0 ? 1 : 0,
      transform: [
        {translateX: progress * (width - thumbWidth)},
        {scaleX: thumbWidth / width},
      ],
    };
  });
  return <Animated.View style={[styles.scrollThumb, thumbStyle]} />;
}
