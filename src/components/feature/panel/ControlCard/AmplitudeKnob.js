import {useNavigation} from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import {useSelector} from 'react-redux';
import {DEFAULT_ENVELOPE} from '../../../../constants/parameters';
import {ROUTE_NAMES} from '../../../../navigator/config/routeNames';
import {selectEnvelope} from '../../../../stores/selectors';
import {hasRelease} from '../../../../utils/envelopeEdits';
import {Icon} from '../../../common/Icon';
import {RoundButton} from '../../../common/RoundButton';
import {ParameterKnob} from '../../parameters/ParameterKnob';

function NoReleaseButton({size, isDense, style}) {
  const navigation = useNavigation();
  return (
    <RoundButton
      label="Release: none, because Env 1 loops to its end"
      name="Release"
      valueText="None"
      size={size}
      isDense={isDense}
      style={style}
      onPress={() => navigation.navigate(ROUTE_NAMES.modulators)}>
      <Icon glyph={Repeat} size="iconSmall" tone="textSecondary" />
    </RoundButton>
  );
}

/**
 * Attack is the time of Envelope 1's first step, and Release of its last. With
 * no loop that step ignores the key, so it is named Decay.
 */
export function AmplitudeKnob({path, ...props}) {
  const envelope = useSelector(state => selectEnvelope(state, 0));
  const isAttack = path === 'attack';
  const hasLoop = envelope.loopStart !== null;
  if (!isAttack && hasLoop && !hasRelease(envelope)) {
    return <NoReleaseButton {...props} />;
  }
  const stepIndex = isAttack ? 0 : envelope.steps.length - 1;
  const field = envelope.sync ? 'division' : 'durationMs';
  const lastStepLabel = hasLoop ? 'Release' : 'Decay';
  const label = isAttack ? 'Attack' : lastStepLabel;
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
