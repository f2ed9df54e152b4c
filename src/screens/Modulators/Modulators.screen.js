import {ScreenHeader} from '../../components/common/ScreenHeader';

export function ModulatorsScreen() {
  return <ScreenHeader title="Modulators" />;
}
