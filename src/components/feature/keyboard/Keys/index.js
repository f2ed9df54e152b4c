import {memo, useEffect, useMemo, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useLayoutSize} from '../../../../hooks/useLayoutSize';
import {useMultiTouchGesture} from '../../../../hooks/useMultiTouchGesture';
import {useServices} from '../../../../hooks/useServices';
import {useSetting} from '../../../../hooks/useSetting';
import {useStableCallback} from '../../../../hooks/useStableCallback';
import {getOctaveNote} from '../../../../utils/noteName';
import {SystemGestureExclusion} from '../../../common/SystemGestureExclusion';
import {tapBriefly} from '../tapBriefly';
import {useCanPlay} from '../useCanPlay';
import {createKeyTracker} from './createKeyTracker';
import {STANDARD_KEYBOARD, WIDE_KEYBOARD} from './keyboardLayout';
import {KeysDrawing} from './KeysDrawing';
import {KeyTargets} from './KeyTargets';
import {useStyles} from './style';

// How far down a key a screen reader's activation presses it.
const ACTIVATION_DEPTH = 0.75;

export const Keys = memo(function PianoKeys() {
  const styles = useStyles();
  const {audioEngine} = useServices();
  const canPlay = useCanPlay();
  const [size, onLayout] = useLayoutSize();
  const [lowestOctave] = useSetting('lowestOctave');
  const [hasWideKeys] = useSetting('hasWideKeys');
  const keyboard = hasWideKeys ? WIDE_KEYBOARD : STANDARD_KEYBOARD;
  const lowestNote = getOctaveNote(lowestOctave);
  const [touchedNotes, setTouchedNotes] = useState([]);
  const getLayout = useStableCallback(() => ({keyboard, lowestNote, size}));
  const tracker = useMemo(
    () =>
      createKeyTracker({
        audioEngine,
        getLayout,
        onTouchedNotesChange: setTouchedNotes,
      }),
    [audioEngine, getLayout],
  );
  const gesture = useMultiTouchGesture({
    testId: 'keys',
    tracker,
    isEnabled: canPlay && size !== null,
  });

  // The fingers are on other keys after a shift or a rotation.
  useEffect(
    () => tracker.cancelAllPointers,
    [keyboard, lowestNote, size?.width, tracker],
  );

  const activateKey = useStableCallback(({left, width, height}) =>
    tapBriefly(tracker, {
      x: (left + width / 2) * size.width,
      y: height * ACTIVATION_DEPTH * size.height,
    }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="keys"
        collapsable={false}
        onLayout={onLayout}
        style={[styles.keys, !canPlay && styles.disabled]}>
        {size && (
          <KeysDrawing
            keyboard={keyboard}
            size={size}
            lowestNote={lowestNote}
            touchedNotes={touchedNotes}
          />
        )}
        <KeyTargets
          keyboard={keyboard}
          lowestNote={lowestNote}
          isEnabled={canPlay}
          onActivate={activateKey}
        />
        <SystemGestureExclusion />
      </View>
    </GestureDetector>
  );
});
