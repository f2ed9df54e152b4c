import {useParameter} from '../../../../hooks/useParameter';
import {SegmentedControl} from '../../../common/SegmentedControl';

/** For an enum parameter whose few options fit in a row. */
export function ParameterSegments({path, ...props}) {
  const {definition, value, setValue} = useParameter(path);
  return (
    <SegmentedControl
      label={definition.label}
      options={definition.options}
      value={value}
      onChange={setValue}
      {...props}
    />
  );
}
