import {PARAMETERS} from '../../constants/parameters';
import {getAtPath} from '../../utils/objectPath';

function hasSameShape(envelope, other) {
  return ['steps', 'loopStart', 'loopEnd'].every(
    key => envelope[key] === other[key],
  );
}

function listEngineCalls(audioEngine, previous, {params, modSlots}) {
  const calls = [];
  PARAMETERS.forEach(({path}) => {
    const value = getAtPath(params, path);
    if (value !== getAtPath(previous.params, path)) {
      calls.push(() => audioEngine.setParam(path, value));
    }
  });
  params.envelopes.forEach((envelope, index) => {
    if (!hasSameShape(envelope, previous.params.envelopes[index])) {
      calls.push(() => audioEngine.setEnvelope(index, envelope));
    }
  });
  if (modSlots !== previous.modSlots) {
    calls.push(() => audioEngine.setModSlots(modSlots));
  }
  return calls;
}

/** Sends one change as itself, and several in one call. Held notes continue. */
export function sendPatchEdits(audioEngine, previous, patch) {
  const calls = listEngineCalls(audioEngine, previous, patch);
  if (calls.length > 1) {
    audioEngine.setSound({params: patch.params, modSlots: patch.modSlots});
  } else {
    calls[0]?.();
  }
}
