import Slider from '@react-native-community/slider';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {useTheme} from '../../../hooks/useTheme';
import {clamp} from '../../../utils/parameterScale';
import {getAdjustableProps} from '../adjustableProps';
import {useStyles} from './style';
import {TouchMasks, Track} from './Track';
import {useAndroidPan} from './useAndroidPan';
import {useSliderDrag} from './useSliderDrag';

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
  const drag = useSliderDrag({value, onChange, onComplete});
  const [size, onLayout] = useLayoutSize();
  const getFraction = number => (number - min) / (max - min);
  // The native sliders report single-precision values.
  const snapValue = number =>
    clamp(Number((Math.round(number / step) * step).toFixed(4)), min, max);
  const adjustValue = direction => {
    const nextValue = snapValue(value + direction * adjustStep);
    onChange(nextValue);
    onComplete?.(nextValue);
  };
  const dragTo = x => {
    const {sliderThumb} = sizes;
    const fraction = (x - sliderThumb / 2) / (size.width - sliderThumb);
    drag.changeValue(snapValue(min + fraction * (max - min)));
  };
  const pan = useAndroidPan({label, onMove: dragTo, onEnd: drag.completeDrag});

  // The library fills only from one end, so it takes the touches unseen.
  return (
    <View
      style={styles.slider}
      onLayout={onLayout}
      {...drag.touchHandlers}
      {...getAdjustableProps({label, valueText, onAdjust: adjustValue})}>
      <Track
        position={getFraction(value)}
        origin={getFraction(origin)}
        color={color ?? colors.accent}
      />
      <GestureDetector gesture={pan}>
        <View aria-hidden collapsable={false} style={styles.inputFrame}>
          <Slider
            testID={`${label} input`}
            value={value}
            minimumValue={min}
            maximumValue={max}
            step={step}
            thumbSize={sizes.sliderThumb}
            thumbTintColor={colors.transparent}
            minimumTrackTintColor={colors.transparent}
            maximumTrackTintColor={colors.transparent}
            style={styles.input}
            onValueChange={number => drag.onValueChange(snapValue(number))}
            onSlidingComplete={drag.onSlidingComplete}
          />
        </View>
      </GestureDetector>
      <TouchMasks position={getFraction(value)} />
    </View>
  );
}
