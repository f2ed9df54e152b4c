import {formatDuration} from '../../../utils/formatTime';
import {SECTION_SECONDS} from './overview';

/** Returns `1:30 to 2:30`. */
export const formatSection = startSeconds =>
  `${formatDuration(startSeconds)} to ${formatDuration(startSeconds + SECTION_SECONDS)}`;
