import {View} from 'react-native';
import {formatNoteName} from '../../../../utils/noteName';
import {clamp} from '../../../../utils/parameterScale';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

const RANGE_DB = 66;

/** The input's level, then the note that it sings or a clip warning. */
export function InputMeter({level, note, isClipping}) {
  const styles = useStyles();
  const scaleX = clamp(1 + (20 * Math.log10(level)) / RANGE_DB, 0, 1);
  const noteName = note >= 0 ? formatNoteName(note) : '–';
  return (
    <View style={styles.row}>
      <Typography variant="label" tone="textSecondary">
        Input
      </Typography>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            isClipping && styles.clippedBar,
            {transform: [{scaleX}]},
          ]}
        />
      </View>
      <Typography
        variant="value"
        tone={isClipping ? 'danger' : note >= 0 ? 'text' : 'textSecondary'}
        numberOfLines={1}
        style={styles.readout}>
        {isClipping ? 'Clip' : noteName}
      </Typography>
    </View>
  );
}
