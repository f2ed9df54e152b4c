import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {ROUTE_NAMES} from '../navigator/config/routeNames';
import {createId} from '../utils/createId';
import {useServices} from './useServices';

/** Returns a function that opens the Matrix at a destination's rows. */
export function useMatrixJump() {
  const navigation = useNavigation();
  const {haptics} = useServices();
  return useCallback(
    destination => {
      haptics.tick();
      // `requestId` makes a second jump to one destination scroll again.
      navigation.navigate(ROUTE_NAMES.matrix, {
        destination,
        requestId: createId(),
      });
    },
    [haptics, navigation],
  );
}
