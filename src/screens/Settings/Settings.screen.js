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
import {useScrollAnchor} from './useScrollAnchor';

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

// Arranged so that the columns end about level.
const TWO_COLUMNS = [
  ['tuning', 'clock', 'display', 'recordings'],
  ['expression', 'midiInputs', 'cpu', 'about'],
];
const THREE_COLUMNS = [
  ['tuning', 'clock'],
  ['expression', 'midiInputs'],
  ['display', 'cpu', 'recordings', 'about'],
];

function arrangeCards(theme) {
  const {width, height, isLandscape} = theme.layout;
  const {count} = getColumns(width, theme);
  // Columns would leave half of a very tall view empty.
  const isVeryTall =
    !isLandscape && height >= theme.sizes.settingsSingleColumnHeight;
  if (count === 1 || isVeryTall) {
    return [Object.keys(CARDS)];
  }
  return count === 2 ? TWO_COLUMNS : THREE_COLUMNS;
}

export function SettingsScreen() {
  const styles = useStyles();
  const columns = arrangeCards(useTheme());
  const {
    viewportRef,
    scrollRef,
    contentRef,
    anchor,
    restoreScroll,
    cancelRestore,
  } = useScrollAnchor();
  return (
    <View
      ref={viewportRef}
      collapsable={false}
      style={styles.screen}
      onTouchStart={cancelRestore}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={restoreScroll}>
        <View ref={contentRef} collapsable={false}>
          <ScreenHeader title="Settings" />
          <View style={styles.columns}>
            {columns.map((names, index) => (
              <View key={index} style={styles.column}>
                {names.map(name => {
                  const SettingsCard = CARDS[name];
                  return <SettingsCard key={name} anchor={anchor} />;
                })}
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
