import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useRegion} from '../../../../hooks/useRegion';
import {useServices} from '../../../../hooks/useServices';
import {selectSampleDescription} from '../../../../stores/selectors';

const MAX_COLUMN_COUNT = 1024;

/** Returns the region's levels for WaveformPlot, a column a point, or null while there are none. */
export function useRegionLevels(width) {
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
          columnCount: Math.min(MAX_COLUMN_COUNT, Math.ceil(width)),
        })
        .then(
          result =>
            isCurrent &&
            setLevels({...result, durationSeconds: length * durationSeconds}),
        );
    }
    return () => {
      isCurrent = false;
    };
  }, [analysis, audioEngine, length, start, width]);

  return analysis ? levels : null;
}
