import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {findModulationSource} from '../../../constants/parameters';
import {selectIsMatrixFull} from '../../../stores/selectors';
import {modSlotAdded} from '../../../stores/slices/patch';
import {createRoutedSlot} from '../../../utils/modSlots';
import {Button} from '../../common/Button';
import {IconButton} from '../../common/IconButton';
import {DestinationSheet} from '../matrix/DestinationSheet';

export function AddRouteButton({source, isIconOnly = false}) {
  const dispatch = useDispatch();
  const isFull = useSelector(selectIsMatrixFull);
  const [isPicking, setIsPicking] = useState(false);
  const title = `Route ${findModulationSource(source).label}`;
  const Trigger = isIconOnly ? IconButton : Button;
  const addRoute = destination =>
    dispatch(modSlotAdded({slot: createRoutedSlot(source, destination)}));
  return (
    <>
      <Trigger
        {...(!isIconOnly && {title: isFull ? 'Matrix full' : 'Route'})}
        label={title}
        icon={Plus}
        isDisabled={isFull}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DestinationSheet
          title={`${title} to`}
          onChange={addRoute}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
