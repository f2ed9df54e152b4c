import Trash2 from 'lucide-react-native/icons/trash-2';
import {useDispatch} from 'react-redux';
import {modSlotRemoved} from '../../../stores/slices/patch';
import {formatRoute} from '../../../utils/modSlots';
import {IconButton} from '../../common/IconButton';

export function DeleteSlotButton({slot}) {
  const dispatch = useDispatch();
  return (
    <IconButton
      icon={Trash2}
      label={`Delete ${formatRoute(slot)}`}
      isPlain
      onPress={() => dispatch(modSlotRemoved({id: slot.id}))}
    />
  );
}
