import {useSelector} from 'react-redux';
import {useEngineStatusValue} from '../../../../hooks/useEngineStatus';
import {useOpenSheet} from '../../../../hooks/useOpenSheet';
import {useParameter} from '../../../../hooks/useParameter';
import {selectParams, selectSampleKind} from '../../../../stores/selectors';
import {Stepper} from '../../../common/Stepper';
import {Touchable} from '../../../common/Touchable';
import {Typography} from '../../../common/Typography';
import {ValueSheet} from '../../../common/ValueSheet';
import {getRegion, MIN_REGION_SECONDS} from '../region';
import {SettingRow} from '../SettingRow';
import {useStyles} from './style';

function formatTempoDetail(state, analysis, clockBpm) {
  const params = selectParams(state);
  const {start, end} = getRegion(analysis, params);
  const regionSeconds = Math.max(end - start, MIN_REGION_SECONDS);
  const recordedBpm = Math.round((60 * params.beatCount) / regionSeconds);
  if (params.scanSync) {
    const playedBpm = Math.round(clockBpm * Math.abs(params.scanSpeed));
    return `${recordedBpm} BPM, playing at ${playedBpm}`;
  }
  return selectSampleKind(state) === 'loop'
    ? `${recordedBpm} BPM, not synced`
    : 'Used by Scan sync';
}

export function BeatCountRow({analysis}) {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const {definition, value, setValue} = useParameter('beatCount');
  const clockBpm = useEngineStatusValue(status => Math.round(status.tempoBpm));
  const detail = useSelector(state =>
    formatTempoDetail(state, analysis, clockBpm),
  );
  return (
    <SettingRow isFirst title={definition.label} detail={detail}>
      <Stepper
        name="Beats"
        value={value}
        min={definition.min}
        max={definition.max}
        onChange={setValue}>
        <Touchable
          label={`${definition.label}: ${value}`}
          aria-live="polite"
          style={styles.beatCount}
          onPress={() =>
            openSheet(ValueSheet, {definition, value, onChange: setValue})
          }>
          <Typography variant="value">{value}</Typography>
        </Touchable>
      </Stepper>
    </SettingRow>
  );
}
