import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useDispatch, useSelector} from 'react-redux';
import {selectFilter} from '../../../../stores/presetSelectors';
import {dialogOpened} from '../../../../stores/slices/presets';
import {Icon} from '../../../common/Icon';
import {Touchable} from '../../../common/Touchable';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

export function UnreadableFilesBanner() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const fileCount = useSelector(state => state.presets.unreadableFiles.length);
  const isUserBank = useSelector(state => selectFilter(state).bank === 'user');
  if (fileCount === 0 || !isUserBank) {
    return null;
  }
  const message = `${fileCount} preset ${fileCount === 1 ? 'file' : 'files'} can't be read`;
  return (
    <Touchable
      label={message}
      onPress={() => dispatch(dialogOpened({type: 'unreadableFiles'}))}
      style={styles.banner}>
      <Icon glyph={TriangleAlert} size="iconSmall" tone="danger" />
      <Typography variant="control" style={styles.message}>
        {message}
      </Typography>
      <Icon glyph={ChevronRight} size="iconSmall" tone="textSecondary" />
    </Touchable>
  );
}
