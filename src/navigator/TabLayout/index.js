import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KeyboardDock} from '../../components/feature/keyboard/KeyboardDock';
import {PresetBar} from '../../components/feature/presets/PresetBar';
import {PresetDialogs} from '../../components/feature/presets/PresetDialogs';
import {FinishedRecordingSheet} from '../../components/feature/recordings/FinishedRecordingSheet';
import {SampleRecorderSheet} from '../../components/feature/sampleRecorder/SampleRecorderSheet';
import {TrimSheet} from '../../components/feature/trim/TrimSheet';
import {useSetting} from '../../hooks/useSetting';
import {useTheme} from '../../hooks/useTheme';
import {ROUTE_NAMES} from '../config/routeNames';
import {TabBar} from '../TabBar';
import {useStyles} from './style';

/** What every tab shares: the preset bar, the keyboard and the tab bar. */
export function TabLayout({state, navigation, children}) {
  const styles = useStyles();
  const {layout} = useTheme();
  const insets = useSafeAreaInsets();
  const [isPlayViewOpen] = useSetting('isPlayViewOpen');
  const isPanelShown = state.routes[state.index].name === ROUTE_NAMES.panel;
  const marginBottom = layout.hasTabRail ? insets.bottom : 0;
  return (
    <View style={[styles.root, {marginTop: insets.top, marginBottom}]}>
      <View style={styles.main}>
        <PresetBar />
        <View style={styles.screen}>{children}</View>
        <KeyboardDock isHidden={isPanelShown && isPlayViewOpen} />
      </View>
      <TabBar selectedIndex={state.index} onSelect={navigation.navigate} />
      <PresetDialogs />
      <FinishedRecordingSheet />
      <SampleRecorderSheet />
      <TrimSheet />
    </View>
  );
}
