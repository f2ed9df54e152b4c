import {useCallback, useEffect} from 'react';
import {View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {useEngineStatusValue} from '../../../../hooks/useEngineStatus';
import {useServices} from '../../../../hooks/useServices';
import {SystemGestureExclusion} from '../../../common/SystemGestureExclusion';
import {useStyles} from './style';
import {Wheel} from './Wheel';

const NO_BEND = 0.5;

function PitchWheel({isHorizontal}) {
  const {audioEngine} = useServices();
  const position = useSharedValue(NO_BEND);
  const sendBend = useCallback(
    nextPosition => audioEngine.setPitchWheel(2 * nextPosition - 1),
    [audioEngine],
  );

  // A bend must not outlast the wheel that would undo it.
  useEffect(
    () => () => {
      if (position.get() !== NO_BEND) {
        sendBend(NO_BEND);
      }
    },
    [position, sendBend],
  );

  return (
    <Wheel
      name="Pitch"
      position={position}
      restPosition={NO_BEND}
      isHorizontal={isHorizontal}
      onChange={sendBend}
    />
  );
}

/** Follows the engine's value, which a MIDI wheel or Panic also changes. */
function ModWheel({isHorizontal}) {
  const {audioEngine} = useServices();
  const enginePosition = useEngineStatusValue(status => status.modWheel);
  const position = useSharedValue(enginePosition);
  const isDragging = useSharedValue(false);
  const sendPosition = useCallback(
    nextPosition => audioEngine.setModWheel(nextPosition),
    [audioEngine],
  );
  useEffect(() => {
    // The status lags the finger, and would pull a drag back.
    if (!isDragging.get()) {
      position.set(enginePosition);
    }
  }, [enginePosition, isDragging, position]);
  return (
    <Wheel
      name="Mod"
      position={position}
      isDragging={isDragging}
      isHorizontal={isHorizontal}
      onChange={sendPosition}
    />
  );
}

export function Wheels({isHorizontal = false}) {
  const styles = useStyles();
  return (
    <View style={[styles.wheels, isHorizontal && styles.horizontalWheels]}>
      <PitchWheel isHorizontal={isHorizontal} />
      <ModWheel isHorizontal={isHorizontal} />
      <SystemGestureExclusion />
    </View>
  );
}
