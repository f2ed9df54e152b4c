// The counterpart of native/binding/PatchMessages.cpp. Each encoder validates
// its input and returns a flat array of numbers.
import {LIMITS} from '../../constants/limits';
import {
  ENGINE_SETTINGS,
  ENVELOPE_STEP_FIELDS,
  findParameter,
  MODULATION_SOURCES,
  PARAMETERS,
} from '../../constants/parameters';
import {getAtPath, setAtPath} from '../../utils/objectPath';
import {createMessageReader} from './messageReader';
import {decodeValue, encodeInteger, encodeValue, isValidValue} from './values';

const NO_LOOP = -1;
const NO_BEND_OVERRIDE = 0;
const MIDI_NOTE_COUNT = 128;
const STEP_FIELDS = Object.values(ENVELOPE_STEP_FIELDS);
const SETTINGS = Object.values(ENGINE_SETTINGS);
const MOD_SOURCE = {type: 'enum', options: MODULATION_SOURCES};
const MOD_AMOUNT = {
  type: 'float',
  min: -LIMITS.maxModAmount,
  max: LIMITS.maxModAmount,
};

export function encodeParam(path, value) {
  const definition = findParameter(path);
  if (!definition) {
    throw new RangeError(`Unknown parameter path "${path}"`);
  }
  return [encodeValue(definition, value, path)];
}

function encodeLoop({steps, loopStart, loopEnd}) {
  if (loopStart === null && loopEnd === null) {
    return [NO_LOOP, NO_LOOP];
  }
  return [
    encodeInteger('loopStart', loopStart, 0, steps.length - 1),
    encodeInteger('loopEnd', loopEnd, loopStart, steps.length - 1),
  ];
}

export function encodeEnvelopeShape(envelope) {
  const {steps} = envelope;
  encodeInteger('steps.length', steps.length, 1, LIMITS.maxEnvelopeSteps);
  return [
    ...encodeLoop(envelope),
    steps.length,
    ...steps.flatMap((step, index) =>
      STEP_FIELDS.map(field =>
        encodeValue(field, step[field.path], `steps.${index}.${field.path}`),
      ),
    ),
  ];
}

export function isValidModSlot({source, destination, amount}) {
  return (
    isValidValue(MOD_SOURCE, source) &&
    isValidValue(MOD_AMOUNT, amount) &&
    Boolean(findParameter(destination)?.isDestination)
  );
}

function encodeModSlot({source, destination, amount}, index) {
  const definition = findParameter(destination);
  if (!definition?.isDestination) {
    throw new RangeError(
      `modSlots.${index}.destination must be a modulation destination; got "${destination}"`,
    );
  }
  return [
    encodeValue(MOD_SOURCE, source, `modSlots.${index}.source`),
    definition.address,
    encodeValue(MOD_AMOUNT, amount, `modSlots.${index}.amount`),
  ];
}

export function encodeModSlots(modSlots) {
  return [
    encodeInteger('modSlots.length', modSlots.length, 0, LIMITS.maxModSlots),
    ...modSlots.flatMap(encodeModSlot),
  ];
}

export function encodePatch({params, modSlots}) {
  return [
    ...PARAMETERS.map(entry =>
      encodeValue(entry, getAtPath(params, entry.path)),
    ),
    ...params.envelopes.flatMap(encodeEnvelopeShape),
    ...encodeModSlots(modSlots),
  ];
}

export function encodeSettings(settings) {
  return SETTINGS.map(definition =>
    definition.path === 'pbOverride' && settings.pbOverride === null
      ? NO_BEND_OVERRIDE
      : encodeValue(definition, settings[definition.path]),
  );
}

export function encodeTuning(cents) {
  if (cents === null) {
    return [0];
  }
  if (cents.length !== MIDI_NOTE_COUNT || !cents.every(Number.isFinite)) {
    throw new RangeError(`cents must be ${MIDI_NOTE_COUNT} finite numbers`);
  }
  return [cents.length, ...cents];
}

function readValues(reader, definitions) {
  const values = {};
  definitions.forEach(entry =>
    setAtPath(values, entry.path, decodeValue(entry, reader.readNumber())),
  );
  return values;
}

function readEnvelopeShape(reader) {
  const [loopStart, loopEnd] = reader
    .readArray(2)
    .map(index => (index === NO_LOOP ? null : index));
  const steps = reader.readList(() => readValues(reader, STEP_FIELDS));
  return {steps, loopStart, loopEnd};
}

function readModSlot(reader) {
  return {
    source: decodeValue(MOD_SOURCE, reader.readNumber()),
    destination: PARAMETERS[reader.readNumber()].path,
    amount: decodeValue(MOD_AMOUNT, reader.readNumber()),
  };
}

export function decodeState(message) {
  const reader = createMessageReader(message);
  const params = readValues(reader, PARAMETERS);
  params.envelopes.forEach(envelope =>
    Object.assign(envelope, readEnvelopeShape(reader)),
  );
  const modSlots = reader.readList(() => readModSlot(reader));
  const settings = readValues(reader, SETTINGS);
  if (settings.pbOverride === NO_BEND_OVERRIDE) {
    settings.pbOverride = null;
  }
  const cents = reader.readList();
  return {
    params,
    modSlots,
    settings,
    tuningCents: cents.length > 0 ? cents : null,
    viewState: reader.readString(),
  };
}
