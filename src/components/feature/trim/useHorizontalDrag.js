import {useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useStableCallback} from '../../../hooks/useStableCallback';

// In points. Below the sheet's own threshold, so that a sideways drag leaves it still.
const ACTIVATION_OFFSET = 4;

/** Returns a gesture that leaves vertical drags to the sheet. */
export function useHorizontalDrag({onStart, onUpdate, onTap}) {
  const handleStart = useStableCallback(onStart);
  const handleUpdate = useStableCallback(onUpdate);
  const handleTap = useStableCallback(event => onTap?.(event));
  return useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .runOnJS(true)
          .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
          .onStart(handleStart)
          .onUpdate(handleUpdate),
        Gesture.Tap().runOnJS(true).onStart(handleTap),
      ),
    [handleStart, handleUpdate, handleTap],
  );
}
