import {PressArea} from '../PressArea';
import {Typography} from '../Typography';
import {useStyles} from './style';

/**
 * The name and value under a round control. Screen readers get both, and the
 * `onPress` action, from the control itself.
 */
export function ControlCaption({name, valueText, isActive, isDense, ...props}) {
  const styles = useStyles();
  return (
    <PressArea style={styles.caption} {...props}>
      <Typography
        variant={isDense ? 'caption' : 'label'}
        tone="textSecondary"
        numberOfLines={1}>
        {name}
      </Typography>
      <Typography
        variant={isDense ? 'smallValue' : 'value'}
        tone={isActive ? 'textActive' : 'text'}
        numberOfLines={1}>
        {valueText}
      </Typography>
    </PressArea>
  );
}
