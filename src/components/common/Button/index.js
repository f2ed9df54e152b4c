import {View} from 'react-native';
import {GradientFill} from '../GradientFill';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {Typography} from '../Typography';
import {useStyles} from './style';

const TONES = {
  primary: 'textOnAccent',
  secondary: 'textActive',
  danger: 'danger',
};

/** `label` replaces `title` for screen readers. */
export function Button({
  title,
  label = title,
  icon,
  variant = 'secondary',
  isLarge = false,
  ...props
}) {
  const styles = useStyles();
  const tone = TONES[variant];
  return (
    <Touchable label={label} {...props}>
      <View style={[styles.pill, styles[variant], isLarge && styles.large]}>
        {variant === 'primary' && <GradientFill />}
        {icon && <Icon glyph={icon} size="iconSmall" tone={tone} />}
        <Typography
          variant={isLarge ? 'bodyStrong' : 'control'}
          tone={tone}
          numberOfLines={1}
          style={styles.title}>
          {title}
        </Typography>
      </View>
    </Touchable>
  );
}
