import {View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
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

// Arranged so that the columns end about level. About is taller on a tablet.
const TWO_COLUMNS = [
  ['tuning', 'clock', 'display', 'recordings'],
  ['expression', 'midiInputs', 'cpu', 'about'],
];
const TWO_TABLET_COLUMNS = [
  ['tuning', 'clock', 'display', 'cpu', 'recordings'],
  ['expression', 'midiInputs', 'about'],
];
const THREE_COLUMNS = [
  ['tuning', 'clock', 'cpu'],
  ['expression', 'midiInputs', 'recordings'],
  ['display', 'about'],
];

function arrangeCards(theme) {
  const {width, height, isLandscape, isTablet} = theme.layout;
  const {count} = getColumns(width, theme);
  // Columns would leave half of a very tall view empty.
  const isVeryTall =
    !isLandscape && height >= theme.sizes.settingsSingleColumnHeight;
  if (count === 1 || isVeryTall) {
    return [Object.keys(CARDS)];
  }
  if (count === 2) {
    return isTablet ? TWO_TABLET_COLUMNS : TWO_COLUMNS;
  }
  return THREE_COLUMNS;
}

export function SettingsScreen() {
  const styles = useStyles();
  const columns = arrangeCards(useTheme());
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <ScreenHeader title="Settings" />
      <View style={styles.columns}>
        {columns.map((names, index) => (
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
