import Cable from 'lucide-react-native/icons/cable';
import Link from 'lucide-react-native/icons/link';
import Metronome from 'lucide-react-native/icons/metronome';
import {useState} from 'react';
import {ENGINE_SETTINGS} from '../../../../constants/parameters';
import {useEngineStatusValue} from '../../../../hooks/useEngineStatus';
import {useServices} from '../../../../hooks/useServices';
import {useSetting} from '../../../../hooks/useSetting';
import {formatValue} from '../../../../utils/formatValue';
import {Button} from '../../../common/Button';
import {Card} from '../../../common/Card';
import {SwitchRow} from '../../../common/SwitchRow';
import {SettingNote} from '../SettingNote';
import {SettingSlider} from '../SettingSlider';
import {createTapTempo} from './createTapTempo';

const TEMPO = ENGINE_SETTINGS.tempoBpm;

function TapTempoButton({onChange}) {
  const [addTap] = useState(createTapTempo);
  const handleTap = () => {
    const tempoBpm = addTap(performance.now());
    if (tempoBpm !== null) {
      onChange(tempoBpm);
    }
  };
  return <Button title="Tap tempo" onPress={handleTap} />;
}

function StandaloneClockCard() {
  const [tempoBpm, setTempoBpm] = useSetting('tempoBpm');
  const [isFollowOn, setIsFollowOn] = useSetting('followMidiClock');
  const midiTempoBpm = useEngineStatusValue(status =>
    status.isMidiClockFollowed ? status.tempoBpm : null,
  );
  const hasMidiTempo = isFollowOn && midiTempoBpm !== null;
  return (
    <Card
      title="Clock"
      icon={Metronome}
      accessory={!hasMidiTempo && <TapTempoButton onChange={setTempoBpm} />}>
      {hasMidiTempo ? (
        <SettingNote
          icon={Cable}
          title={formatValue(TEMPO, midiTempoBpm)}
          detail="Set by the MIDI clock."
        />
      ) : (
        <SettingSlider
          definition={TEMPO}
          value={tempoBpm}
          onChange={setTempoBpm}
        />
      )}
      <SwitchRow
        label={ENGINE_SETTINGS.followMidiClock.label}
        detail={
          isFollowOn && !hasMidiTempo
            ? 'Waiting for a clock from a MIDI input'
            : 'Tempo, start and stop from a MIDI input'
        }
        isOn={isFollowOn}
        onChange={setIsFollowOn}
      />
    </Card>
  );
}

export function ClockCard() {
  const {instance} = useServices();
  if (!instance.isPlugin) {
    return <StandaloneClockCard />;
  }
  return (
    <Card title="Clock" icon={Metronome}>
      <SettingNote
        icon={Link}
        title="Tempo follows the host"
        detail="Set the tempo for Sync there."
      />
    </Card>
  );
}
