import {LIMITS} from './limits';
import {ENGINE_SETTINGS} from './parameters';
import {SCALES} from './scales';

const DISPLAY_OPTIONS = [
  {value: 'wave', label: 'Wave'},
  {value: 'env', label: 'Env'},
  {value: 'lfo', label: 'LFO'},
];

const DEFINITIONS = [
  {
    path: 'uiScale',
    type: 'float',
    min: LIMITS.minUiScale,
    max: LIMITS.maxUiScale,
    default: 1,
  },
  {
    path: 'mainDisplay',
    type: 'enum',
    options: DISPLAY_OPTIONS,
    default: 'wave',
  },
  // What `pbOverride` returns to when it is switched on again.
  {...ENGINE_SETTINGS.pbOverride, path: 'lastPbOverride'},
  {path: 'isPlayViewOpen', type: 'bool', default: false},
  {path: 'isGlideOn', type: 'bool', default: false},
  {path: 'hasWideKeys', type: 'bool', default: false},
  {path: 'scaleName', type: 'enum', options: SCALES, default: 'minorPenta'},
  // The key of the scale, in semitones above C.
  {path: 'tonicPitchClass', type: 'int', min: 0, max: 11, default: 0},
  // Of the lowest key and the lowest row; middle C is in octave 4.
  {path: 'lowestOctave', type: 'int', min: 0, max: 7, default: 3},
];

/** The instance settings that only the view reads, in parameters.json's form. */
export const VIEW_SETTINGS = Object.fromEntries(
  DEFINITIONS.map(definition => [definition.path, definition]),
);

export const DEFAULT_VIEW_SETTINGS = Object.fromEntries(
  DEFINITIONS.map(definition => [definition.path, definition.default]),
);
