import {createSlice, isAnyOf, original} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {hostStateLoaded} from '../hostActions';
import {instanceClosed} from './audio';
import {patchLoaded} from './patch';

/** The filter fields that show a whole bank. */
export const NO_FILTER = {query: '', tag: null, isFavourite: false};

const presetsSlice = createSlice({
  name: 'presets',
  initialState: {
    /** Null until the directory has been listed. */
    userPresets: null,
    /** `{fileName, name}` */
    unreadableFiles: [],
    favouriteIds: [],
    hasListingFailed: false,
    filter: {bank: 'factory', ...NO_FILTER},
    /** The last preset chosen, while it is read and decoded. */
    loadingPreset: null,
    /** Each running operation by name: `{completedCount, totalCount}` or `{}`. */
    activities: {},
    /** The open sheet: `{type, ...props}`, or null. */
    dialog: null,
    /** The problems of the last import, until the user has seen them. */
    importReport: null,
  },
  reducers: {
    userBankListed(presets, {payload}) {
      presets.userPresets = payload.presets;
      presets.unreadableFiles = payload.unreadableFiles;
      presets.hasListingFailed = false;
    },
    favouritesListed(presets, {payload: ids}) {
      if (!shallowEqual(ids, original(presets).favouriteIds)) {
        presets.favouriteIds = ids;
      }
    },
    listingFailed(presets) {
      presets.hasListingFailed = true;
    },
    filterChanged({filter}, {payload}) {
      Object.assign(filter, payload);
    },
    loadingPresetChanged(presets, {payload}) {
      presets.loadingPreset = payload;
    },
    activityChanged({activities}, {payload: {name, progress = {}}}) {
      activities[name] = progress;
    },
    activityEnded({activities}, {payload: name}) {
      delete activities[name];
    },
    dialogOpened(presets, {payload}) {
      presets.dialog = payload;
    },
    importReportChanged(presets, {payload}) {
      presets.importReport = payload;
    },
    dialogClosed(presets) {
      presets.dialog = null;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(patchLoaded, hostStateLoaded, instanceClosed),
      presets => {
        presets.loadingPreset = null;
      },
    ),
});

export const {
  userBankListed,
  favouritesListed,
  listingFailed,
  filterChanged,
  loadingPresetChanged,
  activityChanged,
  activityEnded,
  dialogOpened,
  dialogClosed,
  importReportChanged,
} = presetsSlice.actions;
export default presetsSlice.reducer;
