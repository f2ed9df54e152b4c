import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useServices} from '../../../hooks/useServices';
import {useTheme} from '../../../hooks/useTheme';
import {formatValue} from '../../../utils/formatValue';
import {createKnobScale, stepNumber} from '../../../utils/knobScale';
import {ControlCaption} from '../ControlCaption';
import {EnumSheet} from '../EnumSheet';
import {ValueSheet} from '../ValueSheet';
import {Dial} from './Dial';
import {useStyles} from './style';
import {useKnobGesture} from './useKnobGesture';

const ACTIONS = [
  {name: 'increment'},
  {name: 'decrement'},
  {name: 'activate', label: 'Enter a value'},
  {name: 'reset', label: 'Reset'},
];

/**
 * Edits a numeric or enum `definition`. One drag calls
 * `onChange(value, gestureId)` with one `gestureId`. `longPress` is an optional
 * `{label, onPress}`, and `renderOverlay({position, size})` draws over the dial.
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
  const valueText = formatValue(definition, value);
  const dialSize = size ?? sizes.knob;

  const step = direction =>
    onChange(toValue(stepNumber(range, number, direction)));
  const actionHandlers = {
    increment: () => step(1),
    decrement: () => step(-1),
    activate: () => setIsEditing(true),
    reset: () => {
      haptics.tick();
      onChange(defaultValue);
    },
    longpress:
      longPress &&
      (() => {
        haptics.tick();
        longPress.onPress();
      }),
  };
  const {gesture, position, isDragging} = useKnobGesture({
    label,
    range,
    number,
    onChange: (nextNumber, gestureId) =>
      onChange(toValue(nextNumber), gestureId),
    onReset: actionHandlers.reset,
    onLongPress: actionHandlers.longpress,
  });
  const EditorSheet = definition.type === 'enum' ? EnumSheet : ValueSheet;

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={
        longPress
          ? [...ACTIONS, {name: 'longpress', label: longPress.label}]
          : ACTIONS
      }
      onAccessibilityAction={({nativeEvent}) =>
        actionHandlers[nativeEvent.actionName]()
      }
      style={[styles.knob, style]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.touchArea}>
          <View>
            <Dial
              size={dialSize}
              position={position}
              origin={range.min < 0 ? 0.5 : 0}
              color={color}
              isActive={isDragging}
            />
            {renderOverlay?.({position, size: dialSize})}
          </View>
        </View>
      </GestureDetector>
      <ControlCaption
        name={name}
        valueText={valueText}
        isActive={isDragging}
        isDense={isDense}
        onPress={actionHandlers.activate}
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
