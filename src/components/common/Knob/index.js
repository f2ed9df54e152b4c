import {memo, useMemo} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {useServices} from '../../../hooks/useServices';
import {useTheme} from '../../../hooks/useTheme';
import {formatValue} from '../../../utils/formatValue';
import {createKnobScale, stepNumber} from '../../../utils/knobScale';
import {getAdjustableProps} from '../adjustableProps';
import {ControlCaption} from '../ControlCaption';
import {EnumSheet} from '../EnumSheet';
import {ValueSheet} from '../ValueSheet';
import {Dial} from './Dial';
import {useStyles} from './style';
import {useKnobGesture} from './useKnobGesture';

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
 * `onChange(value, gestureId)` with one `gestureId`. The caller keeps
 * `isDragging`, so that it can render less often meanwhile. `longPress` is an
 * optional `{label, onAction}`, and `renderOverlay({position, size})` draws
 * over the dial.
 */
export function Knob({
  definition,
  value,
  onChange,
  isDragging,
  onDraggingChange,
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
  const openSheet = useOpenSheet();
  const {range, toNumber, toValue} = useMemo(
    () => createKnobScale(definition),
    [definition],
  );
  const number = toNumber(value);
  const valueText = formatValue(definition, value);

  const EditorSheet = definition.type === 'enum' ? EnumSheet : ValueSheet;
  const openEditor = () =>
    openSheet(EditorSheet, {definition, title: label, value, onChange});
  const resetValue = () => {
    haptics.tick();
    onChange(defaultValue);
  };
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
  const {gesture, position} = useKnobGesture({
    label,
    range,
    number,
    onChange: (nextNumber, gestureId) =>
      onChange(toValue(nextNumber), gestureId),
    isDragging,
    onDraggingChange,
    onReset: resetValue,
    onLongPress: longPress?.onAction,
  });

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
    </View>
  );
}
