import {formatDateTime, formatDuration} from '../../../utils/formatTime';

const MEGABYTE = 1000 * 1000;

export function formatRecordingDetail({durationSeconds, size, modifiedAt}) {
  const megabytes = `${Math.max(0.1, size / MEGABYTE).toFixed(1)} MB`;
  return [
    formatDuration(Math.max(1, Math.round(durationSeconds))),
    megabytes,
    formatDateTime(modifiedAt),
  ].join(' · ');
}
