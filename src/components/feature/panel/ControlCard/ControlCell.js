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
import {FilterShapeButton} from './FilterShapeButton';

const FILTER_PATH = /^filters\.(\d)\.(\w+)$/;

function SwitchCell({path, ...props}) {
  const {definition, value, setValue} = useParameter(path);
  return (
    <RoundButton
      role="switch"
      label={definition.label}
      aria-checked={value}
      name={definition.shortLabel}
      valueText={formatValue(definition, value)}
      isOn={value}
      onPress={() => setValue(!value)}
      {...props}>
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

function DelayTimeKnob({path, ...props}) {
  const isSynced = useSelector(state => selectParam(state, 'delaySync'));
  return <ParameterKnob path={isSynced ? 'delayDivision' : path} {...props} />;
}

/** A filter that is off keeps its controls, without their colour. */
function FilterCell({path, ...props}) {
  const {colors} = useTheme();
  const [, index, field] = FILTER_PATH.exec(path);
  const isEnabled = useSelector(
    state => selectParams(state).filters[index].enabled,
  );
  const Control = ['type', 'poles'].includes(field)
    ? FilterShapeButton
    : ParameterKnob;
  return (
    <Control
      path={path}
      color={isEnabled ? undefined : colors.textSecondary}
      {...props}
    />
  );
}

const SPECIAL_CELLS = {
  attack: AmplitudeKnob,
  release: AmplitudeKnob,
  delayTimeMs: DelayTimeKnob,
};

function chooseCell(path) {
  if (SPECIAL_CELLS[path]) {
    return SPECIAL_CELLS[path];
  }
  if (findParameter(path).type === 'bool') {
    return SwitchCell;
  }
  return FILTER_PATH.test(path) ? FilterCell : ParameterKnob;
}

export function ControlCell(props) {
  const Cell = chooseCell(props.path);
  return <Cell {...props} />;
}
