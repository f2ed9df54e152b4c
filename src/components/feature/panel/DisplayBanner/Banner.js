import {useEffect} from 'react';
import {AccessibilityInfo, ActivityIndicator, View} from 'react-native';
import {useTheme} from '../../../../hooks/useTheme';
import {Icon} from '../../../common/Icon';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

/** With no `icon` it shows a spinner; `children` are its actions. */
export function Banner({icon, title, detail, isError = false, children}) {
  const styles = useStyles();
  const {colors} = useTheme();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View style={[styles.banner, isError && styles.error]}>
      {icon ? (
        <Icon glyph={icon} tone={isError ? 'danger' : 'textActive'} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.accent} />
      )}
      <View accessible role={isError ? 'alert' : 'status'} style={styles.text}>
        <Typography variant="control" numberOfLines={3}>
          {title}
        </Typography>
        {detail && (
          <Typography
            variant="label"
            tone="textSecondary"
            numberOfLines={isError ? 4 : 2}>
            {detail}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}
