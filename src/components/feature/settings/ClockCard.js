import Link from 'lucide-react-native/icons/link';
import Metronome from 'lucide-react-native/icons/metronome';
import {ENGINE_SETTINGS} from '../../../constants/parameters';
import {useServices} from '../../../hooks/useServices';
import {useSetting} from '../../../hooks/useSetting';
import {Card} from '../../common/Card';
import {SettingNote} from './SettingNote';
import {SettingSlider} from './SettingSlider';

export function ClockCard() {
  const {instance} = useServices();
  const [tempoBpm, setTempoBpm] = useSetting('tempoBpm');
  return (
    <Card title="Clock" icon={Metronome}>
      {instance.isPlugin ? (
        <SettingNote
          icon={Link}
          title="Tempo follows the host"
          detail="Set the tempo for Sync there."
        />
      ) : (
        <SettingSlider
          definition={ENGINE_SETTINGS.tempoBpm}
          value={tempoBpm}
          onChange={setTempoBpm}
        />
      )}
    </Card>
  );
}
