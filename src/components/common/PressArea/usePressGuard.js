import {createContext, useContext, useId} from 'react';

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
 * the first has closed the control's sheet, put another control under the
 * finger, or changed the control's `label`, as Stop becomes Record.
 */
export function usePressGuard(label) {
  const target = `${useId()} ${label}`;
  const isOpen = useContext(IsOpenContext);
  return function acceptPress({absoluteX: x, absoluteY: y}) {
    const press = {target, x, y, timeMs: performance.now()};
    const isMisdirected =
      lastPress !== null &&
      lastPress.target !== target &&
      isDoubleTap(lastPress, press);
    if (isMisdirected || !isOpen.current) {
      return false;
    }
    lastPress = press;
    return true;
  };
}
