import Power from 'lucide-react-native/icons/power';
import {useSelector} from 'react-redux';
import {
  DEFAULT_ENVELOPE,
  findParameter,
} from '../../../../constants/parameters';
import {useParameter} from '../../../../hooks/useParameter';
import {useTheme} from '../../../../hooks/useTheme';
import {selectParam, selectParams} from '../../../../stores/selectors';
import {formatValue} from '../../../../utils/formatValue';
import {Icon} from '../../../common/Icon';
import {RoundButton} from '../../../common/RoundButton';
import {ParameterKnob} from '../../parameters/ParameterKnob';
import {OptionButton} from './OptionButton';

const FILTER_PATH = /^filters\.(\d)\./;
const OPTION_BUTTON_PATH = /(\.type|\.poles|^scanMode|^voiceMode)$/;
const SYNCABLE_PARAMETERS = {
  delayTimeMs: {syncPath: 'delaySync', divisionPath: 'delayDivision'},
  grainRate: {syncPath: 'grainRateSync', divisionPath: 'grainRateDivision'},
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

/** Attack is the time of Envelope 1's first step, and Release of its last. */
function AmplitudeKnob({path, ...props}) {
  const isAttack = path === 'attack';
  const stepIndex = useSelector(state =>
    isAttack ? 0 : selectParams(state).envelopes[0].steps.length - 1,
  );
  const isSynced = useSelector(state => selectParam(state, 'envelopes.0.sync'));
  const field = isSynced ? 'division' : 'durationMs';
  const label = isAttack ? 'Attack' : 'Release';
  return (
    <ParameterKnob
      path={`envelopes.0.steps.${stepIndex}.${field}`}
      label={label}
      name={label}
      defaultValue={DEFAULT_ENVELOPE.steps.at(isAttack ? 0 : -1)[field]}
      {...props}
    />
  );
}

/** Turns through divisions in place of its own value while it is synced. */
function SyncableKnob({path, ...props}) {
  const {syncPath, divisionPath} = SYNCABLE_PARAMETERS[path];
  const isSynced = useSelector(state => selectParam(state, syncPath));
  return (
    <ParameterKnob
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
