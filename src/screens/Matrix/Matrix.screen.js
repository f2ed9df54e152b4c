import {ScreenHeader} from '../../components/common/ScreenHeader';

export function MatrixScreen() {
  return <ScreenHeader title="Matrix" />;
}
