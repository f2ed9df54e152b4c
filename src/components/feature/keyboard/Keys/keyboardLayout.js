import {clamp} from '../../../../utils/parameterScale';

const KEY_COUNT = 25;
const WHITE_KEY_COUNT = 15;
const BLACK_KEY_WIDTH = 0.64;
const BLACK_KEY_HEIGHT = 0.6;
const MIN_VELOCITY = 32;
const MAX_VELOCITY = 127;

// By pitch class: a white key's left edge, or a black key's centre, in white
// keys. Black keys lean away from their group's middle, as on a piano.
const KEY_OFFSETS = [0, 0.94, 1, 2.06, 2, 3, 3.92, 4, 5, 5, 6.08, 6];
const BLACK_PITCH_CLASSES = [1, 3, 6, 8, 10];

function createKey(index) {
  const isBlack = BLACK_PITCH_CLASSES.includes(index % 12);
  const offset = KEY_OFFSETS[index % 12] + 7 * Math.floor(index / 12);
  return {
    index,
    isBlack,
    left: (isBlack ? offset - BLACK_KEY_WIDTH / 2 : offset) / WHITE_KEY_COUNT,
    width: (isBlack ? BLACK_KEY_WIDTH : 1) / WHITE_KEY_COUNT,
    height: isBlack ? BLACK_KEY_HEIGHT : 1,
  };
}

/** Two octaves from C to C. Sizes are fractions of the keyboard's. */
export const KEYS = Array.from({length: KEY_COUNT}, (_, index) =>
  createKey(index),
);
export const WHITE_KEYS = KEYS.filter(key => !key.isBlack);
export const BLACK_KEYS = KEYS.filter(key => key.isBlack);

/**
 * Returns `{index, velocity}` for a point given in fractions. A point outside
 * takes the nearest key, and a key is louder towards its front.
 */
export function findKeyAt(x, y) {
  const whiteIndex = Math.floor(x * WHITE_KEY_COUNT);
  const key =
    BLACK_KEYS.find(
      ({left, width, height}) => y < height && x >= left && x < left + width,
    ) ?? WHITE_KEYS[clamp(whiteIndex, 0, WHITE_KEY_COUNT - 1)];
  const depth = clamp(y / key.height, 0, 1);
  const velocity = MIN_VELOCITY + depth * (MAX_VELOCITY - MIN_VELOCITY);
  return {index: key.index, velocity: Math.round(velocity)};
}

/** Returns one character per key: '1' where `notes` has its note, else '0'. */
export function getKeyFlags(notes, lowestNote) {
  'worklet';
  let flags = '';
  for (let index = 0; index < KEY_COUNT; index += 1) {
    flags += notes.includes(lowestNote + index) ? '1' : '0';
  }
  return flags;
}
