import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useLayoutSize} from '../../../../hooks/useLayoutSize';
import {useTheme} from '../../../../hooks/useTheme';
import {clamp} from '../../../../utils/parameterScale';
import {getAdjustableProps} from '../../../common/adjustableProps';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

const ACCESSIBILITY_STEP = 0.125;
const RIDGE_COUNT = 9;

function WheelRidges({isHorizontal}) {
  const styles = useStyles();
  return (
    <View style={[styles.ridges, isHorizontal && styles.horizontalRidges]}>
      {Array.from({length: RIDGE_COUNT}, (_, index) => (
        <View key={index} style={styles.ridge} />
      ))}
    </View>
  );
}

/** Returns the deflection from `origin`, for screen readers. */
function usePercent(position, origin) {
  const [percent, setPercent] = useState(0);
  useAnimatedReaction(
    () => Math.round((100 * (position.get() - origin)) / (1 - origin)),
    nextPercent => scheduleOnRN(setPercent, nextPercent),
  );
  return percent;
}

/**
 * Drags the shared `position` (0 to 1), which springs back to `restPosition`
 * if there is one, and reports a drag in the optional shared `isDragging`.
 * `onChange` must keep its identity.
 */
export function Wheel({
  name,
  position,
  restPosition,
  isDragging,
  isHorizontal,
  onChange,
}) {
  const styles = useStyles();
  const {sizes} = useTheme();
  const [size, onLayout] = useLayoutSize();
  const percent = usePercent(position, restPosition ?? 0);
  const label = `${name} wheel`;
  const thumbLength = isHorizontal ? sizes.touchTarget : sizes.wheelThumb;
  const length = size?.[isHorizontal ? 'width' : 'height'] ?? 0;
  const travel = Math.max(1, length - thumbLength - 2 * sizes.border);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(label)
        .minDistance(0)
        .onBegin(() => isDragging?.set(true))
        .onChange(({changeX, changeY}) => {
          const change = isHorizontal ? changeX : -changeY;
          const nextPosition = clamp(position.get() + change / travel, 0, 1);
          position.set(nextPosition);
          scheduleOnRN(onChange, nextPosition);
        })
        .onFinalize(() => {
          isDragging?.set(false);
          const finalPosition = restPosition ?? position.get();
          position.set(finalPosition);
          scheduleOnRN(onChange, finalPosition);
        }),
    [isDragging, isHorizontal, label, onChange, position, restPosition, travel],
  );
  const thumbStyle = useAnimatedStyle(() => {
    const offset = position.get() * travel;
    return {
      transform: [isHorizontal ? {translateX: offset} : {translateY: -offset}],
    };
  });

  const accessibilityProps = getAdjustableProps({
    label,
    valueText: `${percent}%`,
    onAdjust(direction) {
      const next = clamp(position.get() + direction * ACCESSIBILITY_STEP, 0, 1);
      position.set(next);
      onChange(next);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...accessibilityProps}
        collapsable={false}
        style={isHorizontal ? styles.horizontalWheel : styles.verticalWheel}>
        <View style={styles.track} onLayout={onLayout}>
          <WheelRidges isHorizontal={isHorizontal} />
          <Animated.View
            style={[
              styles.thumb,
              isHorizontal ? styles.horizontalThumb : styles.verticalThumb,
              thumbStyle,
            ]}>
            <Typography variant="caption" tone="textActive" numberOfLines={1}>
              {name}
            </Typography>
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}
