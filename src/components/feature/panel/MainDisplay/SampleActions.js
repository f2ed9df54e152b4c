import FolderOpen from 'lucide-react-native/icons/folder-open';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  selectFileImport,
  selectHasSoundSource,
} from '../../../../stores/selectors';
import {pickSample} from '../../../../stores/thunks/sample';
import {Button} from '../../../common/Button';
import {IconButton} from '../../../common/IconButton';
import {RecordSampleButton} from '../../sampleRecorder/RecordSampleButton';
import {useStyles} from './style';

export function SampleActions({isNarrow}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const hasSoundSource = useSelector(selectHasSoundSource);
  const {status} = useSelector(selectFileImport);
  const loadProps = {
    icon: FolderOpen,
    isDisabled: status === 'decoding',
    onPress: () => dispatch(pickSample()),
  };
  return (
    <View style={styles.actions}>
      <RecordSampleButton />
      {isNarrow ? (
        <IconButton
          label="Load sample"
          tone={hasSoundSource ? undefined : 'accent'}
          {...loadProps}
        />
      ) : (
        <Button
          title="Load sample"
          variant={hasSoundSource ? 'secondary' : 'primary'}
          style={styles.loadButton}
          {...loadProps}
        />
      )}
    </View>
  );
}
