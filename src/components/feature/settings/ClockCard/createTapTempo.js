import {ENGINE_SETTINGS} from '../../../../constants/parameters';
import {MS_PER_MINUTE} from '../../../../utils/divisions';
import {clamp} from '../../../../utils/parameterScale';

const {min: MIN_TEMPO_BPM, max: MAX_TEMPO_BPM} = ENGINE_SETTINGS.tempoBpm;
const MAX_TAP_COUNT = 8;
// An interval this far from the average is a pause, or another tempo.
const MAX_INTERVAL_RATIO = 1.5;

const getMeanIntervalMs = timesMs =>
  (timesMs.at(-1) - timesMs[0]) / (timesMs.length - 1);

function isSameSeries(timesMs, timeMs) {
  const intervalMs = timeMs - timesMs.at(-1);
  if (timesMs.length === 1) {
    return intervalMs <= MS_PER_MINUTE / MIN_TEMPO_BPM;
  }
  const ratio = intervalMs / getMeanIntervalMs(timesMs);
  return Math.max(ratio, 1 / ratio) <= MAX_INTERVAL_RATIO;
}

/**
 * Returns `addTap(timeMs)`, which returns the tempo of the latest taps in whole
 * beats per minute, or null for the first tap of a series.
 */
export function createTapTempo() {
  let timesMs = [];
  return function addTap(timeMs) {
    if (timesMs.length === 0 || !isSameSeries(timesMs, timeMs)) {
      timesMs = [timeMs];
      return null;
    }
    timesMs = [...timesMs, timeMs].slice(-MAX_TAP_COUNT);
    const tempoBpm = Math.round(MS_PER_MINUTE / getMeanIntervalMs(timesMs));
    return clamp(tempoBpm, MIN_TEMPO_BPM, MAX_TEMPO_BPM);
  };
}
