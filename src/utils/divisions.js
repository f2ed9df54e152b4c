import {DIVISIONS} from '../constants/parameters';

export const MS_PER_MINUTE = 60000;

export function getDivisionBeats(division) {
  return DIVISIONS.find(({value}) => value === division).beats;
}

export function getDivisionMs(division, tempoBpm) {
  return (getDivisionBeats(division) * MS_PER_MINUTE) / tempoBpm;
}

/** Returns the division that is nearest to `durationMs`, by ratio. */
export function findNearestDivision(durationMs, tempoBpm) {
  const getDistance = ({value}) =>
    Math.abs(Math.log(getDivisionMs(value, tempoBpm) / durationMs));
  return DIVISIONS.reduce((nearest, division) =>
    getDistance(division) < getDistance(nearest) ? division : nearest,
  ).value;
}
