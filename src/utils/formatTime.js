const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const padNumber = number => `${number}`.padStart(2, '0');

/** Returns `m:ss`. */
export function formatDuration(seconds) {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${padNumber(wholeSeconds % 60)}`;
}

/** Returns local time as `9 Mar, 18:04`. */
export function formatDateTime(timeMs) {
  const date = new Date(timeMs);
  const time = `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
  return `${date.getDate()} ${MONTHS[date.getMonth()]}, ${time}`;
}
