import {createSelector} from '@reduxjs/toolkit';
import FACTORY_PRESETS from '../resource/factoryBank.json';
import {
  createSearchRecords,
  listCommonTags,
  searchPresets,
} from '../utils/presetSearch';
import {selectPreset} from './selectors';

const MAX_TAG_CHIP_COUNT = 24;
const NO_PRESETS = [];

export const findFactoryPreset = id =>
  FACTORY_PRESETS.find(preset => preset.id === id);

export const selectUserPresets = state =>
  state.presets.userPresets ?? NO_PRESETS;
export const selectFilter = state => state.presets.filter;

/** The preset that is loading, else the loaded one; null for an unsaved sound. */
export const selectChosenPreset = state =>
  state.presets.loadingPreset ?? selectPreset(state);

const selectBankPresets = (state, bank) =>
  bank === 'factory' ? FACTORY_PRESETS : selectUserPresets(state);
const selectSearchRecords = createSelector(
  selectBankPresets,
  createSearchRecords,
);

export const selectShownBankPresets = state =>
  selectBankPresets(state, selectFilter(state).bank);

export const selectVisiblePresets = createSelector(
  state => selectSearchRecords(state, selectFilter(state).bank),
  selectFilter,
  searchPresets,
);

export const selectTags = createSelector(selectShownBankPresets, presets =>
  listCommonTags(presets, MAX_TAG_CHIP_COUNT),
);

/**
 * Returns the preset `offset` rows from the chosen one, wrapping around: among
 * the search results if it is one of several, otherwise within its bank.
 */
export function selectAdjacentPreset(state, offset) {
  const chosen = selectChosenPreset(state);
  const findIndex = presets => presets.findIndex(({id}) => id === chosen?.id);
  const results = selectVisiblePresets(state);
  const bank = chosen?.bank ?? selectFilter(state).bank;
  const candidateLists = [
    results.length > 1 && findIndex(results) >= 0 ? results : [],
    searchPresets(selectSearchRecords(state, bank)),
    searchPresets(selectSearchRecords(state, 'factory')),
  ];
  const presets = candidateLists.find(list => list.length > 0);
  const index = findIndex(presets);
  return index < 0
    ? presets.at(offset > 0 ? 0 : -1)
    : presets.at((index + offset) % presets.length);
}
