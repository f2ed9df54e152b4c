import {SYNC_PATHS} from '../../../constants/parameters';
import {getAtPath} from '../../../utils/objectPath';

const FILTER_PATH = /^filters\.(\d)\./;

/** Returns why the engine ignores routes to `destination`, in the user's words, or null. */
export function findInactiveReason(params, destination) {
  if (destination in SYNC_PATHS && getAtPath(params, SYNC_PATHS[destination])) {
    return 'Sync is on';
  }
  const [, filterIndex] = FILTER_PATH.exec(destination) ?? [];
  return params.filters[filterIndex]?.enabled === false
    ? 'Filter is off'
    : null;
}
