import {toDecibels} from './measurements';
import {createSine} from './signals';
import {computeSpectrum} from './spectrum';

const {abs, max, min} = Math;

const AUDIBLE_BAND_HZ = [20, 20000];
const PASSBAND_EDGE_HZ = 16000;
const REFERENCE_HZ = 1000;
// Covers the main lobe of the analysis window.
const TONE_HALF_WIDTH_HZ = 60;
// One Hann grain at a time, unfiltered, measured around its peak.
const PARAMS = {
  grainRate: 0.5,
  length: 300,
  position: 0.1,
  'filters.0.enabled': false,
  'filters.1.enabled': false,
};
const GRAIN_PEAK_FRAME = 7200;
const ANALYSIS_FRAME_COUNT = 4096;

function renderGrainSpectrum(engine, grainPitch) {
  engine.panic();
  engine.setParam('grainPitch', grainPitch);
  engine.render(0.02);
  engine.noteOn(60, 1, 100);
  const {left} = engine.renderFrames(
    GRAIN_PEAK_FRAME + ANALYSIS_FRAME_COUNT / 2,
  );
  return computeSpectrum(left.subarray(-ANALYSIS_FRAME_COUNT));
}

function findWorstSpur(spectrum, toneHz) {
  const [lowHz, highHz] = AUDIBLE_BAND_HZ;
  const bands = [
    [lowHz, min(highHz, toneHz - TONE_HALF_WIDTH_HZ)],
    [toneHz + TONE_HALF_WIDTH_HZ, highHz],
  ].filter(([minHz, maxHz]) => maxHz - minHz > spectrum.binHz);
  return max(...bands.map(band => spectrum.findPeak(...band).amplitude));
}

/**
 * Plays a sine of each frequency at each transposition on a 48 kHz `engine`.
 * Resolves with the strongest unwanted tone below 20 kHz and the largest gain
 * error up to 16 kHz, both relative to an untransposed 1 kHz sine.
 */
export async function measureTransposition(engine, {frequenciesHz, semitones}) {
  Object.entries(PARAMS).forEach(entry => engine.setParam(...entry));
  const loadSine = frequencyHz =>
    engine.loadSignal(createSine(frequencyHz, {seconds: 1.5}));
  await loadSine(REFERENCE_HZ);
  const reference = renderGrainSpectrum(engine, 0).findPeak().amplitude;
  const toRelativeDb = amplitude => toDecibels(amplitude / reference);

  let worstSpurDb = -Infinity;
  let passbandDeviationDb = 0;
  for (const sourceHz of frequenciesHz) {
    await loadSine(sourceHz);
    for (const grainPitch of semitones) {
      const toneHz = sourceHz * 2 ** (grainPitch / 12);
      const spectrum = renderGrainSpectrum(engine, grainPitch);
      worstSpurDb = max(
        worstSpurDb,
        toRelativeDb(findWorstSpur(spectrum, toneHz)),
      );
      if (max(sourceHz, toneHz) <= PASSBAND_EDGE_HZ) {
        const gainDb = toRelativeDb(spectrum.findPeak().amplitude);
        passbandDeviationDb = max(passbandDeviationDb, abs(gainDb));
      }
    }
  }
  return {worstSpurDb, passbandDeviationDb};
}
