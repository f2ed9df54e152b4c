import {LIMITS} from '../constants/limits';
import {createSelector} from '@reduxjs/toolkit';
import {getModulationRanges} from './modulationRange';
import {getAtPath} from '../utils/objectPath';
import {getRootValues, resolveKind} from '../utils/suggestedSettings';

const NO_PEAKS = [];

export const selectIsRestored = state => state.audio.isRestored;
export const selectPatch = state => state.history.current;
export const selectParams = state => selectPatch(state).params;
export const selectParam = (state, path) =>
  getAtPath(selectParams(state), path);
export const selectEnvelope = (state, index) =>
  selectParams(state).envelopes[index];
export const selectModSlots = state => selectPatch(state).modSlots;
export const selectIsMatrixFull = state =>
  selectModSlots(state).length >= LIMITS.maxModSlots;
export const selectSample = state => selectPatch(state).sample;
export const selectPreset = state => selectPatch(state).preset;
export const selectIsEdited = state => selectPatch(state).isEdited;
/** Undo also cancels a preset that is loading. */
export const selectCanUndo = state =>
  state.history.past.length > 0 || state.presets.loadingPreset !== null;
export const selectCanRedo = state => state.history.future.length > 0;
export const selectRecentEdits = state => state.recentEdits.entries;
export const selectTuningTable = state => state.tuning.table;
export const selectAudioState = state => state.audio.state;
export const selectIsRecording = state =>
  state.recordings.status === 'recording';
export const selectFileImport = state => state.sample.fileImport;

/** False when a note would be silent: no sample, oscillator or noise. */
export function selectHasSoundSource(state) {
  const {oscLevel, noiseLevel} = selectParams(state);
  return selectHasGrainSource(state) || oscLevel > 0 || noiseLevel > 0;
}

export function selectHasGrainSource(state) {
  const {oscToGrain, noiseToGrain} = selectParams(state);
  return selectSample(state) !== null || oscToGrain > 0 || noiseToGrain > 0;
}

export const selectModulationRanges = createSelector(
  [selectModSlots, state => selectParams(state).sh.source],
  getModulationRanges,
);

function selectIsSamplePublished(state) {
  const sample = selectSample(state);
  return sample !== null && sample.sha256 === state.sample.published.sha256;
}

/** Returns null while the patch's sample decodes, and when it has none or lacks it. */
export function selectSampleDescription(state) {
  return selectIsSamplePublished(state)
    ? state.sample.published.description
    : null;
}

/** Returns the kind that the sample plays as, or null until it is analyzed. */
export function selectSampleKind(state) {
  const description = selectSampleDescription(state);
  return description?.analysis
    ? resolveKind(description, selectParams(state).sampleKind)
    : null;
}

/** Returns the sample's own value of `rootNote` or `rootCents`, else undefined. */
export function selectDetectedRootValue(state, path) {
  const kind = selectSampleKind(state);
  return kind
    ? getRootValues(selectSampleDescription(state), kind)[path]
    : undefined;
}

/** Returns the patch's waveform peaks, or null while its sample decodes. */
export function selectPeaks(state) {
  return selectIsSamplePublished(state)
    ? (selectSampleDescription(state)?.peaks ?? NO_PEAKS)
    : null;
}

/** The hashes of the sample files that the user can still get back to. */
export function selectUsedSampleHashes(state) {
  const {past, current, future} = state.history;
  const recentPatches = selectRecentEdits(state).map(({patch}) => patch);
  return [...past, current, ...future, ...recentPatches].flatMap(
    patch => patch.sample?.sha256 ?? [],
  );
}
