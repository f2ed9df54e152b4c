import {useMemo} from 'react';
import {LIMITS} from '../../../../constants/limits';
import {useEngineStatusValue} from '../../../../hooks/useEngineStatus';
import {useParameter} from '../../../../hooks/useParameter';
import {getDivisionBeats} from '../../../../utils/divisions';
import {ParameterKnob} from '../../parameters/ParameterKnob';

/** Returns the beats that the delay plays: the engine halves a time until it fits. */
function fitDelayBeats(beats, maxBeats) {
  return beats > maxBeats ? fitDelayBeats(beats / 2, maxBeats) : beats;
}

/** Offers and shows only the divisions that fit the delay at the present tempo. */
export function DelayDivisionKnob(props) {
  const {definition, value} = useParameter(props.path);
  // Every division above 1 beat is a whole number of sixths, so a drifting tempo renders nothing.
  const maxBeats = useEngineStatusValue(
    ({tempoBpm}) =>
      Math.floor((6 * LIMITS.maxDelaySeconds * tempoBpm) / 60) / 6,
  );
  const playableDefinition = useMemo(
    () => ({
      ...definition,
      options: definition.options.filter(({beats}) => beats <= maxBeats),
    }),
    [definition, maxBeats],
  );
  const playedBeats = fitDelayBeats(getDivisionBeats(value), maxBeats);
  const played = definition.options.find(({beats}) => beats === playedBeats);
  return (
    <ParameterKnob
      {...props}
      definition={playableDefinition}
      value={played.value}
    />
  );
}
