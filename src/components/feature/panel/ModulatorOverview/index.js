import {View} from 'react-native';
import {LIMITS} from '../../../../constants/limits';
import {Typography} from '../../../common/Typography';
import {EnvelopeGraph} from '../../modulators/EnvelopeGraph';
import {LfoGraph} from '../../modulators/LfoGraph';
import {useStyles} from './style';

const KINDS = {
  env: {Graph: EnvelopeGraph, name: 'Env', count: LIMITS.envelopeCount},
  lfo: {Graph: LfoGraph, name: 'LFO', count: LIMITS.lfoCount},
};

/** Every envelope or every LFO; `kind` is a `mainDisplay` value. */
export function ModulatorOverview({kind, hasTwoRows}) {
  const styles = useStyles();
  const {Graph, name, count} = KINDS[kind];
  const rowCount = hasTwoRows && count > 2 ? 2 : 1;
  const cellStyle = {
    width: `${(100 * rowCount) / count}%`,
    height: `${100 / rowCount}%`,
  };
  return (
    <View style={styles.grid}>
      {Array.from({length: count}, (_, index) => (
        <View key={`${kind}${index}`} style={[styles.cell, cellStyle]}>
          <View style={styles.tile}>
            <Typography
              variant="caption"
              tone="textSecondary"
              style={styles.name}>
              {`${name} ${index + 1}`}
            </Typography>
            <Graph index={index} />
          </View>
        </View>
      ))}
    </View>
  );
}
