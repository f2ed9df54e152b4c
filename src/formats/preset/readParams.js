import {LIMITS} from '../../constants/limits';
import {
  DIVISIONS,
  ENVELOPE_STEP_FIELDS,
  PARAMETERS,
} from '../../constants/parameters';
import {createDefaultParams} from '../../utils/defaultPatch';
import {setAtPath} from '../../utils/objectPath';
import {NotPresetError} from './errors';
import {findOptionValue, readValue} from './readValue';
import {ITEM_NAMES} from './schema';
import {findChild, getField, listItems} from './xml';

/** `path` has the form `volume`, `sh.rateHz` or `filters.1.cutoff`. */
function getTextAtPath(paramsElement, path) {
  const keys = path.split('.');
  const fieldName = keys.pop();
  const [groupName, index] = keys;
  if (groupName === undefined) {
    return getField(paramsElement, fieldName);
  }
  const group =
    index === undefined
      ? findChild(paramsElement, groupName)
      : listItems(paramsElement, groupName, ITEM_NAMES[groupName])[index];
  return getField(group, fieldName);
}

function readStep(element, path) {
  const texts = Object.fromEntries(
    Object.keys(ENVELOPE_STEP_FIELDS).map(name => [
      name,
      getField(element, name),
    ]),
  );
  // A synced step may give its division in place of its duration.
  if (texts.durationMs && findOptionValue(DIVISIONS, texts.durationMs)) {
    texts.division ??= texts.durationMs;
    texts.durationMs = undefined;
  }
  return Object.fromEntries(
    Object.entries(ENVELOPE_STEP_FIELDS).map(([name, definition]) => [
      name,
      readValue(definition, texts[name], `${path}.${name}`),
    ]),
  );
}

function readLoop(element, stepCount, path) {
  const definition = {type: 'int', min: 0, max: stepCount - 1, default: null};
  const [start, end] = ['loopStart', 'loopEnd'].map(name => {
    const text = getField(element, name);
    return text === 'null'
      ? null
      : readValue(definition, text, `${path}.${name}`);
  });
  const loopEnd = end ?? start;
  return {loopStart: start === null ? end : Math.min(start, loopEnd), loopEnd};
}

/** Returns `{steps, loopStart, loopEnd}`, or null for an element with no steps. */
function readEnvelopeShape(element, index, warnings) {
  const path = `envelopes.${index}`;
  const stepElements = listItems(element, 'steps', ITEM_NAMES.steps);
  if (stepElements.length === 0) {
    return null;
  }
  if (stepElements.length > LIMITS.maxEnvelopeSteps) {
    warnings.push(
      `Envelope ${index + 1} keeps its first ${LIMITS.maxEnvelopeSteps} steps.`,
    );
  }
  const steps = stepElements
    .slice(0, LIMITS.maxEnvelopeSteps)
    .map((step, stepIndex) => readStep(step, `${path}.steps.${stepIndex}`));
  return {steps, ...readLoop(element, steps.length, path)};
}

/** Reads the `<params>` element; appends what it leaves out to `warnings`. */
export function readParams(element, warnings) {
  const params = createDefaultParams();
  const texts = PARAMETERS.map(({path}) => getTextAtPath(element, path));
  const shapes = listItems(element, 'envelopes', ITEM_NAMES.envelopes)
    .slice(0, LIMITS.envelopeCount)
    .map((envelope, index) => readEnvelopeShape(envelope, index, warnings));
  // Another program's XML must not become a silent default patch.
  if (!texts.some(Boolean) && !shapes.some(Boolean)) {
    throw new NotPresetError('It has no Sirocco parameters.');
  }
  PARAMETERS.forEach((definition, index) => {
    const {path} = definition;
    const value = readValue(definition, texts[index], path);
    if (value !== definition.default) {
      setAtPath(params, path, value);
    }
  });
  shapes.forEach((shape, index) =>
    Object.assign(params.envelopes[index], shape),
  );
  return params;
}
