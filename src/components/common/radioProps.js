/** The Touchable props of one `{value, label}` option in a radio group. */
export function getRadioProps(option, selectedValue, onChange) {
  return {
    role: 'radio',
    label: option.label,
    'aria-checked': option.value === selectedValue,
    onPress: () => onChange(option.value),
  };
}
