import {useContext} from 'react';
import {Pressable} from 'react-native';
import {MultiTouchContext} from '../../../context/MultiTouchContext';
import {MultiTouchPressable} from './MultiTouchPressable';
import {useStyles} from './style';

/** The base of every tappable control: a full touch target that shows a press. */
export function Touchable({label, isDisabled = false, style, ...props}) {
  const styles = useStyles();
  const Component = useContext(MultiTouchContext)
    ? MultiTouchPressable
    : Pressable;
  return (
    <Component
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
