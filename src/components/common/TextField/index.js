import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {TextInput} from 'react-native-gesture-handler';
import {useFontScalingProps} from '../../../hooks/useFontScalingProps';
import {useServices} from '../../../hooks/useServices';
import {useTheme} from '../../../hooks/useTheme';
import {useTextFieldRegistration} from '../Sheet';
import {Typography} from '../Typography';
import {useStyles} from './style';

/** A react-hook-form field inside a Sheet, with its label and its error. */
export function TextField({control, name, rules, label, hint, ...inputProps}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const fontScalingProps = useFontScalingProps();
  useTextFieldRegistration();
  // An app extension reports an empty keyboard frame at the top of the screen,
  // and BottomSheetTextInput would shrink its sheet to fit above that.
  const Input = useServices().instance.isPlugin
    ? TextInput
    : BottomSheetTextInput;
  const {field, fieldState} = useController({control, name, rules});
  const {error} = fieldState;
  return (
    <View style={styles.field}>
      <Typography variant="label" tone="textSecondary">
        {label}
      </Typography>
      <Input
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        keyboardAppearance="dark"
        {...fontScalingProps}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        style={[styles.input, error && styles.invalidInput]}
        {...inputProps}
      />
      {(error || hint) && (
        <Typography
          role={error && 'alert'}
          variant="label"
          tone={error ? 'danger' : 'textSecondary'}>
          {error?.message ?? hint}
        </Typography>
      )}
    </View>
  );
}
