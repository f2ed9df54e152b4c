import {useSelector} from 'react-redux';
import {selectParam, selectParams} from '../../../stores/selectors';
import {findInactiveReason} from './inactiveRoutes';
import {formatRouteEffect} from './routeAmount';

/** Returns `{effectText, inactiveReason}` of a slot; the reason is null while it works. */
export function useRouteEffect(slot) {
  const inactiveReason = useSelector(state =>
    findInactiveReason(selectParams(state), slot.destination),
  );
  const effectText = useSelector(state =>
    formatRouteEffect(slot, selectParam(state, slot.destination)),
  );
  return {effectText: inactiveReason ? 'Inactive' : effectText, inactiveReason};
}
