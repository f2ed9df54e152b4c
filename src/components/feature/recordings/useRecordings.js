import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useIsAppActive} from '../../../hooks/useIsAppActive';
import {refreshRecordings} from '../../../stores/thunks/recordings';

/** Returns the recordings, newest first. A plug-in lists those of the app. */
export function useRecordings() {
  const dispatch = useDispatch();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (isAppActive) {
      dispatch(refreshRecordings());
    }
  }, [dispatch, isAppActive]);
  return useSelector(state => state.recordings.items);
}
