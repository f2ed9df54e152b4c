import {ScreenHeader} from '../../components/common/ScreenHeader';

export function PanelScreen() {
  return <ScreenHeader title="Panel" />;
}
