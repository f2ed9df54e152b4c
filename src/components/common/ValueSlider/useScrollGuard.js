import {useRef} from 'react';

const DIRECTION_DISTANCE = 8;

/** Tells a touch that scrolls the page from one that drags the slider. */
export function useScrollGuard() {
  const touch = useRef({origin: null, isScroll: false});
  return {
    isScrolling: () => touch.current.isScroll,
    reset() {
      touch.current.isScroll = false;
    },
    touchHandlers: {
      onTouchStart({nativeEvent}) {
        const [{pageX, pageY}] = nativeEvent.changedTouches;
        touch.current = {origin: {pageX, pageY}, isScroll: false};
      },
      onTouchMove({nativeEvent}) {
        const {origin} = touch.current;
        if (origin === null) {
          return;
        }
        const [{pageX, pageY}] = nativeEvent.changedTouches;
        const distanceX = Math.abs(pageX - origin.pageX);
        const distanceY = Math.abs(pageY - origin.pageY);
        if (Math.max(distanceX, distanceY) > DIRECTION_DISTANCE) {
          touch.current = {origin: null, isScroll: distanceY > distanceX};
        }
      },
    },
  };
}
