import {useEffect, useMemo} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {useIsAppActive} from '../../../../hooks/useIsAppActive';
import {useLayoutSize} from '../../../../hooks/useLayoutSize';
import {useStableCallback} from '../../../../hooks/useStableCallback';
import {findKeyAt} from './keyboardLayout';
import {SystemGestureExclusion} from '../../../common/SystemGestureExclusion';
import {KeysDrawing} from './KeysDrawing';
import {KeyTargets} from './KeyTargets';
import {useStyles} from './style';

/** One gesture follows every finger, so that a touch can slide between keys. */
function useKeysGesture({tracker, lowestNote, size, isEnabled}) {
  const forEachTouch = (touches, handleTouch) =>
    touches.forEach(({id, x, y}) => {
      const {index, velocity} = findKeyAt(x / size.width, y / size.height);
      handleTouch(id, lowestNote + index, velocity);
    });
  const startTouches = useStableCallback(touches =>
    forEachTouch(touches, tracker.startTouch),
  );
  const moveTouches = useStableCallback(touches =>
    forEachTouch(touches, tracker.moveTouch),
  );
  const isReady = isEnabled && size !== null;

  return useMemo(() => {
    const endTouches = touches =>
      touches.forEach(({id}) => tracker.endTouch(id));
    const cancelTouches = touches =>
      tracker.cancelTouches(touches?.map(({id}) => id));
    return Gesture.Manual()
      .withTestId('keys')
      .enabled(isReady)
      .onTouchesDown(({changedTouches}, manager) => {
        // In this order: a refused activation cancels the touches at once.
        scheduleOnRN(startTouches, changedTouches);
        manager.activate();
      })
      .onTouchesMove(({changedTouches}) =>
        scheduleOnRN(moveTouches, changedTouches),
      )
      .onTouchesUp(({changedTouches, numberOfTouches}, manager) => {
        scheduleOnRN(endTouches, changedTouches);
        if (numberOfTouches === 0) {
          manager.end();
        }
      })
      .onTouchesCancelled(({changedTouches}) =>
        scheduleOnRN(cancelTouches, changedTouches),
      )
      .onFinalize(() => scheduleOnRN(cancelTouches));
  }, [isReady, moveTouches, startTouches, tracker]);
}

export function Keys({lowestNote, tracker, touchedNotes, isEnabled}) {
  const styles = useStyles();
  const [size, onLayout] = useLayoutSize();
  const isAppActive = useIsAppActive();
  const gesture = useKeysGesture({tracker, lowestNote, size, isEnabled});

  // An octave shift, the background or a collapse ends the touched notes.
  useEffect(
    () => () => tracker.cancelTouches(),
    [isAppActive, lowestNote, tracker],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="keys"
        collapsable={false}
        onLayout={onLayout}
        style={[styles.keys, !isEnabled && styles.disabled]}>
        <SystemGestureExclusion />
        {size && (
          <KeysDrawing
            size={size}
            lowestNote={lowestNote}
            touchedNotes={touchedNotes}
          />
        )}
        <KeyTargets
          lowestNote={lowestNote}
          tracker={tracker}
          isEnabled={isEnabled}
        />
      </View>
    </GestureDetector>
  );
}
