import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useRegion} from '../../../../hooks/useRegion';
import {useServices} from '../../../../hooks/useServices';
import {selectSampleDescription} from '../../../../stores/selectors';
import {clamp} from '../../../../utils/parameterScale';

// A shorter column would fall between a low note's cycles, and draw a comb.
const MIN_COLUMN_SECONDS = 0.016;
const COLUMN_COUNT_RANGE = {min: 16, max: 1024};

/** Returns the region's `{peaks, rmsLevels}`, or null while there are none. */
export function useRegionLevels() {
  const {audioEngine} = useServices();
  const {start, length} = useRegion();
  const analysis = useSelector(
    state => selectSampleDescription(state)?.analysis,
  );
  const [levels, setLevels] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    if (analysis) {
      const {durationSeconds} = analysis;
      audioEngine
        .getWaveform({
          startSeconds: start * durationSeconds,
          endSeconds: Math.min(1, start + length) * durationSeconds,
          columnCount: clamp(
            Math.floor((length * durationSeconds) / MIN_COLUMN_SECONDS),
            COLUMN_COUNT_RANGE.min,
            COLUMN_COUNT_RANGE.max,
          ),
        })
        .then(result => isCurrent && setLevels(result));
    }
    return () => {
      isCurrent = false;
    };
  }, [analysis, audioEngine, length, start]);

  return analysis ? levels : null;
}
