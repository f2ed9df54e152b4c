import {useNavigation} from '@react-navigation/native';
import {shallowEqual, useSelector} from 'react-redux';
import {useParameter} from '../../../../hooks/useParameter';
import {ROUTE_NAMES} from '../../../../navigator/config/routeNames';
import {selectModulationRanges} from '../../../../stores/selectors';
import {createId} from '../../../../utils/createId';
import {Knob} from '../../../common/Knob';
import {ModulationRing} from './ModulationRing';

/** A Knob for a parameter or envelope step `path`; other props go to Knob. */
export function ParameterKnob({path, ...props}) {
  const navigation = useNavigation();
  const {definition, value, setValue} = useParameter(path);
  const range = useSelector(
    state => selectModulationRanges(state)[path],
    shallowEqual,
  );
  const matrixJump = {
    label: 'Show in Matrix',
    onPress: () =>
      navigation.navigate(ROUTE_NAMES.matrix, {
        destination: path,
        requestId: createId(),
      }),
  };
  return (
    <Knob
      definition={definition}
      value={value}
      onChange={setValue}
      longPress={definition.isDestination ? matrixJump : undefined}
      renderOverlay={dial =>
        range && <ModulationRing path={path} range={range} {...dial} />
      }
      {...props}
    />
  );
}
