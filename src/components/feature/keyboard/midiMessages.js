/** The on-screen keyboard's channel; in MPE it is the lower zone's manager. */
export const KEYBOARD_CHANNEL = 1;
export const RELEASE_VELOCITY = 64;

const CONTROL_CHANGE = 0xb0;
const PITCH_BEND = 0xe0;
const MOD_WHEEL_CONTROLLER = 1;

/** `position` runs from 0 to 1, and 0.5 is no bend. */
export function createPitchBendMessage(position) {
  const value = Math.min(16383, Math.round(position * 16384));
  return [
    PITCH_BEND + KEYBOARD_CHANNEL - 1,
    value % 128,
    Math.floor(value / 128),
  ];
}

export function createModWheelMessage(position) {
  return [
    CONTROL_CHANGE + KEYBOARD_CHANNEL - 1,
    MOD_WHEEL_CONTROLLER,
    Math.round(position * 127),
  ];
}
