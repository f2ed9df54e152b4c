import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {findParameter} from '../constants/parameters';
import {selectParam} from '../stores/selectors';
import {paramChanged} from '../stores/slices/patch';
import {useThrottledSelector} from './useThrottledSelector';

/**
 * Calls of `setValue` that share a `gestureId` form one undo step. With
 * `refreshIntervalMs`, `value` changes no more often than that.
 */
export function useParameter(path, {refreshIntervalMs} = {}) {
  const dispatch = useDispatch();
  const value = useThrottledSelector(
    state => selectParam(state, path),
    refreshIntervalMs,
  );
  const setValue = useCallback(
    (nextValue, gestureId) =>
      dispatch(paramChanged({path, value: nextValue, gestureId})),
    [dispatch, path],
  );
  return {definition: findParameter(path), value, setValue};
}
