import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectPeaks} from '../../../../stores/selectors';

export function useWaveformLevels() {
  const peaks = useSelector(selectPeaks);
  return useMemo(
    () => peaks && {peaks: peaks.map(p => p / Math.max(...peaks))},
    [peaks],
  );
}
