import {View} from 'react-native';
import {Typography} from '../Typography';
import {useStyles} from './style';

/** A title (text or an element) over a detail line, between `leading` and `children`. */
export function ListItem({leading, title, detail, style, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      {leading}
      <View style={[styles.text, leading && styles.indentedText]}>
        {typeof title === 'string' ? (
          <Typography variant="bodyStrong" numberOfLines={1}>
            {title}
          </Typography>
        ) : (
          title
        )}
        {detail ? (
          <Typography variant="detail" tone="textSecondary" numberOfLines={1}>
            {detail}
          </Typography>
        ) : null}
      </View>
      {children}
    </View>
  );
}
