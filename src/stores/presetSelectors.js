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
export const selectFavouriteIds = state => state.presets.favouriteIds;
export const selectIsLoadingPreset = state =>
  state.presets.loadingPreset !== null;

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
  state => (selectFilter(state).isFavourite ? selectFavouriteIds(state) : null),
  (records, {query, tag}, ids) => searchPresets(records, {query, tag, ids}),
);

const selectCommonTags = createSelector(selectShownBankPresets, presets =>
  listCommonTags(presets, MAX_TAG_CHIP_COUNT),
);

/** The chosen tag keeps its chip when it is no longer among the common ones. */
export const selectTags = createSelector(
  selectCommonTags,
  state => selectFilter(state).tag,
  (tags, tag) => (tag === null || tags.includes(tag) ? tags : [...tags, tag]),
);

/**
 * Returns the preset `offset` rows from the chosen one in the list that Presets
 * shows, wrapping around. An empty list gives way to the chosen preset's bank.
 */
export function selectAdjacentPreset(state, offset) {
  const chosen = selectChosenPreset(state);
  const presets = [
    selectVisiblePresets(state),
    searchPresets(selectSearchRecords(state, chosen?.bank ?? 'factory')),
    searchPresets(selectSearchRecords(state, 'factory')),
  ].find(list => list.length > 0);
  const index = presets.findIndex(({id}) => id === chosen?.id);
  return index < 0
    ? presets.at(offset > 0 ? 0 : -1)
    : presets.at((index + offset) % presets.length);
}
