import {useEffect, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectParams} from '../stores/selectors';
import {useServices} from './useServices';

const POINT_COUNT = 192;

/** Returns one cycle of an LFO (-1 to 1) as the engine computes it, or null. */
export function useLfoShape(index) {
  const {audioEngine} = useServices();
  const {phase, shape, skew, warp} = useSelector(
    state => selectParams(state).lfos[index],
  );
  const [values, setValues] = useState(null);
  const requestIds = useRef({sent: 0, shown: 0});

  useEffect(() => {
    const ids = requestIds.current;
    ids.sent += 1;
    const requestId = ids.sent;
    audioEngine
      .getLfoShape({phase, shape, skew, warp}, POINT_COUNT)
      .then(result => {
        // During a drag each reply is already outdated, but still worth drawing.
        if (requestId > ids.shown) {
          ids.shown = requestId;
          setValues(result);
        }
      });
  }, [audioEngine, phase, shape, skew, warp]);

  return values;
}
