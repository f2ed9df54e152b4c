import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useStableCallback} from '../../../hooks/useStableCallback';

const ACTIONS = [{name: 'activate'}];
const MAX_PRESS_MS = 10000;

/**
 * Takes Pressable's props. Gesture Handler's own Pressable is not used because
 * its native button drops the `aria-*` props.
 */
export function MultiTouchPressable({disabled, onPress, style, ...props}) {
  const [isPressed, setIsPressed] = useState(false);
  const handlePress = useStableCallback(() => !disabled && onPress());
  const gesture = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .maxDuration(MAX_PRESS_MS)
        .shouldCancelWhenOutside(true)
        .onBegin(() => setIsPressed(true))
        .onStart(handlePress)
        .onFinalize(() => setIsPressed(false)),
    [handlePress],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        tabIndex={0}
        aria-disabled={disabled}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={handlePress}
        style={style({pressed: isPressed})}
        {...props}
      />
    </GestureDetector>
  );
}
