import {View} from 'react-native';
import {Icon} from '../../../common/Icon';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

/** Replaces the waveform. */
export function RecorderMessage({icon, title, detail}) {
  const styles = useStyles();
  return (
    <View accessible role="alert" style={styles.container}>
      <View style={styles.badge}>
        <Icon glyph={icon} tone="textActive" />
      </View>
      <Typography variant="bodyStrong" style={styles.text}>
        {title}
      </Typography>
      <Typography variant="detail" tone="textSecondary" style={styles.text}>
        {detail}
      </Typography>
    </View>
  );
}
