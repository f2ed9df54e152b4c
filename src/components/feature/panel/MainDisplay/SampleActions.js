import FolderOpen from 'lucide-react-native/icons/folder-open';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {LIMITS} from '../../../../constants/limits';
import {
  selectFileImport,
  selectHasSoundSource,
} from '../../../../stores/selectors';
import {
  acceptSampleTrim,
  dismissSampleImport,
  pickSample,
} from '../../../../stores/thunks/sample';
import {Button} from '../../../common/Button';
import {ConfirmSheet} from '../../../common/ConfirmSheet';
import {IconButton} from '../../../common/IconButton';
import {RecordSampleButton} from '../../sampleRecorder/RecordSampleButton';
import {useStyles} from './style';

const MAX_LENGTH = `${LIMITS.maxSampleSeconds} s`;

export function SampleActions({isNarrow}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const hasSoundSource = useSelector(selectHasSoundSource);
  const {status, file} = useSelector(selectFileImport);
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
