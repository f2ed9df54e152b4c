import {findParameter} from '../constants/parameters';
import {normalizeValue} from './parameterScale';

const TRAIT_PATHS = {
  density: 'grainRate',
  size: 'length',
  position: 'position',
  width: 'positionRandom',
  height: 'panRandom',
  scatter: 'pitchRandom',
};

/** Returns the knob positions (0 to 1) that a preset's artwork is drawn from. */
export function getArtworkTraits(params) {
  return Object.fromEntries(
    Object.entries(TRAIT_PATHS).map(([trait, path]) => [
      trait,
      Number(normalizeValue(findParameter(path), params[path]).toFixed(2)),
    ]),
  );
}

const RANDOM_MODULUS = 2147483647;
const RANDOM_MULTIPLIER = 48271;

/** Returns a generator of numbers from 0 to 1, the same for the same text. */
function createRandom(seedText) {
  let state = 1;
  const advance = increment => {
    state = (state * RANDOM_MULTIPLIER + increment) % RANDOM_MODULUS;
    return state / RANDOM_MODULUS;
  };
  Array.from(seedText).forEach(character => advance(character.codePointAt(0)));
  return () => advance(1);
}

function formatCircle(x, y, radius) {
  const [left, top, size] = [x - radius, y, radius].map(n => n.toFixed(1));
  const arc = `a${size} ${size} 0 1 0`;
  return `M${left} ${top}${arc} ${2 * size} 0${arc} ${-2 * size} 0`;
}

/**
 * Draws a preset as grains blown along a wave, in a box of 100 by 100. Its rate
 * sets their number, its length their size, and its random amounts their spread.
 * Returns the gradient's `colors`, and three `paths` from faint to bright.
 */
export function createArtwork({id, tags, artwork}, palettes) {
  const {density, size, position, width, height, scatter} = artwork;
  const getRandom = createRandom(id);
  const pickItem = items => items[Math.floor(getRandom() * items.length)];
  const category = tags.find(tag => Object.keys(palettes).includes(tag));
  const [startColor, ...endColors] =
    palettes[category] ?? pickItem(Object.values(palettes));

  const phase = 2 * Math.PI * getRandom();
  const angleRange = Math.PI * (1.2 + 1.8 * getRandom());
  const slope = 60 * (getRandom() - 0.5);
  const spread = 5 + 34 * height + 30 * scatter;
  const grainCount = Math.round(14 + 40 * density);
  const paths = ['', '', ''];
  for (let index = 0; index < grainCount; index++) {
    const fraction = (index + getRandom()) / grainCount;
    const wave = 18 * Math.sin(phase + angleRange * fraction);
    const offset = spread * (getRandom() + getRandom() - 1);
    const x = 100 * fraction;
    const y = 50 + wave + slope * (fraction - 0.5) + offset;
    // Grains swell near the play position.
    const distance = (fraction - 0.25 - 0.5 * position) / (0.3 + 0.5 * width);
    const weight = Math.exp(-distance * distance) * (0.3 + 0.7 * getRandom());
    const radius = 1 + (1.5 + 3 * size) * weight;
    paths[weight > 0.45 ? 2 : 1] += formatCircle(x, y, radius);
    if (weight > 0.6) {
      paths[0] += formatCircle(x, y, 2.8 * radius);
    }
  }
  return {colors: [startColor, pickItem(endColors)], paths};
}
