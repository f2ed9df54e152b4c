import {View} from 'react-native';
import {useTheme} from '../../../hooks/useTheme';
import {Icon} from '../Icon';
import {Typography} from '../Typography';
import {useStyles} from './style';

/** Says why there is nothing to show; `children` are the next actions. */
export function EmptyState({icon, title, detail, children}) {
  const styles = useStyles();
  const {layout} = useTheme();
  return (
    <View style={styles.container}>
      {!layout.isShort && (
        <View style={styles.badge}>
          <Icon glyph={icon} size="iconLarge" tone="textActive" />
        </View>
      )}
      <Typography variant="heading" style={[styles.text, styles.title]}>
        {title}
      </Typography>
      {detail && (
        <Typography variant="detail" tone="textSecondary" style={styles.text}>
          {detail}
        </Typography>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
