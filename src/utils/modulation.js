import {findModulationSource} from '../constants/parameters';

/** Returns the theme colour of a modulation source such as 'lfo1'. */
export function getSourceColor(colors, source) {
  return colors.modulation[findModulationSource(source).group];
}
