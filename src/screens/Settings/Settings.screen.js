import {ScreenHeader} from '../../components/common/ScreenHeader';

export function SettingsScreen() {
  return <ScreenHeader title="Settings" />;
}
