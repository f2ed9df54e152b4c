import Power from 'lucide-react-native/icons/power';
import {useSelector} from 'react-redux';
import {findParameter, SYNC_PATHS} from '../../../../constants/parameters';
import {useParameter} from '../../../../hooks/useParameter';
import {useTheme} from '../../../../hooks/useTheme';
import {selectParam, selectParams} from '../../../../stores/selectors';
import {formatValue} from '../../../../utils/formatValue';
import {Icon} from '../../../common/Icon';
import {RoundButton} from '../../../common/RoundButton';
import {ParameterKnob} from '../../parameters/ParameterKnob';
import {RegionKnob} from '../../sample/RegionKnob';
import {AmplitudeKnob} from './AmplitudeKnob';
import {DelayDivisionKnob} from './DelayDivisionKnob';
import {OptionButton} from './OptionButton';

const FILTER_PATH = /^filters\.(\d)\./;
const OPTION_BUTTON_PATH = /(\.type|\.poles|^scanMode|^voiceMode)$/;
const SYNCABLE_PARAMETERS = {
  delayTimeMs: {
    divisionPath: 'delayDivision',
    DivisionKnob: DelayDivisionKnob,
  },
  grainRate: {
    divisionPath: 'grainRateDivision',
    DivisionKnob: ParameterKnob,
  },
};

function SwitchCell({path, size, isDense, style}) {
  const {definition, value, setValue} = useParameter(path);
  return (
    <RoundButton
      role="switch"
      label={definition.label}
      aria-checked={value}
      name={definition.shortLabel}
      valueText={formatValue(definition, value)}
      isOn={value}
      size={size}
      isDense={isDense}
      style={style}
      onPress={() => setValue(!value)}>
      <Icon
        glyph={Power}
        size="iconSmall"
        tone={value ? 'textActive' : 'textSecondary'}
      />
    </RoundButton>
  );
}

/** Turns through divisions in place of its own value while it is synced. */
function SyncableKnob({path, ...props}) {
  const {divisionPath, DivisionKnob} = SYNCABLE_PARAMETERS[path];
  const isSynced = useSelector(state => selectParam(state, SYNC_PATHS[path]));
  const Control = isSynced ? DivisionKnob : ParameterKnob;
  return (
    <Control
      path={isSynced ? divisionPath : path}
      name={findParameter(path).shortLabel}
      {...props}
    />
  );
}

function PlainCell(props) {
  const Control = OPTION_BUTTON_PATH.test(props.path)
    ? OptionButton
    : ParameterKnob;
  return <Control {...props} />;
}

/** A filter that is off keeps its controls, without their colour. */
function FilterCell({color, ...props}) {
  const {colors} = useTheme();
  const [, index] = FILTER_PATH.exec(props.path);
  const isEnabled = useSelector(
    state => selectParams(state).filters[index].enabled,
  );
  return (
    <PlainCell color={isEnabled ? color : colors.sliderTrack} {...props} />
  );
}

function chooseCell(path) {
  if (path === 'attack' || path === 'release') {
    return AmplitudeKnob;
  }
  if (path === 'regionStart' || path === 'regionEnd') {
    return RegionKnob;
  }
  if (path in SYNCABLE_PARAMETERS) {
    return SyncableKnob;
  }
  if (findParameter(path).type === 'bool') {
    return SwitchCell;
  }
  return FILTER_PATH.test(path) ? FilterCell : PlainCell;
}

/** The control for one entry of a card's `rows`. */
export function ControlCell(props) {
  const Cell = chooseCell(props.path);
  return <Cell {...props} />;
}
