import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Piano from 'lucide-react-native/icons/piano';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectIsRecording} from '../../../../stores/selectors';
import {IconButton} from '../../../common/IconButton';
import {HoldButton} from '../HoldButton';
import {OctaveStepper} from '../OctaveStepper';
import {VoiceMeter} from '../VoiceMeter';
import {useStyles} from './style';

/** Also shows a recording that the closed row would hide. */
function ToolRowButton({isOpen, onChange}) {
  const isRecordingHidden = useSelector(selectIsRecording) && !isOpen;
  const closedTone = isRecordingHidden ? 'recording' : undefined;
  return (
    <IconButton
      icon={isRecordingHidden ? CircleDot : SlidersHorizontal}
      label="Wheels, Panic and Record"
      aria-expanded={isOpen}
      tone={isOpen ? 'accent' : closedTone}
      onPress={() => onChange(!isOpen)}
    />
  );
}

/** With no `tools`, it shows the button that opens their row. */
export function KeyboardStrip({
  hasKeys,
  onHasKeysChange,
  isToolRowOpen,
  onToolRowChange,
  tools,
}) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <OctaveStepper />
      <HoldButton />
      <VoiceMeter />
      {tools || (
        <ToolRowButton isOpen={isToolRowOpen} onChange={onToolRowChange} />
      )}
      <IconButton
        icon={hasKeys ? ChevronDown : Piano}
        label={hasKeys ? 'Hide keyboard' : 'Show keyboard'}
        onPress={() => onHasKeysChange(!hasKeys)}
      />
    </View>
  );
}
