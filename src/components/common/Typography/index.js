import {Text} from 'react-native';
import {useFontScalingProps} from '../../../hooks/useFontScalingProps';
import {useTheme} from '../../../hooks/useTheme';

/** `variant` names a theme text style, and `tone` a theme colour. */
export function Typography({variant = 'body', tone = 'text', style, ...props}) {
  const {text, colors} = useTheme();
  const fontScalingProps = useFontScalingProps();
  return (
    <Text
      {...fontScalingProps}
      style={[text[variant], {color: colors[tone]}, style]}
      {...props}
    />
  );
}
