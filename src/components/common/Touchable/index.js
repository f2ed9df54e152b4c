import {getActivationProps} from '../activationProps';
import {PressArea} from '../PressArea';
import {useStyles} from './style';

/** The base of every tappable control: a full, labelled touch target. */
export function Touchable({label, isDisabled, onPress, style, ...props}) {
  const styles = useStyles();
  return (
    <PressArea
      {...getActivationProps({label, isDisabled, onActivate: onPress})}
      tabIndex={0}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.target, style]}
      {...props}
    />
  );
}
