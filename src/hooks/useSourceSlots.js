import {shallowEqual, useSelector} from 'react-redux';
import {selectModSlots} from '../stores/selectors';

/** Returns the matrix slots that `source` feeds. */
export function useSourceSlots(source) {
  return useSelector(
    state => selectModSlots(state).filter(slot => slot.source === source),
    shallowEqual,
  );
}
