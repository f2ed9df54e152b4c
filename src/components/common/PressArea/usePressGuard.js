import {createContext, useContext, useLayoutEffect, useRef} from 'react';

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_DISTANCE = 20;

/** A ref that is false while a closed sheet slides away, still taking touches. */
export const IsOpenContext = createContext({current: true});

// One screen has one latest press, whichever view it was in.
let lastPress = null;

function isDoubleTap(first, second) {
  return (
    second.timeMs - first.timeMs < DOUBLE_TAP_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_DISTANCE
  );
}

/**
 * Returns `acceptPress(event)`. It refuses the second tap of a double tap when
 * the first has removed its control, closed its sheet, or changed its
 * `actionName`: something else is then under the finger.
 */
export function usePressGuard(actionName) {
  const isOpen = useContext(IsOpenContext);
  const shownActionName = useRef(null);
  useLayoutEffect(() => {
    shownActionName.current = actionName;
    return () => {
      shownActionName.current = null;
    };
  }, [actionName]);

  return function acceptPress({absoluteX: x, absoluteY: y}) {
    const isControlGone = () =>
      !isOpen.current || shownActionName.current !== actionName;
    const press = {x, y, timeMs: performance.now(), isControlGone};
    const isMisdirected =
      lastPress?.isControlGone() && isDoubleTap(lastPress, press);
    if (isMisdirected || isControlGone()) {
      return false;
    }
    lastPress = press;
    return true;
  };
}
