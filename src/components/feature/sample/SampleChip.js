import Sparkles from 'lucide-react-native/icons/sparkles';
import {useSelector} from 'react-redux';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {
  selectParams,
  selectPeaks,
  selectSampleKind,
} from '../../../stores/selectors';
import {SelectButton} from '../../common/SelectButton';
import {formatFinding} from './formatSample';
import {SampleSheet} from './SampleSheet';

function selectTitle(state) {
  const kind = selectSampleKind(state);
  if (kind) {
    return formatFinding(kind, selectParams(state));
  }
  return selectPeaks(state) === null ? 'Reading…' : 'Not loaded';
}

/** Says what the sample was found to be, and opens its sheet. */
export function SampleChip({style}) {
  const openSheet = useOpenSheet();
  return (
    <SelectButton
      hasChevron
      label="Sample"
      title={useSelector(selectTitle)}
      icon={Sparkles}
      style={style}
      onPress={() => openSheet(SampleSheet)}
    />
  );
}
