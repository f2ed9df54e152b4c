import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import {useState} from 'react';
import {useParameter} from '../../../../hooks/useParameter';
import {formatValue} from '../../../../utils/formatValue';
import {Button} from '../../../common/Button';
import {EnumSheet} from '../../../common/EnumSheet';

/** A pill that opens an enum parameter's options; `prefix` precedes the value. */
export function ParameterPicker({path, prefix = '', ...props}) {
  const {definition, value, setValue} = useParameter(path);
  const [isOpen, setIsOpen] = useState(false);
  const valueText = formatValue(definition, value);
  return (
    <>
      <Button
        title={`${prefix}${valueText}`}
        label={`${definition.label}: ${valueText}`}
        icon={ChevronsUpDown}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <EnumSheet
          definition={definition}
          value={value}
          onChange={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
