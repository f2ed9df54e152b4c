import {View} from 'react-native';
import {Typography} from '../Typography';
import {useStyles} from './style';

/** `accessory` sits opposite the title. */
export function Card({
  title,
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
          <Typography role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Typography>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}
