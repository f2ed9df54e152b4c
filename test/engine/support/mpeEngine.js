import {
  BEND_CENTER,
  CONTROLLERS,
  createControlChange,
  createPitchBend,
  noteOn,
} from './midi';
import {
  createToneEngine,
  findLevel,
  findPitch,
  playSpectrum,
} from './toneEngine';

/** A quarter of the range: 12 semitones on a member, 0.5 on a manager. */
export const QUARTER_BEND = BEND_CENTER + 2048;
export const MEMBER_SHIFT = 12;
export const MANAGER_SHIFT = 0.5;
export const PRESET_SHIFT = 2;

/** Pressure and timbre each add up to 0.25 to a level of 0.5. */
export function createMpeEngine(settings) {
  return createToneEngine({
    params: {volume: 0.5, pitchBendRange: 8},
    slots: [
      ['pressure', 'volume', 25],
      ['timbre', 'volume', 25],
    ],
    settings: {mpe: true, ...settings},
  });
}

export const createTimbre = (channel, value) =>
  createControlChange(channel, CONTROLLERS.timbre, value);

export function playLevels(...messages) {
  const notes = [noteOn(2, 72), noteOn(3, 79)];
  const spectrum = playSpectrum(createMpeEngine(), ...notes, ...messages);
  return [72, 79].map(note => Number(findLevel(spectrum, note).toFixed(2)));
}

/** Returns how far a quarter bend on `channel` shifts a note played there. */
export function measureShift(channel, setup = [], settings = {}) {
  const messages = [
    setup,
    createPitchBend(channel, QUARTER_BEND),
    noteOn(channel, 72),
  ];
  const pitch = findPitch(playSpectrum(createMpeEngine(settings), ...messages));
  return Number((pitch - 72).toFixed(2));
}
