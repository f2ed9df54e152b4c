import {Text} from 'react-native';
import {useTheme} from '../../../hooks/useTheme';

// Controls have fixed heights; the UI scale setting enlarges beyond this.
export const MAX_FONT_MULTIPLIER = 1.2;

/** `variant` names a theme text style, and `tone` a theme colour. */
export function Typography({variant = 'body', tone = 'text', style, ...props}) {
  const {text, colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
      style={[text[variant], {color: colors[tone]}, style]}
      {...props}
    />
  );
}
