import {Pressable} from 'react-native';
import {useStyles} from './style';

/** The base of every tappable control: a full touch target that shows a press. */
export function Touchable({label, isDisabled = false, style, ...props}) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}
