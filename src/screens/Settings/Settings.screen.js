import {ScrollView, View} from 'react-native';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {RecordingsCard} from '../../components/feature/recordings/RecordingsCard';
import {AboutCard} from '../../components/feature/settings/AboutCard';
import {ClockCard} from '../../components/feature/settings/ClockCard';
import {CpuCard} from '../../components/feature/settings/CpuCard';
import {DisplayCard} from '../../components/feature/settings/DisplayCard';
import {ExpressionCard} from '../../components/feature/settings/ExpressionCard';
import {MidiInputsCard} from '../../components/feature/settings/MidiInputsCard';
import {TuningCard} from '../../components/feature/settings/TuningCard';
import {useTheme} from '../../hooks/useTheme';
import {getColumns} from '../../utils/columns';
import {useStyles} from './Settings.style';

const CARDS = {
  tuning: TuningCard,
  clock: ClockCard,
  expression: ExpressionCard,
  midiInputs: MidiInputsCard,
  display: DisplayCard,
  cpu: CpuCard,
  recordings: RecordingsCard,
  about: AboutCard,
};

// Keyed by column count, and arranged so that the columns end about level.
const COLUMN_LAYOUTS = {
  1: [Object.keys(CARDS)],
  2: [
    ['tuning', 'clock', 'display', 'cpu', 'recordings'],
    ['expression', 'midiInputs', 'about'],
  ],
  3: [
    ['tuning', 'clock', 'cpu'],
    ['expression', 'midiInputs', 'recordings'],
    ['display', 'about'],
  ],
};

export function SettingsScreen() {
  const styles = useStyles();
  const theme = useTheme();
  const {width, height} = theme.layout;
  // A view that holds every card in one column would be left half empty.
  const columnCount =
    height >= theme.sizes.settingsSingleColumnHeight && height > width
      ? 1
      : getColumns(width, theme).count;
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <ScreenHeader title="Settings" />
      <View style={styles.columns}>
        {COLUMN_LAYOUTS[columnCount].map((names, index) => (
          <View key={index} style={styles.column}>
            {names.map(name => {
              const SettingsCard = CARDS[name];
              return <SettingsCard key={name} />;
            })}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
