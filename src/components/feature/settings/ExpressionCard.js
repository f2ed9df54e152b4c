import Hand from 'lucide-react-native/icons/hand';
import {ENGINE_SETTINGS} from '../../../constants/parameters';
import {useSetting} from '../../../hooks/useSetting';
import {Card} from '../../common/Card';
import {SwitchRow} from '../../common/SwitchRow';
import {SettingSlider} from './SettingSlider';

// The usual ranges, in semitones, of an MPE and of a standard controller.
const MPE_BEND_RANGE = 48;
const STANDARD_BEND_RANGE = 2;

const SMOOTHING_STEP_MS = 5;

const BEND_RANGE = {...ENGINE_SETTINGS.pbOverride, label: 'Pitch bend range'};

export function ExpressionCard() {
  const [isMpeOn, setIsMpeOn] = useSetting('mpe');
  const [smoothingMs, setSmoothingMs] = useSetting('atSmoothingMs');
  const [bendRange, setBendRange] = useSetting('pbOverride');
  const [lastBendRange, setLastBendRange] = useSetting('lastPbOverride');
  const setIsOverrideOn = isOn => {
    if (isOn) {
      setBendRange(
        lastBendRange ?? (isMpeOn ? MPE_BEND_RANGE : STANDARD_BEND_RANGE),
      );
    } else {
      setLastBendRange(bendRange);
      setBendRange(null);
    }
  };
  return (
    <Card title="Expression" icon={Hand}>
      <SwitchRow
        label={ENGINE_SETTINGS.mpe.label}
        detail="Pressure, bend and timbre for each note"
        isOn={isMpeOn}
        onChange={setIsMpeOn}
      />
      <SettingSlider
        definition={ENGINE_SETTINGS.atSmoothingMs}
        value={smoothingMs}
        step={SMOOTHING_STEP_MS}
        onChange={setSmoothingMs}
      />
      <SwitchRow
        label={ENGINE_SETTINGS.pbOverride.label}
        detail={
          isMpeOn
            ? 'One range for each note’s bend and the on-screen wheel'
            : 'One bend range for every preset'
        }
        isOn={bendRange !== null}
        onChange={setIsOverrideOn}
      />
      {bendRange !== null && (
        <SettingSlider
          definition={BEND_RANGE}
          value={bendRange}
          onChange={setBendRange}
        />
      )}
    </Card>
  );
}
