import {View} from 'react-native';
import {Icon} from '../Icon';
import {Typography} from '../Typography';
import {useStyles} from './style';

/** `icon` precedes the title, and `accessory` sits opposite it. */
export function Card({
  title,
  icon,
  accessory,
  isHighlighted = false,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, isHighlighted && styles.highlighted, style]}
      {...props}>
      {title !== undefined && (
        <View style={styles.header}>
          {icon && (
            <View style={styles.badge}>
              <Icon glyph={icon} size="iconSmall" tone="textActive" />
            </View>
          )}
          <Typography
            role="heading"
            variant="heading"
            numberOfLines={1}
            style={styles.title}>
            {title}
          </Typography>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}
