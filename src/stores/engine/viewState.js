import {describeSample} from '../../services/sampleLibrary';
import {createId} from '../../utils/createId';
import {getViewSettings} from '../persistence/restoreValues';
import {selectPatch} from '../selectors';

const VIEW_STATE_VERSION = 1;

const DEFAULT_VIEW_STATE = {
  preset: null,
  isEdited: false,
  sampleFileName: 'Sample',
  tuningName: 'Tuning table',
};

/** The part of a plug-in's saved state that only the view reads. */
export function selectViewState(state) {
  const {preset, isEdited, sample} = selectPatch(state);
  return {
    version: VIEW_STATE_VERSION,
    preset,
    isEdited,
    sampleFileName: sample?.fileName,
    tuningName: state.settings.tuningTable?.name,
    ...getViewSettings(state.settings),
  };
}

/** The sound does not depend on the view state, so a damaged one is ignored. */
function parseViewState(json) {
  try {
    return JSON.parse(json);
  } catch {
    return {};
  }
}

/** Converts `audioEngine.getInstanceState()` to hostStateLoaded's payload. */
export function readInstanceState(instanceState) {
  const {params, modSlots, sample, settings, tuningCents} = instanceState;
  const view = {
    ...DEFAULT_VIEW_STATE,
    ...parseViewState(instanceState.viewState),
  };
  return {
    patch: {
      params,
      modSlots: modSlots.map(slot => ({...slot, id: createId()})),
      sample: sample && describeSample(sample, view.sampleFileName),
      preset: view.preset,
      isEdited: view.isEdited,
    },
    peaks: sample?.peaks,
    settings: {
      ...settings,
      tuningTable: tuningCents && {
        id: createId(),
        name: view.tuningName,
        centsPerNote: tuningCents,
      },
      ...getViewSettings(view),
    },
  };
}
