import {createSampleReference} from '../../services/sampleLibrary';
import {createId} from '../../utils/createId';
import {
  getViewSettings,
  restoreRecentEdits,
} from '../persistence/restoreValues';
import {selectRecentEdits, selectTuningTable} from '../selectors';
import {createSampleDescription} from '../slices/sample';

const VIEW_STATE_VERSION = 1;

const DEFAULT_VIEW_STATE = {
  preset: null,
  isEdited: false,
  sampleFileName: 'Sample',
  tuningName: 'Tuning table',
  recentEdits: [],
};

/**
 * The part of a plug-in's saved state that only the view reads. `patch` is the
 * engine's, which lags the store's while a sample decodes.
 */
export function selectViewState(state, {preset, isEdited, sample}) {
  const table = selectTuningTable(state);
  return {
    version: VIEW_STATE_VERSION,
    preset,
    isEdited,
    sampleFileName: sample?.fileName,
    tuningName: table?.name,
    scaleFileName: table?.fileName,
    scaleText: table?.sourceText,
    recentEdits: selectRecentEdits(state),
    ...getViewSettings(state.settings),
  };
}

/** The sound does not depend on the view state, so a damaged one is ignored. */
function parseViewState(json) {
  try {
    const view = {...DEFAULT_VIEW_STATE, ...JSON.parse(json)};
    return {...view, recentEdits: restoreRecentEdits(view.recentEdits)};
  } catch {
    return DEFAULT_VIEW_STATE;
  }
}

/** Converts `audioEngine.getInstanceState()` to hostStateLoaded's payload. */
export function readInstanceState(instanceState) {
  const {params, modSlots, sample, settings, tuningCents} = instanceState;
  const view = parseViewState(instanceState.viewState);
  return {
    patch: {
      params,
      modSlots: modSlots.map(slot => ({...slot, id: createId()})),
      sample: sample && createSampleReference(sample, view.sampleFileName),
      preset: view.preset,
      isEdited: view.isEdited,
      loadId: createId(),
    },
    sampleDescription: sample && createSampleDescription(sample),
    recentEdits: view.recentEdits,
    settings: {...settings, ...getViewSettings(view)},
    tuningTable: tuningCents && {
      id: createId(),
      name: view.tuningName,
      centsPerNote: tuningCents,
      fileName: view.scaleFileName,
      sourceText: view.scaleText,
    },
  };
}
