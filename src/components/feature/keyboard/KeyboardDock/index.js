import {memo, useState} from 'react';
import {View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {useServices} from '../../../../hooks/useServices';
import {useTheme} from '../../../../hooks/useTheme';
import {selectAudioState} from '../../../../stores/selectors';
import {Button} from '../../../common/Button';
import {RecordButton} from '../../recordings/RecordButton';
import {KeyboardStrip} from '../KeyboardStrip';
import {Keys} from '../Keys';
import {Wheels} from '../Wheels';
import {useStyles} from './style';
import {useNoteTracker} from './useNoteTracker';

const DEFAULT_LOWEST_NOTE = 48;
// In scaled points: a narrow, shorter view starts with the keys collapsed.
const KEYS_MIN_VIEW_HEIGHT = 350;

/** A narrow view keeps the wheels, Panic and Record in a row that opens. */
export const KeyboardDock = memo(function Dock() {
  const styles = useStyles();
  const {layout, scale} = useTheme();
  const {audioEngine} = useServices();
  const audioState = useSelector(selectAudioState);
  const isEnabled = audioState === 'running' || audioState === 'starting';
  const {tracker, touchedNotes} = useNoteTracker(isEnabled);
  const modWheelPosition = useSharedValue(0);
  const [lowestNote, setLowestNote] = useState(DEFAULT_LOWEST_NOTE);
  const [isToolRowOpen, setIsToolRowOpen] = useState(false);
  const [chosenHasKeys, setHasKeys] = useState(null);
  const hasKeys =
    chosenHasKeys ??
    (layout.isWide || layout.height >= KEYS_MIN_VIEW_HEIGHT * scale);

  const stopAllNotes = () => {
    tracker.releaseAllNotes();
    audioEngine.panic();
    // The engine's panic resets its controllers too.
    modWheelPosition.set(0);
  };
  const tools = (
    <>
      <Button title="Panic" style={styles.panic} onPress={stopAllNotes} />
      <RecordButton />
    </>
  );
  return (
    <View>
      <KeyboardStrip
        lowestNote={lowestNote}
        onLowestNoteChange={setLowestNote}
        onHoldChange={tracker.setHold}
        hasKeys={hasKeys}
        onHasKeysChange={setHasKeys}
        isToolRowOpen={isToolRowOpen}
        onToolRowChange={setIsToolRowOpen}
        tools={layout.isWide && tools}
      />
      {!layout.isWide && isToolRowOpen && (
        <View style={styles.toolRow}>
          <Wheels isHorizontal modWheelPosition={modWheelPosition} />
          {tools}
        </View>
      )}
      {hasKeys && (
        <View style={styles.keyRow}>
          {layout.isWide && <Wheels modWheelPosition={modWheelPosition} />}
          <Keys
            lowestNote={lowestNote}
            tracker={tracker}
            touchedNotes={touchedNotes}
            isEnabled={isEnabled}
          />
        </View>
      )}
    </View>
  );
});
