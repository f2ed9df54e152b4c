import {ParameterKnob} from '../parameters/ParameterKnob';
import {useRegionEdit} from './useRegionEdit';

/** A knob for `regionStart` or `regionEnd` that keeps a loop's beat count right. */
export function RegionKnob(props) {
  const editRegion = useRegionEdit();
  return (
    <ParameterKnob
      {...props}
      onChange={(value, gestureId) =>
        editRegion({[props.path]: value}, gestureId)
      }
    />
  );
}
