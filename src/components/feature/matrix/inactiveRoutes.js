import {getAtPath} from '../../../utils/objectPath';

const SYNC_PATHS = {
  delayTimeMs: 'delaySync',
  grainRate: 'grainRateSync',
  'lfos.0.rateHz': 'lfos.0.sync',
  'lfos.1.rateHz': 'lfos.1.sync',
  'sh.rateHz': 'sh.sync',
};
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
