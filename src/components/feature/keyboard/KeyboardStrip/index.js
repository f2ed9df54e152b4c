import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Minus from 'lucide-react-native/icons/minus';
import Piano from 'lucide-react-native/icons/piano';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {useTheme} from '../../../../hooks/useTheme';
import {selectIsRecording} from '../../../../stores/selectors';
import {formatNoteName} from '../../../../utils/noteName';
import {IconButton} from '../../../common/IconButton';
import {ToggleButton} from '../../../common/ToggleButton';
import {Typography} from '../../../common/Typography';
import {VoiceMeter} from '../VoiceMeter';
import {useStyles} from './style';

const OCTAVE = 12;
const LOWEST_NOTE_RANGE = {min: 12, max: 96};
// In scaled points. A narrower view has the note names on its keys only.
const OCTAVE_NAME_MIN_WIDTH = 356;

function OctaveStepper({lowestNote, onChange}) {
  const styles = useStyles();
  const {layout, scale} = useTheme();
  return (
    <>
      <IconButton
        icon={Minus}
        label="Octave down"
        isDisabled={lowestNote <= LOWEST_NOTE_RANGE.min}
        onPress={() => onChange(lowestNote - OCTAVE)}
      />
      {layout.width >= OCTAVE_NAME_MIN_WIDTH * scale && (
        <Typography variant="value" style={styles.octaveName}>
          {formatNoteName(lowestNote)}
        </Typography>
      )}
      <IconButton
        icon={Plus}
        label="Octave up"
        isDisabled={lowestNote >= LOWEST_NOTE_RANGE.max}
        onPress={() => onChange(lowestNote + OCTAVE)}
      />
    </>
  );
}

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
  lowestNote,
  onLowestNoteChange,
  onHoldChange,
  hasKeys,
  onHasKeysChange,
  isToolRowOpen,
  onToolRowChange,
  tools,
}) {
  const styles = useStyles();
  const [isHoldOn, setIsHoldOn] = useState(false);
  const changeHold = isOn => {
    setIsHoldOn(isOn);
    onHoldChange(isOn);
  };
  return (
    <View style={styles.strip}>
      <OctaveStepper lowestNote={lowestNote} onChange={onLowestNoteChange} />
      <ToggleButton title="Hold" isOn={isHoldOn} onChange={changeHold} />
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
