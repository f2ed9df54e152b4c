import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {ROUTE_NAMES} from '../../../navigator/config/routeNames';
import {loadRecordingAsSample} from '../../../stores/thunks/recordings';

/** Returns "Use as sample". It opens the Synth tab, which shows the load's progress. */
export function useLoadRecording() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return recording => {
    navigation.navigate(ROUTE_NAMES.panel);
    dispatch(loadRecordingAsSample(recording));
  };
}
