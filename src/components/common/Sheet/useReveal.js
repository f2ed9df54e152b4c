import {createContext, useContext, useRef} from 'react';

// Leaves this fraction of the view above the revealed element.
const LEADING_FRACTION = 0.4;

export const RevealedRefContext = createContext(null);

/** Returns a ref for the element that the enclosing Sheet scrolls to when it opens. */
export function useRevealedRef() {
  return useContext(RevealedRefContext);
}

/** The library allows scrolling only once the sheet is open, so call `scrollToRevealed` then. */
export function useReveal(viewHeight) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const revealedRef = useRef(null);
  const scrollToRevealed = () =>
    revealedRef.current?.measureLayout(contentRef.current, (_, y) =>
      scrollRef.current?.scrollTo({
        y: Math.max(0, y - LEADING_FRACTION * viewHeight),
      }),
    );
  return {scrollRef, contentRef, revealedRef, scrollToRevealed};
}
