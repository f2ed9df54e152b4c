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
