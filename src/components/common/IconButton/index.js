import {View} from 'react-native';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {useStyles} from './style';

/** `isPlain` drops the round background. */
export function IconButton({
  icon,
  tone,
  isPlain = false,
  isFilled,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.target, style]} {...props}>
      <View style={!isPlain && styles.circle}>
        <Icon
          glyph={icon}
          isFilled={isFilled}
          size={isPlain ? 'icon' : 'iconSmall'}
          tone={tone ?? (isPlain ? 'textSecondary' : 'text')}
        />
      </View>
    </Touchable>
  );
}
