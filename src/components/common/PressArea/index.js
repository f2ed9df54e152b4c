import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useStableCallback} from '../../../hooks/useStableCallback';
import {styles} from './style';
import {usePressGuard} from './usePressGuard';

const MAX_PRESS_MS = 10000;

/**
 * A View that dims under a finger and calls `onPress`, whatever other fingers
 * are doing. React Native's Pressable cannot: Android sends it no touch while a
 * key or a knob is held. Gesture Handler's Pressable drops the `aria-*` props.
 * A control whose action reverses, as Stop becomes Record, gives its current
 * `actionName`, so that a double tap acts once.
 */
export function PressArea({
  actionName,
  isDisabled = false,
  onPress,
  onLongPress,
  style,
  ...props
}) {
  const [isPressed, setIsPressed] = useState(false);
  const acceptPress = usePressGuard(actionName);
  const handlePress = useStableCallback(
    event => acceptPress(event) && onPress(),
  );
  const handleLongPress = useStableCallback(() => onLongPress());
  const hasLongPress = onLongPress !== undefined;
  const gesture = useMemo(() => {
    const tap = Gesture.Tap()
      .enabled(!isDisabled)
      .runOnJS(true)
      .maxDuration(MAX_PRESS_MS)
      .onBegin(() => setIsPressed(true))
      .onStart(handlePress)
      .onFinalize(() => setIsPressed(false));
    if (isDisabled || !hasLongPress) {
      return tap;
    }
    const longPress = Gesture.LongPress()
      .runOnJS(true)
      .onStart(handleLongPress);
    return Gesture.Race(tap, longPress);
  }, [handleLongPress, handlePress, hasLongPress, isDisabled]);
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[
          style,
          isPressed && styles.pressed,
          isDisabled && styles.disabled,
        ]}
        {...props}
      />
    </GestureDetector>
  );
}
