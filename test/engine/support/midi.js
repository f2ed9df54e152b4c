// MIDI 1.0 messages as byte arrays. Channels are 1 to 16.
const getStatusByte = (type, channel) => type + channel - 1;

export const CONTROLLERS = {
  modWheel: 1,
  dataEntry: 6,
  volume: 7,
  expression: 11,
  dataEntryFine: 38,
  sustain: 64,
  sostenuto: 66,
  timbre: 74,
  nrpnLsb: 98,
  nrpnMsb: 99,
  rpnLsb: 100,
  rpnMsb: 101,
  allSoundOff: 120,
  resetControllers: 121,
  allNotesOff: 123,
};
export const BEND_MAX = 16383;
export const BEND_CENTER = 8192;

export const noteOn = (channel, note, velocity = 127) => [
  getStatusByte(0x90, channel),
  note,
  velocity,
];
export const noteOff = (channel, note) => [
  getStatusByte(0x80, channel),
  note,
  64,
];
export const createPolyPressure = (channel, note, value) => [
  getStatusByte(0xa0, channel),
  note,
  value,
];
export const createControlChange = (channel, controller, value = 0) => [
  getStatusByte(0xb0, channel),
  controller,
  value,
];
export const createChannelPressure = (channel, value) => [
  getStatusByte(0xd0, channel),
  value,
];
export const createPitchBend = (channel, value) => [
  getStatusByte(0xe0, channel),
  value % 128,
  Math.floor(value / 128),
];
export const createSustainPedal = (channel, isDown) =>
  createControlChange(channel, CONTROLLERS.sustain, isDown ? 127 : 0);

export const createSostenutoPedal = (channel, isDown) =>
  createControlChange(channel, CONTROLLERS.sostenuto, isDown ? 127 : 0);
/** A controller from 0 to 31 with its LSB; `value` is 0 to 16383. */
export const create14BitControlChange = (channel, controller, value) => [
  ...createControlChange(channel, controller, Math.floor(value / 128)),
  ...createControlChange(channel, controller + 32, value % 128),
];
export const createKeyTap = (channel, note) => [
  ...noteOn(channel, note),
  ...noteOff(channel, note),
];

const createRpn = (channel, number, value) => [
  ...createControlChange(channel, CONTROLLERS.rpnMsb, 0),
  ...createControlChange(channel, CONTROLLERS.rpnLsb, number),
  ...createControlChange(channel, CONTROLLERS.dataEntry, value),
];
export const createBendRangeRpn = (channel, semitones) =>
  createRpn(channel, 0, semitones);
export const createMpeConfiguration = (channel, memberCount) =>
  createRpn(channel, 6, memberCount);
