import {useParameter} from '../../../../hooks/useParameter';
import {ToggleButton} from '../../../common/ToggleButton';

export function ParameterToggle({path, ...props}) {
  const {definition, value, setValue} = useParameter(path);
  return (
    <ToggleButton
      title={definition.shortLabel}
      label={definition.label}
      isOn={value}
      onChange={setValue}
      {...props}
    />
  );
}
