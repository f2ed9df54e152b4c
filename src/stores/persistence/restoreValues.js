// Stored state may come from a release with other parameters. Each function
// keeps the values that this release accepts, and gives the rest their defaults.
import {
  ENGINE_SETTINGS,
  ENVELOPE_STEP_FIELDS,
  PARAMETERS,
} from '../../constants/parameters';
import {VIEW_SETTINGS} from '../../constants/viewSettings';
import {createDefaultParams} from '../../utils/defaultPatch';
import {getAtPath, setAtPath} from '../../utils/objectPath';
import {
  hasValidStructure,
  isValidModSlot,
  isValidValue,
} from '../../utils/validation';

const getValidValue = (definition, value) =>
  isValidValue(definition, value) ? value : definition.default;

/** `definitions` is keyed by field name. */
function restoreFields(definitions, stored) {
  const fields = {};
  Object.values(definitions).forEach(definition => {
    const {path} = definition;
    fields[path] = getValidValue(definition, stored[path]);
  });
  return fields;
}

function restoreEnvelopeShape({steps, loopStart, loopEnd}) {
  return {
    steps: steps.map(step => restoreFields(ENVELOPE_STEP_FIELDS, step)),
    loopStart,
    loopEnd,
  };
}

function restoreParams(stored) {
  const params = createDefaultParams();
  PARAMETERS.forEach(definition => {
    const {path} = definition;
    setAtPath(params, path, getValidValue(definition, getAtPath(stored, path)));
  });
  params.envelopes = params.envelopes.map((envelope, index) => ({
    ...envelope,
    ...restoreEnvelopeShape(stored.envelopes[index] ?? envelope),
  }));
  return params;
}

/** Throws when `stored` does not have the structure of a patch. */
export function restorePatch(stored) {
  const patch = {
    ...stored,
    params: restoreParams(stored.params),
    modSlots: stored.modSlots.filter(isValidModSlot),
  };
  // The engine would throw at each launch.
  if (!hasValidStructure(patch)) {
    throw new RangeError(
      'The stored patch has an invalid step count, loop or slot count',
    );
  }
  return patch;
}

export function restoreRecentEdits(entries) {
  return entries.map(entry => ({...entry, patch: restorePatch(entry.patch)}));
}

/** Returns the view's settings among `stored`, with defaults for invalid ones. */
export function getViewSettings(stored) {
  return restoreFields(VIEW_SETTINGS, stored);
}

export function restoreSettings(stored) {
  return {
    ...stored,
    ...restoreFields(ENGINE_SETTINGS, stored),
    ...getViewSettings(stored),
  };
}
