import Check from 'lucide-react-native/icons/check';
import Library from 'lucide-react-native/icons/library';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useTheme} from '../../../../hooks/useTheme';
import {
  selectParams,
  selectSampleDescription,
  selectSampleKind,
} from '../../../../stores/selectors';
import {applySuggestedSettings} from '../../../../stores/thunks/suggestedSettings';
import {
  getSuggestedValues,
  hasValues,
} from '../../../../utils/suggestedSettings';
import {Button} from '../../../common/Button';
import {getColumnWidth, useStyles} from './style';

// The least width of a column, in scaled points, that fits each beside "Set up as a texture".
const MIN_WIDTHS = {largeText: 330, browseTitle: 385, browseIcon: 410};

function selectHasSuggestedValues(state) {
  const description = selectSampleDescription(state);
  const params = selectParams(state);
  return (
    Boolean(description?.analysis) &&
    hasValues(params, getSuggestedValues(description, params))
  );
}

/** Browse, and the button that applies the suggested settings. */
export function SheetButtons({onBrowse}) {
  const styles = useStyles();
  const width = getColumnWidth(useTheme());
  const dispatch = useDispatch();
  const kind = useSelector(selectSampleKind);
  const isSetUp = useSelector(selectHasSuggestedValues);
  const isLarge = width >= MIN_WIDTHS.largeText;
  const applySettings = () => {
    if (!isSetUp) {
      dispatch(applySuggestedSettings());
    }
  };
  return (
    <View style={styles.buttons}>
      <Button
        isLarge={isLarge}
        title={width >= MIN_WIDTHS.browseTitle ? 'Browse sounds' : 'Browse'}
        label="Browse sounds"
        icon={width >= MIN_WIDTHS.browseIcon ? Library : undefined}
        style={styles.browseButton}
        onPress={onBrowse}
      />
      <Button
        isLarge={isLarge}
        title={`Set up as a ${kind}`}
        icon={isSetUp ? Check : Sparkles}
        variant={isSetUp ? 'secondary' : 'primary'}
        // Not dimmed, since it then reports the state.
        aria-disabled={isSetUp}
        style={styles.setUpButton}
        onPress={applySettings}
      />
    </View>
  );
}
