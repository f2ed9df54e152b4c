import {useDispatch, useSelector} from 'react-redux';
import {selectIsMatrixFull} from '../stores/selectors';
import {modSlotAdded} from '../stores/slices/patch';
import {createRoutedSlot} from '../utils/modSlots';

/** `addRoute(destination)` adds a matrix slot that `source` feeds. */
export function useAddRoute(source) {
  const dispatch = useDispatch();
  return {
    isFull: useSelector(selectIsMatrixFull),
    addRoute: destination =>
      dispatch(modSlotAdded({slot: createRoutedSlot(source, destination)})),
  };
}
