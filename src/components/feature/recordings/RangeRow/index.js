import {View} from 'react-native';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

function TimeLabel({name, text, ...props}) {
  const styles = useStyles();
  return (
    <View accessible style={styles.time} {...props}>
      <Typography variant="detail" tone="textSecondary">
        {name}
      </Typography>
      <Typography variant="value">{text}</Typography>
    </View>
  );
}

/**
 * The times under a waveform, with `children` as its buttons. `start` and `end`
 * each hold a `text` and any accessibility props.
 */
export function RangeRow({start, end, children}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <TimeLabel name="Start" {...start} />
      <TimeLabel name="End" {...end} />
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}
