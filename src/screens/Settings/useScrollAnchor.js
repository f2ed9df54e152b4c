import {useRef} from 'react';
import {useTheme} from '../../hooks/useTheme';
import {clamp} from '../../utils/parameterScale';

/**
 * Keeps one control under the finger while the page is laid out again. The
 * control's bottom row takes `anchor.ref`; `restoreScroll` runs after each
 * layout, and `cancelRestore` at each touch.
 */
export function useScrollAnchor() {
  const {sizes} = useTheme();
  const viewportRef = useRef(null);
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const ref = useRef(null);
  const touchY = useRef(0);
  const isRequested = useRef(false);

  function scrollToAnchor(viewportY, viewportHeight) {
    ref.current.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const halfRow = sizes.touchTarget / 2;
      const rowY = clamp(
        touchY.current - viewportY,
        height - halfRow,
        viewportHeight - halfRow,
      );
      scrollRef.current.scrollTo({
        y: Math.max(0, y + height - halfRow - rowY),
        animated: false,
      });
    });
  }

  // A request that changed no layout must not scroll at a later, unrelated one.
  function cancelRestore() {
    isRequested.current = false;
  }

  function restoreScroll() {
    if (isRequested.current) {
      isRequested.current = false;
      viewportRef.current.measure((_x, _y, _width, height, _pageX, pageY) =>
        scrollToAnchor(pageY, height),
      );
    }
  }

  const anchor = {
    ref,
    recordTouch({nativeEvent}) {
      touchY.current = nativeEvent.changedTouches[0].pageY;
    },
    requestRestore() {
      isRequested.current = true;
    },
  };
  return {
    viewportRef,
    scrollRef,
    contentRef,
    anchor,
    restoreScroll,
    cancelRestore,
  };
}
