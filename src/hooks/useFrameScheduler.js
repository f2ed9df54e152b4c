import {useCallback, useEffect, useRef} from 'react';
import {useStableCallback} from './useStableCallback';

/** Returns a function that has `callback` run once in the next frame, however often it is called. */
export function useFrameScheduler(callback) {
  const frameId = useRef(null);
  const runFrame = useStableCallback(() => {
    frameId.current = null;
    callback();
  });
  useEffect(
    () => () => {
      cancelAnimationFrame(frameId.current);
      frameId.current = null;
    },
    [],
  );
  return useCallback(() => {
    frameId.current ??= requestAnimationFrame(runFrame);
  }, [runFrame]);
}
