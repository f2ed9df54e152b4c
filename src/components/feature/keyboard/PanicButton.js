import VolumeX from 'lucide-react-native/icons/volume-x';
import {useServices} from '../../../hooks/useServices';
import {Button} from '../../common/Button';
import {IconButton} from '../../common/IconButton';

export function PanicButton({isCompact = false, style}) {
  const {audioEngine} = useServices();
  const panic = () => audioEngine.panic();
  return isCompact ? (
    <IconButton icon={VolumeX} label="Panic" onPress={panic} />
  ) : (
    <Button title="Panic" style={style} onPress={panic} />
  );
}
