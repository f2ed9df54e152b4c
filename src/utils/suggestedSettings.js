import {findParameter} from '../constants/parameters';
import {createDefaultParams} from './defaultPatch';
import {getAtPath, setAtPath} from './objectPath';
import {clamp} from './parameterScale';

// A `description` is the result of `audioEngine.decode`. Results map parameter
// paths to values. docs/sample-analysis.md gives the reasons.

const TARGET_LOUDNESS_LUFS = -20.5;
// The gain of Init from a peak-normalized sample to the output, at velocity 100.
const INIT_GAIN_DB = -17;
const UNPITCHED_KINDS = ['loop', 'texture'];
// These are frozen, with a spread that keeps their grains from buzzing.
const SUSTAINED_KINDS = ['note', 'chord'];
const SPREAD_SECONDS = 0.08;

// Init's attack would take 9 dB off a first hit.
const ATTACK_PATH = 'envelopes.0.steps.0.durationMs';
const UNPITCHED_ATTACK_MS = 1;

// InstrumentCore starts a plug-in on Init with these, so that it is not silent.
const NEW_PLUGIN_VALUES = {oscToGrain: 1};

// A voice's and a loop's grains rebuild the source, which random pan would roughen.
const GRAIN_VALUES_BY_KIND = {
  note: {},
  chord: {rateRandom: 0.5},
  voice: {grainRate: 80, length: 50, scanSpeed: 1, position: 0, panRandom: 0},
  loop: {
    grainRate: 50,
    length: 60,
    scanSpeed: 1,
    position: 0,
    panRandom: 0,
    scanSync: true,
  },
  texture: {scanSpeed: 1},
};

const INIT_PARAMS = createDefaultParams();

// What a designed sound may have changed that would undo the suggestions.
const DEFAULT_GRAIN_VALUES = Object.fromEntries(
  [
    'grainRate',
    'grainRateSync',
    'length',
    'shape',
    'direction',
    'grainCount',
    'grainPitch',
    'grainAlign',
    'scanSpeed',
    'scanSync',
    'scanMode',
    'positionRandom',
    'pitchRandom',
    'rateRandom',
    'lengthRandom',
    'levelRandom',
    'oscToGrain',
    'noiseToGrain',
  ].map(path => [path, INIT_PARAMS[path]]),
);

function fitToParameter(path, value, decimalCount) {
  const {min, max} = findParameter(path);
  return Number(clamp(value, min, max).toFixed(decimalCount));
}

/** Returns whether `params` already has all of `values`. */
export const hasValues = (params, values) =>
  Object.entries(values).every(
    ([path, value]) => getAtPath(params, path) === value,
  );

function isDeepEqual(first, second) {
  if ([first, second].some(value => typeof value !== 'object' || !value)) {
    return first === second;
  }
  const keys = Object.keys({...first, ...second});
  return keys.every(key => isDeepEqual(first[key], second[key]));
}

/** Returns the kind in effect, given the value of `sampleKind`. */
export const resolveKind = ({analysis}, sampleKind) =>
  sampleKind === 'auto' ? analysis.kind : sampleKind;

/** Returns the `rootNote` and `rootCents` of the sample played as `kind`. */
export function getRootValues({root, analysis}, kind) {
  const correctedRoot = UNPITCHED_KINDS.includes(kind)
    ? null
    : (root ?? analysis.pitch);
  const pitch = kind === analysis.kind ? root : correctedRoot;
  return {
    rootNote: pitch?.note ?? INIT_PARAMS.rootNote,
    rootCents: pitch?.cents ?? INIT_PARAMS.rootCents,
  };
}

/** Returns the values that follow from the kind, within a region in seconds. */
function getPlaybackValues({analysis}, kind, {startSeconds, endSeconds}) {
  const loudnessLufs = SUSTAINED_KINDS.includes(kind)
    ? analysis.strongLoudnessLufs
    : analysis.loudnessLufs;
  const gainDb = TARGET_LOUDNESS_LUFS - INIT_GAIN_DB - loudnessLufs;
  const position =
    (analysis.strongSeconds - startSeconds) / (endSeconds - startSeconds || 1);
  const isRetuned =
    kind === 'voice' || (kind === 'note' && analysis.isPitchVarying);
  return {
    sampleGainDb: fitToParameter('sampleGainDb', gainDb, 1),
    position: fitToParameter('position', position, 4),
    retune: isRetuned ? 1 : 0,
  };
}

function getGrainValues(kind, {startSeconds, endSeconds}) {
  const spread = SPREAD_SECONDS / (endSeconds - startSeconds);
  const isSpread = SUSTAINED_KINDS.includes(kind);
  return {
    ...DEFAULT_GRAIN_VALUES,
    positionRandom: isSpread ? fitToParameter('positionRandom', spread, 4) : 0,
    ...GRAIN_VALUES_BY_KIND[kind],
  };
}

/** Returns what belongs to the sample, which every load sets. */
export function getSampleValues(description) {
  const {analysis} = description;
  const getFraction = seconds => seconds / analysis.durationSeconds;
  return {
    sampleKind: 'auto',
    regionStart: fitToParameter(
      'regionStart',
      getFraction(analysis.startSeconds),
      6,
    ),
    regionEnd: fitToParameter('regionEnd', getFraction(analysis.endSeconds), 6),
    beatCount: analysis.beatCount,
    ...getRootValues(description, analysis.kind),
    ...getPlaybackValues(description, analysis.kind, analysis),
  };
}

/**
 * Returns the values that suit the kind in `params`. They keep the user's
 * corrections of the region, the root and the beat count.
 */
export function getSuggestedValues(description, params) {
  const kind = resolveKind(description, params.sampleKind);
  const [startSeconds, endSeconds] = [params.regionStart, params.regionEnd]
    .map(fraction => fraction * description.analysis.durationSeconds)
    .sort((first, second) => first - second);
  const region = {startSeconds, endSeconds};
  const isRootCorrected = Object.keys(GRAIN_VALUES_BY_KIND).every(
    anyKind => !hasValues(params, getRootValues(description, anyKind)),
  );
  return {
    ...(isRootCorrected ? {} : getRootValues(description, kind)),
    ...getPlaybackValues(description, kind, region),
    ...getGrainValues(kind, region),
  };
}

/** Returns what a load sets when it applies the suggestions too. */
export function getSampleAndSuggestedValues(description) {
  const sampleValues = getSampleValues(description);
  return {...sampleValues, ...getSuggestedValues(description, sampleValues)};
}

/** Returns what a load sets over Init, whose attack it may change too. */
export function getValuesOverInit(description) {
  const attackMs = UNPITCHED_KINDS.includes(description.analysis.kind)
    ? UNPITCHED_ATTACK_MS
    : getAtPath(INIT_PARAMS, ATTACK_PATH);
  return {...getSampleAndSuggestedValues(description), [ATTACK_PATH]: attackMs};
}

/**
 * Returns whether `patch` is Init, apart from what its sample set and suggested.
 * `description` is that sample's, or null.
 */
export function isUneditedInit(
  {params, modSlots},
  description,
  {isPlugin = false} = {},
) {
  function isInitWith(values) {
    const expectedParams = createDefaultParams();
    Object.entries(values).forEach(entry =>
      setAtPath(expectedParams, ...entry),
    );
    return isDeepEqual(params, expectedParams);
  }
  return (
    modSlots.length === 0 &&
    (isInitWith({}) ||
      (isPlugin && isInitWith(NEW_PLUGIN_VALUES)) ||
      (Boolean(description?.analysis) &&
        isInitWith(getValuesOverInit(description))))
  );
}
