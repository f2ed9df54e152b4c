import {useMemo} from 'react';
import {createScale} from '../utils/musicalScale';
import {useSetting} from './useSetting';

/** Returns the instance's chosen key and scale; see createScale. */
export function useScale() {
  const [scaleName] = useSetting('scaleName');
  const [tonicPitchClass] = useSetting('tonicPitchClass');
  return useMemo(
    () => createScale(scaleName, tonicPitchClass),
    [scaleName, tonicPitchClass],
  );
}
