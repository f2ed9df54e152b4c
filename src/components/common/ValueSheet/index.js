import {useForm} from 'react-hook-form';
import {ButtonRow} from '../ButtonRow';
import {Sheet} from '../Sheet';
import {TextField} from '../TextField';
import {
  findTypedValueError,
  formatEditableValue,
  formatRange,
  getTypedUnitName,
  isUnsignedNumber,
  parseValue,
} from './parseValue';

// The decimal pad has no minus sign and no letters. Android has no punctuation
// layout, and shows its text keyboard for that type.
function getKeyboardType(definition) {
  return isUnsignedNumber(definition)
    ? 'decimal-pad'
    : 'numbers-and-punctuation';
}

/** Takes a typed value for a numeric `definition`, and closes. */
export function ValueSheet({
  definition,
  title = definition.label,
  value,
  onChange,
  onClose,
}) {
  const {control, handleSubmit} = useForm({
    defaultValues: {text: formatEditableValue(definition, value)},
  });
  const submitValue = handleSubmit(({text}) => {
    onChange(parseValue(definition, text));
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        control={control}
        name="text"
        rules={{
          validate: text => findTypedValueError(definition, text) ?? true,
        }}
        label={getTypedUnitName(definition)}
        hint={formatRange(definition)}
        keyboardType={getKeyboardType(definition)}
        returnKeyType="done"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitValue}
      />
      <ButtonRow
        buttons={[
          {title: 'Cancel', onPress: onClose},
          {title: 'Set', variant: 'primary', onPress: submitValue},
        ]}
      />
    </Sheet>
  );
}
