import {useCallback, useEffect} from 'react';
import {View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {useServices} from '../../../../hooks/useServices';
import {createModWheelMessage, createPitchBendMessage} from '../midiMessages';
import {SystemGestureExclusion} from '../../../common/SystemGestureExclusion';
import {useStyles} from './style';
import {Wheel} from './Wheel';

const NO_BEND = 0.5;

/** `modWheelPosition` is the caller's shared value: it outlasts these wheels. */
export function Wheels({isHorizontal = false, modWheelPosition}) {
  const styles = useStyles();
  const {audioEngine} = useServices();
  const bendPosition = useSharedValue(NO_BEND);
  const sendBend = useCallback(
    position => audioEngine.sendMidi(createPitchBendMessage(position)),
    [audioEngine],
  );
  const sendModWheel = useCallback(
    position => audioEngine.sendMidi(createModWheelMessage(position)),
    [audioEngine],
  );

  // A bend must not outlast the wheel that would undo it.
  useEffect(
    () => () => {
      if (bendPosition.get() !== NO_BEND) {
        sendBend(NO_BEND);
      }
    },
    [bendPosition, sendBend],
  );

  return (
    <View style={[styles.wheels, isHorizontal && styles.horizontalWheels]}>
      <SystemGestureExclusion />
      <Wheel
        name="Pitch"
        position={bendPosition}
        restPosition={NO_BEND}
        isHorizontal={isHorizontal}
        onChange={sendBend}
      />
      <Wheel
        name="Mod"
        position={modWheelPosition}
        isHorizontal={isHorizontal}
        onChange={sendModWheel}
      />
    </View>
  );
}
