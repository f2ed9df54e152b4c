import {ScreenHeader} from '../../components/common/ScreenHeader';

export function PresetsScreen() {
  return <ScreenHeader title="Presets" />;
}
