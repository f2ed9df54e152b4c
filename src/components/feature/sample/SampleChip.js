import Sparkles from 'lucide-react-native/icons/sparkles';
import {useDispatch, useSelector} from 'react-redux';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {
  selectParams,
  selectPeaks,
  selectSampleKind,
} from '../../../stores/selectors';
import {dismissOffer} from '../../../stores/thunks/sampleEdits';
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
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const isAnalyzed = useSelector(selectSampleKind) !== null;
  const openSampleSheet = () => {
    // The sheet makes the same offer, and the notice would cover its header.
    dispatch(dismissOffer());
    openSheet(SampleSheet);
  };
  return (
    <SelectButton
      hasChevron
      label="Sample"
      title={useSelector(selectTitle)}
      icon={isAnalyzed ? Sparkles : undefined}
      style={style}
      onPress={openSampleSheet}
    />
  );
}
