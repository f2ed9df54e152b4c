import {View} from 'react-native';
import {useOpenSheet} from '../../../../hooks/useOpenSheet';
import {useParameter} from '../../../../hooks/useParameter';
import {useTheme} from '../../../../hooks/useTheme';
import {formatValue} from '../../../../utils/formatValue';
import {getSourceColor} from '../../../../utils/modulation';
import {SelectButton} from '../../../common/SelectButton';
import {Typography} from '../../../common/Typography';
import {SourceSheet} from '../../matrix/SourceSheet';
import {ParameterToggle} from '../../parameters/ParameterToggle';
import {ModulatorKnobs} from '../ModulatorKnobs';
import {ModulatorLayout} from '../ModulatorLayout';
import {HISTORY_SECONDS, SampleHoldGraph} from '../SampleHoldGraph';
import {useStyles} from './style';

function SourcePicker() {
  const styles = useStyles();
  const {colors} = useTheme();
  const {definition, value, setValue} = useParameter('sh.source');
  const openSheet = useOpenSheet();
  return (
    <View style={styles.column}>
      <SelectButton
        label={definition.label}
        title={formatValue(definition, value)}
        color={getSourceColor(colors, value)}
        onPress={() =>
          openSheet(SourceSheet, {
            title: definition.label,
            value,
            excludedSource: 'sh',
            onChange: setValue,
          })
        }
      />
      <Typography variant="label" tone="textSecondary">
        Source
      </Typography>
    </View>
  );
}

export function SampleHoldEditor({source}) {
  const styles = useStyles();
  const isSynced = useParameter('sh.sync').value;
  return (
    <ModulatorLayout
      source={source}
      title="Sample and hold"
      detail={`The last ${HISTORY_SECONDS} seconds`}
      controls={
        <View style={styles.row}>
          <SourcePicker />
          <ModulatorKnobs
            source={source}
            paths={[isSynced ? 'sh.division' : 'sh.rateHz']}
          />
          <View style={styles.column}>
            <ParameterToggle path="sh.sync" />
            <Typography variant="label" tone="textSecondary">
              {isSynced ? 'To the tempo' : 'Free rate'}
            </Typography>
          </View>
        </View>
      }>
      <SampleHoldGraph />
    </ModulatorLayout>
  );
}
