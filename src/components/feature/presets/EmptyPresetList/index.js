import Library from 'lucide-react-native/icons/library';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useDispatch, useSelector} from 'react-redux';
import {
  selectFilter,
  selectShownBankPresets,
} from '../../../../stores/presetSelectors';
import {NO_FILTER, filterChanged} from '../../../../stores/slices/presets';
import {refreshUserBank} from '../../../../stores/thunks/presets/listing';
import {Button} from '../../../common/Button';
import {EmptyState} from '../../../common/EmptyState';
import {useLibraryActions} from '../useLibraryActions';

const NO_MATCH = {
  icon: SearchX,
  title: 'No presets match',
  detail: 'Try another name, author or tag.',
};
const NO_FAVOURITES = {
  icon: Star,
  title: 'No favourites in this bank',
  detail: "Tap a preset's star to keep it here.",
};

function NoResults() {
  const dispatch = useDispatch();
  const {bank, query, isFavourite} = useSelector(selectFilter);
  const [otherBank, otherTitle] =
    bank === 'factory'
      ? ['user', 'Search User']
      : ['factory', 'Search Factory'];
  return (
    <EmptyState {...(isFavourite && query === '' ? NO_FAVOURITES : NO_MATCH)}>
      <Button
        title="Show all"
        onPress={() => dispatch(filterChanged(NO_FILTER))}
      />
      <Button
        title={otherTitle}
        onPress={() => dispatch(filterChanged({bank: otherBank, tag: null}))}
      />
    </EmptyState>
  );
}

function NotListed() {
  const dispatch = useDispatch();
  const hasFailed = useSelector(state => state.presets.hasListingFailed);
  return hasFailed ? (
    <EmptyState
      icon={TriangleAlert}
      title="Your presets are out of reach"
      detail="Nothing was deleted. This device may be full.">
      <Button title="Try again" onPress={() => dispatch(refreshUserBank())} />
    </EmptyState>
  ) : (
    <EmptyState icon={Library} title="Reading your presets…" />
  );
}

export function EmptyPresetList() {
  const {importFile, paste} = useLibraryActions();
  const isListed = useSelector(state => state.presets.userPresets !== null);
  const hasPresets = useSelector(
    state => selectShownBankPresets(state).length > 0,
  );
  if (hasPresets) {
    return <NoResults />;
  }
  if (!isListed) {
    return <NotListed />;
  }
  return (
    <EmptyState
      icon={Library}
      title="No presets yet — save one from the Panel.">
      <Button {...importFile} />
      <Button {...paste} />
    </EmptyState>
  );
}
