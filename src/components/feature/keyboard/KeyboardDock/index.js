import Music from 'lucide-react-native/icons/music';
import {memo, useEffect, useState} from 'react';
import {View} from 'react-native';
import {useOpenSheet} from '../../../../hooks/useOpenSheet';
import {useServices} from '../../../../hooks/useServices';
import {useTheme} from '../../../../hooks/useTheme';
import {IconButton} from '../../../common/IconButton';
import {RecordButton} from '../../recordings/RecordButton';
import {KeyboardStrip} from '../KeyboardStrip';
import {Keys} from '../Keys';
import {PanicButton} from '../PanicButton';
import {ScaleSheet} from '../ScaleSheet';
import {useCanPlay} from '../useCanPlay';
import {Wheels} from '../Wheels';
import {useStyles} from './style';

// In scaled points: a narrow, shorter view starts with the keys collapsed.
const KEYS_MIN_VIEW_HEIGHT = 350;

/** No latched note outlives the audio, or a plug-in's view. */
function useHoldRelease() {
  const {audioEngine} = useServices();
  const canPlay = useCanPlay();
  useEffect(() => () => audioEngine.setHold(false), [audioEngine, canPlay]);
}

function Tools() {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  return (
    <View style={styles.tools}>
      <IconButton
        icon={Music}
        label="Keyboard options"
        onPress={() => openSheet(ScaleSheet, {isForKeyboard: true})}
      />
      <PanicButton />
      <RecordButton />
    </View>
  );
}

/** A narrow view keeps the wheels and the tools in a row that opens. */
export const KeyboardDock = memo(function Dock({isHidden}) {
  const styles = useStyles();
  const {layout, scale} = useTheme();
  const [isToolRowOpen, setIsToolRowOpen] = useState(false);
  const [chosenHasKeys, setHasKeys] = useState(null);
  const hasKeys =
    chosenHasKeys ??
    (layout.isWide || layout.height >= KEYS_MIN_VIEW_HEIGHT * scale);
  useHoldRelease();
  if (isHidden) {
    return null;
  }
  return (
    <View>
      <KeyboardStrip
        hasKeys={hasKeys}
        onHasKeysChange={setHasKeys}
        isToolRowOpen={isToolRowOpen}
        onToolRowChange={setIsToolRowOpen}
        tools={layout.isWide && <Tools />}
      />
      {!layout.isWide && isToolRowOpen && (
        <View style={styles.toolRow}>
          <Wheels isHorizontal />
          <Tools />
        </View>
      )}
      {hasKeys && (
        <View style={styles.keyRow}>
          {layout.isWide && <Wheels />}
          <Keys />
        </View>
      )}
    </View>
  );
});
