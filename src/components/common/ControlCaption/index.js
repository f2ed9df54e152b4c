import {Pressable} from 'react-native';
import {useTheme} from '../../../hooks/useTheme';
import {Typography} from '../Typography';
import {useStyles} from './style';

/**
 * The name and value under a round control. Screen readers get both, and the
 * `onPress` action, from the control itself.
 */
export function ControlCaption({name, valueText, isActive, isDense, onPress}) {
  const styles = useStyles();
  const {spacing} = useTheme();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      hitSlop={{top: spacing.xs + spacing.xxs, bottom: spacing.sm}}
      onPress={onPress}
      style={({pressed}) => [styles.caption, pressed && styles.pressed]}>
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
    </Pressable>
  );
}
