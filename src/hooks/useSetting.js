import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {settingsChanged} from '../stores/slices/settings';

/** Returns `[value, setValue]` for one instance setting. */
export function useSetting(name) {
  const dispatch = useDispatch();
  const value = useSelector(state => state.settings[name]);
  const setValue = useCallback(
    nextValue => dispatch(settingsChanged({[name]: nextValue})),
    [dispatch, name],
  );
  return [value, setValue];
}
