import Slider from '@react-native-community/slider';
import {useRef} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../../hooks/useTheme';
import {createId} from '../../../utils/createId';
import {clamp} from '../../../utils/parameterScale';
import {getAdjustableProps} from '../adjustableProps';
import {useStyles} from './style';
import {useScrollGuard} from './useScrollGuard';

const formatPercent = fraction => `${100 * fraction}%`;

/**
 * Fills from `origin` to `value`. Calls `onChange(value, gestureId)` while it
 * moves, and `onComplete(value)` when it stops. A screen reader moves it by
 * `adjustStep`.
 */
export function ValueSlider({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  adjustStep = step,
  origin = min,
  color,
  onChange,
  onComplete,
}) {
  const styles = useStyles();
  const {colors, sizes} = useTheme();
  const gestureId = useRef(null);
  const scrollGuard = useScrollGuard();
  const getFraction = number => (number - min) / (max - min);
  // The native sliders report single-precision values.
  const snapValue = number =>
    clamp(Number((Math.round(number / step) * step).toFixed(4)), min, max);
  const readInput = number =>
    scrollGuard.isScrolling() ? value : snapValue(number);
  const fillStyle = {
    left: formatPercent(getFraction(Math.min(origin, value))),
    right: formatPercent(1 - getFraction(Math.max(origin, value))),
    backgroundColor: color ?? colors.accent,
  };
  const adjustValue = direction => {
    const nextValue = snapValue(value + direction * adjustStep);
    onChange(nextValue);
    onComplete?.(nextValue);
  };

  // The library fills only from one end, so it takes the touches unseen.
  return (
    <View
      style={styles.slider}
      {...scrollGuard.touchHandlers}
      {...getAdjustableProps({label, valueText, onAdjust: adjustValue})}>
      <View style={styles.travel}>
        <View style={styles.track} />
        {origin !== min && (
          <View
            style={[styles.origin, {left: formatPercent(getFraction(origin))}]}
          />
        )}
        <View
          style={[
            styles.fill,
            origin === min && styles.fillFromStart,
            fillStyle,
          ]}
        />
        <View
          style={[styles.thumb, {left: formatPercent(getFraction(value))}]}
        />
      </View>
      <Slider
        aria-hidden
        testID={`${label} input`}
        tapToSeek
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        thumbSize={sizes.sliderThumb}
        thumbTintColor={colors.transparent}
        minimumTrackTintColor={colors.transparent}
        maximumTrackTintColor={colors.transparent}
        style={styles.input}
        onSlidingStart={() => {
          gestureId.current = createId();
          scrollGuard.reset();
        }}
        onValueChange={number => onChange(readInput(number), gestureId.current)}
        onSlidingComplete={number => onComplete?.(readInput(number))}
      />
    </View>
  );
}
