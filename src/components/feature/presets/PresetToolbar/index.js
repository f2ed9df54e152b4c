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
// No tag is empty.
const ALL_TAGS = {value: '', label: 'All'};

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
  const {bank, query, tag} = useSelector(selectFilter);
  const tags = useSelector(selectTags);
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
      placeholder={isSearchWide ? 'Search by name or tag' : 'Search'}
      value={query}
      onChange={value => changeFilter({query: value})}
      style={styles.search}
    />
  );
  const tagChips = tags.length > 0 && (
    <View style={styles.tags}>
      <ChipGroup
        label="Tag"
        options={[
          ALL_TAGS,
          ...tags.map(value => ({value, label: formatTag(value)})),
        ]}
        value={tag ?? ALL_TAGS.value}
        onChange={value => changeFilter({tag: value || null})}
      />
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
        {layout.hasTabRail && tagChips}
        {!hasTitle && <LibraryButtons />}
      </View>
      {!layout.isCompact && <View style={styles.row}>{tagChips}</View>}
    </View>
  );
}
