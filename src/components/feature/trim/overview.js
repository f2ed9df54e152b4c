import {LIMITS} from '../../../constants/limits';

// An overview is `{sections, failedIndex}`: the results of measureSection by
// section index, with holes where none is measured, and the first that failed.

export const SECTION_SECONDS = LIMITS.maxSampleSeconds;
export const EMPTY_OVERVIEW = {sections: [], failedIndex: Infinity};

const COLUMNS_PER_SECOND = LIMITS.overviewColumnsPerSecond;
const COLUMNS_PER_SECTION = SECTION_SECONDS * COLUMNS_PER_SECOND;
// −60 dBFS.
const SILENCE_PEAK = 0.001;

const getSectionIndex = seconds => Math.floor(seconds / SECTION_SECONDS);

export function addSection(overview, index, section) {
  const sections = overview.sections.slice();
  sections[index] = {...section, peak: Math.max(0, ...section.peaks)};
  return {...overview, sections};
}

/** Drops what follows, since it cannot be reached. */
export const addFailure = (overview, index) => ({
  sections: overview.sections.slice(0, index),
  failedIndex: index,
});

/** Returns the readable length, which is an estimate until its end is measured. */
export function getFileSeconds({sections, failedIndex}) {
  const index = sections.findLastIndex(Boolean);
  const {isLastSection, fileSeconds = 0} = sections[index] ?? {};
  if (isLastSection) {
    return fileSeconds;
  }
  // Some audio follows a section that is not the last.
  const minSeconds = (index + 1) * SECTION_SECONDS + 1;
  return Math.min(
    Math.max(fileSeconds, minSeconds),
    failedIndex * SECTION_SECONDS,
  );
}

const getSectionCount = overview =>
  Math.ceil(getFileSeconds(overview) / SECTION_SECONDS);

/** Returns the measured fraction of the file, from 0 to 1. */
export const getProgress = overview =>
  overview.sections.filter(Boolean).length /
  Math.max(1, getSectionCount(overview));

/** True when a section failed before the end of the file. */
export const hasUnreadableEnd = ({sections, failedIndex}) =>
  failedIndex < Infinity && !sections.at(-1)?.isLastSection;

/** Returns the unmeasured sections among the 60 s from `startSeconds`. */
function listMissingIndices(overview, startSeconds) {
  const first = getSectionIndex(startSeconds);
  const last = Math.ceil(startSeconds / SECTION_SECONDS);
  const sectionCount = getSectionCount(overview);
  return [first, last].filter(
    index => index < sectionCount && !overview.sections[index],
  );
}

export const isMeasuredAt = (overview, startSeconds) =>
  listMissingIndices(overview, startSeconds).length === 0;

/** Returns the section to measure next, or null. The chosen ones come first. */
export function findNextIndex(overview, startSeconds) {
  const firstHole = overview.sections.findIndex(section => !section);
  const index =
    listMissingIndices(overview, startSeconds)[0] ??
    (firstHole === -1 ? overview.sections.length : firstHole);
  return index < getSectionCount(overview) ? index : null;
}

/** Returns the nearest start, on a column, that has 60 s of the file after it. */
export function clampStart(overview, seconds) {
  const maxSeconds = getFileSeconds(overview) - SECTION_SECONDS;
  const column = Math.min(
    Math.round(seconds * COLUMNS_PER_SECOND),
    Math.floor(maxSeconds * COLUMNS_PER_SECOND),
  );
  return Math.max(0, column) / COLUMNS_PER_SECOND;
}

/** Returns the peak and the RMS of the columns from `start` to before `end`. */
function measureColumns({sections}, start, end) {
  let peak = 0;
  let sumOfSquares = 0;
  for (let column = start; column < end; column++) {
    const section = sections[Math.floor(column / COLUMNS_PER_SECTION)];
    const offset = column % COLUMNS_PER_SECTION;
    peak = Math.max(peak, section?.peaks[offset] ?? 0);
    sumOfSquares += (section?.rms[offset] ?? 0) ** 2;
  }
  return {peak, rms: Math.sqrt(sumOfSquares / (end - start))};
}

export function isSilentAt(overview, startSeconds) {
  const start = Math.round(startSeconds * COLUMNS_PER_SECOND);
  const {peak} = measureColumns(overview, start, start + COLUMNS_PER_SECTION);
  const isMeasured =
    overview.sections.length > 0 && isMeasuredAt(overview, startSeconds);
  return isMeasured && peak < SILENCE_PEAK;
}

/**
 * Returns WaveformPlot's `{peaks, rmsLevels}` for a part of the file, relative
 * to the file's peak, in about `width` columns.
 */
export function getLevels(overview, {startSeconds, durationSeconds, width}) {
  const filePeak = overview.sections.reduce(
    (peak, section) => Math.max(peak, section.peak),
    SILENCE_PEAK,
  );
  const columnCount = durationSeconds * COLUMNS_PER_SECOND;
  const step = Math.max(1, Math.round(columnCount / width));
  // Groups of columns are fixed in the file, so that a drag does not reshape them.
  const firstGroup = Math.round((startSeconds * COLUMNS_PER_SECOND) / step);
  const groups = Array.from(
    {length: Math.ceil(columnCount / step)},
    (_, index) => {
      const start = (firstGroup + index) * step;
      return measureColumns(overview, start, start + step);
    },
  );
  return {
    peaks: groups.map(({peak}) => peak / filePeak),
    rmsLevels: groups.map(({rms}) => rms / filePeak),
  };
}
