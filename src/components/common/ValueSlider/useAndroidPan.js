import {useMemo} from 'react';
import {Platform} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {useStableCallback} from '../../../hooks/useStableCallback';

// Below the SeekBar's own threshold, so that only one of them follows a drag.
const DRAG_START_DISTANCE = 5;
const SCROLL_START_DISTANCE = 8;

/**
 * On Android, Gesture Handler withholds all touches from native views while a
 * key is held, so this gesture drags in the SeekBar's place. It calls
 * `onMove(x)` for each point of a horizontal drag, then `onEnd()`.
 */
export function useAndroidPan({label, onMove, onEnd}) {
  const handleMove = useStableCallback(({x}) => onMove(x));
  const handleEnd = useStableCallback(onEnd);
  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`${label} pan`)
        .enabled(Platform.OS === 'android')
        .runOnJS(true)
        .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
        .failOffsetY([-SCROLL_START_DISTANCE, SCROLL_START_DISTANCE])
        .onUpdate(handleMove)
        .onEnd(handleEnd),
    [handleEnd, handleMove, label],
  );
}
