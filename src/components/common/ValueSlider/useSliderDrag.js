import {useRef} from 'react';
import {createId} from '../../../utils/createId';

// Below the 10 points at which the iOS slider starts to follow a finger.
const DIRECTION_DISTANCE = 8;

/**
 * Groups the native slider's events into drags. The touch sets a drag's bounds,
 * because iOS reports a second start and end in the middle of each drag. A
 * touch that moves vertically is a scroll, and leaves the value as it was.
 */
export function useSliderDrag({value, onChange, onComplete}) {
  const touch = useRef({isDown: false, origin: null, isScroll: false});
  const drag = useRef(null);

  const changeValue = nextValue => {
    drag.current ??= {gestureId: createId(), initialValue: value};
    drag.current.value = nextValue;
    onChange(nextValue, drag.current.gestureId);
  };
  const completeDrag = () => {
    if (drag.current) {
      onComplete?.(drag.current.value);
      drag.current = null;
    }
  };
  const detectScroll = ({pageX, pageY}) => {
    const {origin} = touch.current;
    const distanceX = Math.abs(pageX - origin.pageX);
    const distanceY = Math.abs(pageY - origin.pageY);
    if (Math.max(distanceX, distanceY) > DIRECTION_DISTANCE) {
      const isScroll = distanceY > distanceX;
      touch.current = {isDown: true, origin: null, isScroll};
      if (isScroll && drag.current) {
        changeValue(drag.current.initialValue);
      }
    }
  };
  const endTouch = () => {
    touch.current.isDown = false;
    completeDrag();
  };

  return {
    changeValue,
    completeDrag,
    onValueChange(nextValue) {
      if (!touch.current.isScroll) {
        changeValue(nextValue);
      }
    },
    onSlidingComplete() {
      if (!touch.current.isDown) {
        touch.current.isScroll = false;
        completeDrag();
      }
    },
    touchHandlers: {
      onTouchStart({nativeEvent}) {
        const [{pageX, pageY}] = nativeEvent.changedTouches;
        touch.current = {isDown: true, origin: {pageX, pageY}, isScroll: false};
      },
      onTouchMove({nativeEvent}) {
        if (touch.current.origin) {
          detectScroll(nativeEvent.changedTouches[0]);
        }
      },
      onTouchEnd: endTouch,
      onTouchCancel: endTouch,
    },
  };
}
