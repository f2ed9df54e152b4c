import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {findParameter} from '../constants/parameters';
import {selectParam} from '../stores/selectors';
import {paramChanged} from '../stores/slices/patch';

/** Calls of `setValue` that share a `gestureId` form one undo step. */
export function useParameter(path) {
  const dispatch = useDispatch();
  const value = useSelector(state => selectParam(state, path));
  const setValue = useCallback(
    (nextValue, gestureId) =>
      dispatch(paramChanged({path, value: nextValue, gestureId})),
    [dispatch, path],
  );
  return {definition: findParameter(path), value, setValue};
}
