import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Library from 'lucide-react-native/icons/library';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Spline from 'lucide-react-native/icons/spline';
import Waypoints from 'lucide-react-native/icons/waypoints';
import {MatrixScreen} from '../../screens/Matrix/Matrix.screen';
import {ModulatorsScreen} from '../../screens/Modulators/Modulators.screen';
import {PanelScreen} from '../../screens/Panel/Panel.screen';
import {PresetsScreen} from '../../screens/Presets/Presets.screen';
import {SettingsScreen} from '../../screens/Settings/Settings.screen';
import {ROUTE_NAMES} from './routeNames';

export const TABS = [
  {name: ROUTE_NAMES.panel, icon: AudioWaveform, screen: PanelScreen},
  {name: ROUTE_NAMES.modulators, icon: Spline, screen: ModulatorsScreen},
  {name: ROUTE_NAMES.matrix, icon: Waypoints, screen: MatrixScreen},
  {name: ROUTE_NAMES.presets, icon: Library, screen: PresetsScreen},
  {name: ROUTE_NAMES.settings, icon: Settings2, screen: SettingsScreen},
];
