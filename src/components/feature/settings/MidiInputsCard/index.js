import Cable from 'lucide-react-native/icons/cable';
import KeyboardMusic from 'lucide-react-native/icons/keyboard-music';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import Unplug from 'lucide-react-native/icons/unplug';
import {useMidiInputs} from '../../../../hooks/useMidiInputs';
import {useServices} from '../../../../hooks/useServices';
import {useSetting} from '../../../../hooks/useSetting';
import {Card} from '../../../common/Card';
import {SwitchRow} from '../../../common/SwitchRow';
import {SettingNote} from '../SettingNote';
import {ChannelRow} from './ChannelRow';

// Keyed by the engine's `permission`.
const NO_INPUT_NOTES = {
  granted: {
    icon: Cable,
    title: 'No MIDI device',
    detail:
      'Connect a controller and it appears here. Until then, play the on-screen keyboard.',
  },
  denied: {
    icon: Lock,
    title: 'MIDI permission is missing',
    detail:
      'Allow MIDI for Sirocco in your system settings. The on-screen keyboard still plays.',
  },
  unsupported: {
    icon: Unplug,
    title: 'This device has no MIDI support',
    detail: 'The on-screen keyboard still plays.',
  },
};

function InputList() {
  const midiInputs = useMidiInputs();
  const [disabledIds, setDisabledIds] = useSetting('disabledMidiInputIds');
  if (!midiInputs) {
    return null;
  }
  if (midiInputs.inputs.length === 0) {
    return <SettingNote {...NO_INPUT_NOTES[midiInputs.permission]} />;
  }
  return midiInputs.inputs.map(({id, name}) => (
    <SwitchRow
      key={id}
      label={name}
      isOn={!disabledIds.includes(id)}
      onChange={isOn =>
        setDisabledIds(
          isOn
            ? disabledIds.filter(other => other !== id)
            : [...disabledIds, id],
        )
      }
    />
  ));
}

export function MidiInputsCard() {
  const {instance} = useServices();
  return (
    <Card title="MIDI inputs" icon={KeyboardMusic}>
      {instance.isPlugin ? (
        <SettingNote
          icon={Link}
          title="MIDI comes from the host"
          detail="Choose this track's input there."
        />
      ) : (
        <InputList />
      )}
      <ChannelRow />
    </Card>
  );
}
