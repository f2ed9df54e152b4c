import {useEffect, useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useStableCallback} from '../../../hooks/useStableCallback';
import {useTheme} from '../../../hooks/useTheme';
import {createId} from '../../../utils/createId';
import {advanceDrag} from '../../../utils/knobScale';
import {normalizeValue} from '../../../utils/parameterScale';

// Below a scroll view's own threshold, so the knob wins the touch.
const DRAG_START_DISTANCE = 4;
const LONG_PRESS_MS = 500;

/**
 * Returns the knob's `gesture` and its shared `position`, which follows the
 * finger on the UI thread during a drag and `number` otherwise.
 */
export function useKnobGesture({
  label,
  range,
  number,
  onChange,
  isDragging,
  onDraggingChange,
  onReset,
  onLongPress,
}) {
  const {knobTravel} = useTheme().sizes;
  const restPosition = normalizeValue(range, number);
  const position = useSharedValue(restPosition);
  const drag = useSharedValue(null);
  const hasLongPress = onLongPress !== undefined;

  const changeNumber = useStableCallback(onChange);
  const setIsDragging = useStableCallback(onDraggingChange);
  const handleReset = useStableCallback(onReset);
  const handleLongPress = useStableCallback(onLongPress);

  useEffect(() => {
    if (!isDragging) {
      position.set(restPosition);
    }
  }, [isDragging, position, restPosition]);

  const gesture = useMemo(() => {
    let gestureId;
    const startDrag = () => {
      gestureId = createId();
      setIsDragging(true);
    };
    const continueDrag = nextNumber => changeNumber(nextNumber, gestureId);
    const endDrag = () => setIsDragging(false);

    const pan = Gesture.Pan()
      .withTestId(`${label} drag`)
      .minDistance(DRAG_START_DISTANCE)
      .onBegin(() => drag.set(null))
      .onStart(() => {
        drag.set({position: position.get(), number: null});
        scheduleOnRN(startDrag);
      })
      .onChange(({changeY, translationX}) => {
        const previous = drag.get();
        const next = advanceDrag(range, previous.position, {
          rise: -changeY / knobTravel,
          sidewaysDistance: Math.abs(translationX) / knobTravel,
        });
        if (next.position === previous.position) {
          return;
        }
        drag.set(next);
        position.set(normalizeValue(range, next.number));
        if (next.number !== previous.number) {
          scheduleOnRN(continueDrag, next.number);
        }
      })
      .onEnd(() => scheduleOnRN(endDrag));
    const doubleTap = Gesture.Tap()
      .withTestId(`${label} double tap`)
      .numberOfTaps(2)
      .runOnJS(true)
      .onStart(handleReset);
    const longPress = Gesture.LongPress()
      .withTestId(`${label} long press`)
      .minDuration(LONG_PRESS_MS)
      .enabled(hasLongPress)
      .onEnd((_, isCompleted) => {
        if (isCompleted && drag.get() === null) {
          scheduleOnRN(handleLongPress);
        }
      });
    // The long press acts on its release, so a finger can rest and then drag.
    // The pan is last, so that its render follows the others' hit tests.
    return Gesture.Race(doubleTap, Gesture.Simultaneous(longPress, pan));
  }, [
    changeNumber,
    drag,
    handleLongPress,
    hasLongPress,
    knobTravel,
    label,
    position,
    range,
    handleReset,
    setIsDragging,
  ]);

  return {gesture, position};
}
