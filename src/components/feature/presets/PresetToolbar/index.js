import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useTheme} from '../../../../hooks/useTheme';
import {selectFilter, selectTags} from '../../../../stores/presetSelectors';
import {dialogOpened, filterChanged} from '../../../../stores/slices/presets';
import {formatTag} from '../../../../utils/presetSearch';
import {Button} from '../../../common/Button';
import {ChipGroup} from '../../../common/ChipGroup';
import {IconButton} from '../../../common/IconButton';
import {ScreenHeader} from '../../../common/ScreenHeader';
import {SearchField} from '../../../common/SearchField';
import {SegmentedControl} from '../../../common/SegmentedControl';
import {useLibraryActions} from '../useLibraryActions';
import {useStyles} from './style';

const BANKS = [
  {value: 'factory', label: 'Factory'},
  {value: 'user', label: 'User'},
];
// No tag is empty or has a capital.
const ALL_CHIP = {value: '', label: 'All'};
const FAVOURITES_CHIP = {value: 'Favourites', label: 'Favourites'};

function FilterChips() {
  const dispatch = useDispatch();
  const {tag, isFavourite} = useSelector(selectFilter);
  const tags = useSelector(selectTags);
  const chooseChip = value =>
    dispatch(
      filterChanged({
        tag: tags.includes(value) ? value : null,
        isFavourite: value === FAVOURITES_CHIP.value,
      }),
    );
  return (
    <ChipGroup
      label="Tag"
      options={[
        ALL_CHIP,
        FAVOURITES_CHIP,
        ...tags.map(value => ({value, label: formatTag(value)})),
      ]}
      value={isFavourite ? FAVOURITES_CHIP.value : (tag ?? ALL_CHIP.value)}
      onChange={chooseChip}
    />
  );
}

function LibraryButtons() {
  const dispatch = useDispatch();
  const {layout} = useTheme();
  const actions = useLibraryActions();
  return layout.isTablet ? (
    Object.values(actions).map(action => (
      <Button key={action.title} {...action} />
    ))
  ) : (
    <IconButton
      icon={Ellipsis}
      label="Import and more"
      onPress={() => dispatch(dialogOpened({type: 'libraryMenu'}))}
    />
  );
}

/** The bank, the search and the tags, in fewer rows where height is scarce. */
export function PresetToolbar() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const {layout} = useTheme();
  const {bank, query} = useSelector(selectFilter);
  // A tablet has the wordmark where the title would be.
  const hasTitle = !layout.isShort && !layout.isTablet;
  const isSearchWide = hasTitle || (layout.isTablet && layout.isLandscape);
  const changeFilter = changes => dispatch(filterChanged(changes));

  const bankControl = (
    <SegmentedControl
      label="Bank"
      options={BANKS}
      value={bank}
      onChange={value => changeFilter({bank: value, tag: null})}
    />
  );
  const searchField = (
    <SearchField
      label="Search presets"
      placeholder={isSearchWide ? 'Search by name, author or tag' : 'Search'}
      value={query}
      onChange={value => changeFilter({query: value})}
      style={styles.search}
    />
  );
  const chips = (
    <View style={styles.tags}>
      <FilterChips />
    </View>
  );

  return (
    <View>
      {hasTitle && (
        <ScreenHeader title="Presets">
          {bankControl}
          <LibraryButtons />
        </ScreenHeader>
      )}
      <View style={styles.row}>
        {!hasTitle && bankControl}
        {searchField}
        {layout.hasTabRail && chips}
        {!hasTitle && <LibraryButtons />}
      </View>
      {!layout.hasTabRail && <View style={styles.row}>{chips}</View>}
    </View>
  );
}
