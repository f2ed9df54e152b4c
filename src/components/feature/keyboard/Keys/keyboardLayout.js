import {clamp} from '../../../../utils/parameterScale';

const BLACK_KEY_WIDTH = 0.64;
const BLACK_KEY_HEIGHT = 0.6;

// By pitch class: a white key's left edge, or a black key's centre, in white
// keys. Black keys lean away from their group's middle, as on a piano.
const KEY_OFFSETS = [0, 0.94, 1, 2.06, 2, 3, 3.92, 4, 5, 5, 6.08, 6];
const BLACK_PITCH_CLASSES = [1, 3, 6, 8, 10];

function createKey(index, whiteKeyCount) {
  const isBlack = BLACK_PITCH_CLASSES.includes(index % 12);
  const offset = KEY_OFFSETS[index % 12] + 7 * Math.floor(index / 12);
  return {
    index,
    isBlack,
    left: (isBlack ? offset - BLACK_KEY_WIDTH / 2 : offset) / whiteKeyCount,
    width: (isBlack ? BLACK_KEY_WIDTH : 1) / whiteKeyCount,
    height: isBlack ? BLACK_KEY_HEIGHT : 1,
  };
}

function createKeyboard(keyCount, whiteKeyCount) {
  const keys = Array.from({length: keyCount}, (_, index) =>
    createKey(index, whiteKeyCount),
  );
  return {
    keys,
    whiteKeys: keys.filter(key => !key.isBlack),
    blackKeys: keys.filter(key => key.isBlack),
  };
}

/** Two octaves from C to C. Sizes are fractions of the keyboard's. */
export const STANDARD_KEYBOARD = createKeyboard(25, 15);
/** From C to the E of the next octave. */
export const WIDE_KEYBOARD = createKeyboard(17, 10);

export function isOverKey({left, width}, x) {
  return x >= left && x < left + width;
}

/** `x` and `y` are fractions. A point outside takes the nearest key. */
export function findKeyAt({whiteKeys, blackKeys}, {x, y}) {
  const whiteIndex = Math.floor(x * whiteKeys.length);
  return (
    blackKeys.find(key => y < key.height && isOverKey(key, x)) ??
    whiteKeys[clamp(whiteIndex, 0, whiteKeys.length - 1)]
  );
}
