import Mic from 'lucide-react-native/icons/mic';
import {useDispatch} from 'react-redux';
import {useServices} from '../../../hooks/useServices';
import {sampleRecorderOpened} from '../../../stores/slices/sampleRecorder';
import {IconButton} from '../../common/IconButton';

/** Renders nothing in a plug-in, which has no microphone. */
export function RecordSampleButton() {
  const dispatch = useDispatch();
  const {instance} = useServices();
  return instance.isPlugin ? null : (
    <IconButton
      icon={Mic}
      label="Record a sample"
      tone="textActive"
      onPress={() => dispatch(sampleRecorderOpened())}
    />
  );
}
