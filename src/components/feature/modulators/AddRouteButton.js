import Plus from 'lucide-react-native/icons/plus';
import {findModulationSource} from '../../../constants/parameters';
import {useAddRoute} from '../../../hooks/useAddRoute';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {Button} from '../../common/Button';
import {IconButton} from '../../common/IconButton';
import {DestinationSheet} from '../matrix/DestinationSheet';

export function AddRouteButton({source, isIconOnly = false}) {
  const {isFull, addRoute} = useAddRoute(source);
  const openSheet = useOpenSheet();
  const title = `Route ${findModulationSource(source).label}`;
  const Trigger = isIconOnly ? IconButton : Button;
  return (
    <Trigger
      {...(!isIconOnly && {title: isFull ? 'Matrix full' : 'Route'})}
      label={title}
      icon={Plus}
      isDisabled={isFull}
      onPress={() =>
        openSheet(DestinationSheet, {title: `${title} to`, onChange: addRoute})
      }
    />
  );
}
