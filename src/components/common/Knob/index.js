import {memo, useCallback, useMemo, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useServices} from '../../../hooks/useServices';
import {useTheme} from '../../../hooks/useTheme';
import {useThrottledValue} from '../../../hooks/useThrottledValue';
import {formatValue} from '../../../utils/formatValue';
import {createKnobScale, stepNumber} from '../../../utils/knobScale';
import {getAdjustableProps} from '../adjustableProps';
import {ControlCaption} from '../ControlCaption';
import {EnumSheet} from '../EnumSheet';
import {ValueSheet} from '../ValueSheet';
import {Dial} from './Dial';
import {useStyles} from './style';
import {useKnobGesture} from './useKnobGesture';

// Digits that change on every frame are unreadable, and each costs a layout.
const CAPTION_INTERVAL_MS = 80;

// Memoized, so that a new value renders only the caption.
const TouchableDial = memo(function DialWithGesture({
  gesture,
  renderOverlay,
  ...dialProps
}) {
  const styles = useStyles();
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.touchArea}>
        <View>
          <Dial {...dialProps} />
          {renderOverlay?.(dialProps)}
        </View>
      </View>
    </GestureDetector>
  );
});

/**
 * Edits a numeric or enum `definition`. One drag calls
 * `onChange(value, gestureId)` with one `gestureId`. `longPress` is an optional
 * `{label, onAction}`, and `renderOverlay({position, size})` draws over the dial.
 */
export function Knob({
  definition,
  value,
  onChange,
  label = definition.label,
  name = definition.shortLabel,
  defaultValue = definition.default,
  size,
  color,
  isDense = false,
  longPress,
  renderOverlay,
  style,
}) {
  const styles = useStyles();
  const {sizes} = useTheme();
  const {haptics} = useServices();
  const [isEditing, setIsEditing] = useState(false);
  const {range, toNumber, toValue} = useMemo(
    () => createKnobScale(definition),
    [definition],
  );
  const number = toNumber(value);

  const openEditor = useCallback(() => setIsEditing(true), []);
  const resetValue = () => {
    haptics.tick();
    onChange(defaultValue);
  };
  const {gesture, position, isDragging} = useKnobGesture({
    label,
    range,
    number,
    onChange: (nextNumber, gestureId) =>
      onChange(toValue(nextNumber), gestureId),
    onReset: resetValue,
    onLongPress: longPress?.onAction,
  });
  const shownValue = useThrottledValue(value, {
    intervalMs: CAPTION_INTERVAL_MS,
    isThrottled: isDragging,
  });
  const valueText = formatValue(definition, shownValue);
  const accessibilityProps = getAdjustableProps({
    label,
    valueText,
    onAdjust: direction =>
      onChange(toValue(stepNumber(range, number, direction))),
    otherActions: [
      {name: 'activate', label: 'Enter a value', onAction: openEditor},
      {name: 'reset', label: 'Reset', onAction: resetValue},
      ...(longPress ? [{name: 'longpress', ...longPress}] : []),
    ],
  });
  const EditorSheet = definition.type === 'enum' ? EnumSheet : ValueSheet;

  return (
    <View
      {...accessibilityProps}
      onAccessibilityTap={openEditor}
      style={[styles.knob, style]}>
      <TouchableDial
        gesture={gesture}
        size={size ?? sizes.knob}
        position={position}
        origin={range.min < 0 ? 0.5 : 0}
        color={color}
        isActive={isDragging}
        renderOverlay={renderOverlay}
      />
      <ControlCaption
        name={name}
        valueText={valueText}
        isActive={isDragging}
        isDense={isDense}
        onPress={openEditor}
      />
      {isEditing && (
        <EditorSheet
          definition={definition}
          title={label}
          value={value}
          onChange={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}
