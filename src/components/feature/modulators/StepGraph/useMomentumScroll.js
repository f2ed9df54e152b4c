import {useEffect, useRef, useState} from 'react';
import {clamp} from '../../../../utils/parameterScale';

const DECAY_MS = 500;
const MIN_REMAINING_DISTANCE = 2;

/** A scroll offset that `fling(velocity, maxOffset)` keeps moving; velocity is per second. */
export function useMomentumScroll() {
  const [offset, setOffset] = useState(0);
  const frameId = useRef(null);
  const stopFling = () => cancelAnimationFrame(frameId.current);
  useEffect(() => stopFling, []);

  function scrollTo(nextOffset) {
    stopFling();
    setOffset(nextOffset);
  }

  function fling(velocity, maxOffset) {
    const startTime = Date.now();
    const distance = (velocity * DECAY_MS) / 1000;
    const advanceFrame = () => {
      const remaining =
        distance * Math.exp((startTime - Date.now()) / DECAY_MS);
      const nextOffset = offset + distance - remaining;
      setOffset(clamp(nextOffset, 0, maxOffset));
      const isInside = nextOffset >= 0 && nextOffset <= maxOffset;
      if (isInside && Math.abs(remaining) > MIN_REMAINING_DISTANCE) {
        frameId.current = requestAnimationFrame(advanceFrame);
      }
    };
    stopFling();
    advanceFrame();
  }

  return {offset, scrollTo, fling, stopFling};
}
