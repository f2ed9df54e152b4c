import FolderOpen from 'lucide-react-native/icons/folder-open';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {LIMITS} from '../../../../constants/limits';
import {
  selectFileImport,
  selectHasGrainSource,
  selectSample,
} from '../../../../stores/selectors';
import {sampleRemoved} from '../../../../stores/slices/patch';
import {
  acceptSampleTrim,
  dismissSampleImport,
  pickSample,
} from '../../../../stores/thunks/sample';
import {Button} from '../../../common/Button';
import {ConfirmSheet} from '../../../common/ConfirmSheet';
import {IconButton} from '../../../common/IconButton';
import {useStyles} from './style';

const MAX_LENGTH = `${LIMITS.maxSampleSeconds} s`;

export function SampleActions({isNarrow}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const hasSample = useSelector(state => selectSample(state) !== null);
  const hasGrainSource = useSelector(selectHasGrainSource);
  const {status, file} = useSelector(selectFileImport);
  const loadProps = {
    icon: FolderOpen,
    isDisabled: status === 'decoding',
    onPress: () => dispatch(pickSample()),
  };
  return (
    <View style={styles.actions}>
      {hasSample && (
        <IconButton
          icon={Trash2}
          label="Remove sample"
          tone="textSecondary"
          onPress={() => dispatch(sampleRemoved())}
        />
      )}
      {isNarrow ? (
        <IconButton label="Load sample" tone="textActive" {...loadProps} />
      ) : (
        <Button
          title="Load sample"
          variant={hasGrainSource ? 'secondary' : 'primary'}
          {...loadProps}
        />
      )}
      {status === 'tooLong' && (
        <ConfirmSheet
          title="Trim this sample?"
          message={`“${file.name}” is longer than ${MAX_LENGTH}. Sirocco can load its first ${MAX_LENGTH}; your file stays as it is.`}
          confirmTitle={`Trim to ${MAX_LENGTH}`}
          onConfirm={() => dispatch(acceptSampleTrim())}
          onClose={() => dispatch(dismissSampleImport())}
        />
      )}
    </View>
  );
}
