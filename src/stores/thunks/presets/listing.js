import {STORAGE_ADVICE} from '../../../constants/messages';
import {errorShown, noticeShown} from '../../slices/notice';
import {
  NO_FILTER,
  activityChanged,
  activityEnded,
  dialogClosed,
  favouritesListed,
  filterChanged,
  listingFailed,
  userBankListed,
} from '../../slices/presets';
import {runActivity} from './activity';

// Fewer files are read before a progress message could be seen.
const MIN_FILE_COUNT_FOR_PROGRESS = 10;

const FAVOURITE_FAILURE = {
  message: "Can't change your favourites",
  detail: STORAGE_ADVICE,
};

const reportListing =
  ({unreadableFiles, wasRebuilt}) =>
  (dispatch, getState) => {
    const knownNames = getState().presets.unreadableFiles.map(
      ({fileName}) => fileName,
    );
    if (unreadableFiles.some(({fileName}) => !knownNames.includes(fileName))) {
      dispatch(
        noticeShown({
          kind: 'error',
          message: "A preset file can't be read",
          detail: 'It is kept under Presets, User.',
        }),
      );
    } else if (wasRebuilt) {
      dispatch(
        noticeShown({message: 'Your preset list was rebuilt from its files'}),
      );
    }
  };

/** Brings the list up to the files, which another instance may have changed. */
export const refreshUserBank =
  () =>
  async (dispatch, getState, {favourites, userBank}) => {
    try {
      const listing = await userBank.reconcile(progress => {
        if (progress.totalCount >= MIN_FILE_COUNT_FOR_PROGRESS) {
          dispatch(activityChanged({name: 'list', progress}));
        }
      });
      dispatch(reportListing(listing));
      dispatch(userBankListed(listing));
      dispatch(favouritesListed(await favourites.listIds()));
      const {bank, tag} = getState().presets.filter;
      const hasTag = preset => preset.tags.includes(tag);
      if (bank === 'user' && tag !== null && !listing.presets.some(hasTag)) {
        dispatch(filterChanged({tag: null}));
      }
    } catch (error) {
      dispatch(listingFailed());
      dispatch(errorShown(error, {message: "Can't list your presets"}));
    } finally {
      dispatch(activityEnded('list'));
    }
  };

/** Shows the whole user bank, so that a new preset is in the list. */
export const showUserBank = () => filterChanged({bank: 'user', ...NO_FILTER});

export const setFavourite =
  ({id}, isFavourite) =>
  (dispatch, _, {favourites}) =>
    favourites.setFavourite(id, isFavourite).then(
      ids => dispatch(favouritesListed(ids)),
      error => dispatch(errorShown(error, FAVOURITE_FAILURE)),
    );

export const deleteUnreadableFile =
  fileName =>
  (dispatch, _, {userBank}) =>
    dispatch(
      runActivity('delete', {message: "Can't delete this file"}, async () => {
        dispatch(dialogClosed());
        await userBank.removeFile(fileName);
        await dispatch(refreshUserBank());
      }),
    );
