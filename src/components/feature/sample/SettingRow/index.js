import {View} from 'react-native';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

/** A title and a `detail` beside their control, which is `children`. */
export function SettingRow({title, detail, isFirst = false, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, !isFirst && styles.followingRow]}>
      <View accessible style={styles.text}>
        <Typography>{title}</Typography>
        {detail && (
          <Typography variant="label" tone="textSecondary">
            {detail}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}
