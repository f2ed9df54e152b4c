import {useEffect, useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {useIsAppActive} from './useIsAppActive';

/**
 * Returns one gesture that follows every finger on its view. `tracker` has
 * `pressPointer`, `movePointer`, `liftPointer` and `cancelPointer`, which take
 * `{id, x, y}`, and `cancelAllPointers`, which also runs when the app leaves
 * the foreground, `isEnabled` changes or the view unmounts.
 */
export function useMultiTouchGesture({testId, tracker, isEnabled}) {
  const isAppActive = useIsAppActive();
  useEffect(() => tracker.cancelAllPointers, [isAppActive, isEnabled, tracker]);

  return useMemo(() => {
    const notifyTracker = (methodName, pointers) =>
      pointers.forEach(pointer => tracker[methodName](pointer));
    const cancelAllPointers = () => tracker.cancelAllPointers();
    return Gesture.Manual()
      .withTestId(testId)
      .enabled(isEnabled)
      .onTouchesDown(({changedTouches}, manager) => {
        // In this order: a refused activation cancels the touches at once.
        scheduleOnRN(notifyTracker, 'pressPointer', changedTouches);
        manager.activate();
      })
      .onTouchesMove(({changedTouches}) =>
        scheduleOnRN(notifyTracker, 'movePointer', changedTouches),
      )
      .onTouchesUp(({changedTouches, numberOfTouches}, manager) => {
        scheduleOnRN(notifyTracker, 'liftPointer', changedTouches);
        if (numberOfTouches === 0) {
          manager.end();
        }
      })
      .onTouchesCancelled(({changedTouches}) =>
        scheduleOnRN(notifyTracker, 'cancelPointer', changedTouches),
      )
      .onFinalize(() => scheduleOnRN(cancelAllPointers));
  }, [isEnabled, testId, tracker]);
}
