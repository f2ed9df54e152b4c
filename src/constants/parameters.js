import definitions from './parameters.json';

const CONTROLLER_SOURCES = Array.from(
  {length: definitions.limits.controllerSourceCount},
  (_, number) => ({
    value: `cc${number}`,
    label: `CC ${number}`,
    group: 'controller',
    isBipolar: false,
  }),
);

/** In the order shown. Saved states hold each source's `id`, not its index. */
export const MODULATION_SOURCES = [
  ...definitions.optionSets.modulationSource,
  ...CONTROLLER_SOURCES,
];

const OPTION_SETS = {
  ...definitions.optionSets,
  modulationSource: MODULATION_SOURCES,
};

function resolveOptions(definition) {
  return definition.type === 'enum'
    ? {...definition, options: OPTION_SETS[definition.options]}
    : definition;
}

function indexByPath(entries) {
  return Object.fromEntries(entries.map(entry => [entry.path, entry]));
}

/** Ordered by host address. Enum entries have `options: [{value, label}]`. */
export const PARAMETERS = definitions.parameters.map(resolveOptions);
export const DESTINATIONS = PARAMETERS.filter(entry => entry.isDestination);
/** By path, the switch that replaces a rate or time with a division. */
export const SYNC_PATHS = {
  delayTimeMs: 'delaySync',
  grainRate: 'grainRateSync',
  'lfos.0.rateHz': 'lfos.0.sync',
  'lfos.1.rateHz': 'lfos.1.sync',
  'sh.rateHz': 'sh.sync',
};
export const DIVISIONS = OPTION_SETS.division;
export const DEFAULT_ENVELOPE = definitions.defaultEnvelope;
export const ENVELOPE_STEP_FIELDS = indexByPath(
  definitions.envelopeStepFields.map(resolveOptions),
);
export const ENGINE_SETTINGS = indexByPath(definitions.settings);
export const DEFAULT_ENGINE_SETTINGS = Object.fromEntries(
  definitions.settings.map(entry => [entry.path, entry.default]),
);

const ENVELOPE_STEP_PATH = /^envelopes\.\d\.steps\.\d+\.(\w+)$/;
const PARAMETERS_BY_PATH = new Map(
  PARAMETERS.map(entry => [entry.path, entry]),
);
const STEP_FIELDS_BY_NAME = new Map(Object.entries(ENVELOPE_STEP_FIELDS));
const SOURCES_BY_VALUE = new Map(
  MODULATION_SOURCES.map(source => [source.value, source]),
);

/** Returns the definition of a parameter or envelope step path, or undefined. */
export function findParameter(path) {
  return (
    PARAMETERS_BY_PATH.get(path) ??
    STEP_FIELDS_BY_NAME.get(ENVELOPE_STEP_PATH.exec(path)?.[1])
  );
}

export function findModulationSource(value) {
  return SOURCES_BY_VALUE.get(value);
}
