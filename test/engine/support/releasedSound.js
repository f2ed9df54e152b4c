import {
  computeSpectrum,
  measureRms,
  measureRmsEnvelope,
  toDecibels,
} from '../harness';

const BAND_EDGES_HZ = [100, 200, 400, 800, 1600, 3200, 6400];
const WINDOW_SECONDS = 0.5;
const EVENTS = [
  {seconds: 0, midi: [0xb0, 21, 40]},
  {seconds: 0, midi: [0xb1, 74, 100]},
  {seconds: 0, midi: [0x91, 57, 100]},
  {seconds: 1, midi: [0xb1, 74, 30]},
  {seconds: 1.5, midi: [0xb0, 119, 127]},
  {seconds: 2.5, midi: [0x81, 57, 0]},
];

/** Plays a note with controllers; returns levels in dB by channel, octave and time. */
export function measureReleasedSound(engine) {
  const {left, right} = engine.render(3, {events: EVENTS});
  const {measureBandRms} = computeSpectrum(left);
  const bandLevels = BAND_EDGES_HZ.slice(1).map((maxHz, index) =>
    measureBandRms(BAND_EDGES_HZ[index], maxHz),
  );
  return [
    ...[left, right].map(measureRms),
    ...bandLevels,
    ...measureRmsEnvelope(left, WINDOW_SECONDS),
  ].map(toDecibels);
}
