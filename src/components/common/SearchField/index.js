import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {useFontScalingProps} from '../../../hooks/useFontScalingProps';
import {useTheme} from '../../../hooks/useTheme';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {useStyles} from './style';

export function SearchField({label, placeholder, value, onChange, style}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const fontScalingProps = useFontScalingProps();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <View style={[styles.pill, isFocused && styles.focusedPill]} />
      <Icon glyph={Search} size="iconSmall" tone="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        {...fontScalingProps}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          isPlain
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
