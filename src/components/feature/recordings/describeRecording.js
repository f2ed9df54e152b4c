import {formatDateTime, formatDuration} from '../../../utils/formatTime';

const MEGABYTE = 1000 * 1000;

export function describeRecording({durationSeconds, size, modifiedAt}) {
  const megabytes = `${(size / MEGABYTE).toFixed(1)} MB`;
  return [
    formatDuration(durationSeconds),
    megabytes,
    formatDateTime(modifiedAt),
  ].join(' · ');
}
