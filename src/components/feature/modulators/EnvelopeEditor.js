import Equal from 'lucide-react-native/icons/equal';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useEnvelopeEditor} from '../../../hooks/useEnvelopeEditor';
import {
  canAddStep,
  canRemoveStep,
  hasRelease,
  hasSustain,
} from '../../../utils/envelopeEdits';
import {MeasuredView} from '../../common/MeasuredView';
import {ModulatorKnobs} from './ModulatorKnobs';
import {ModulatorLayout} from './ModulatorLayout';
import {formatReleaseRule} from './releaseRule';
import {StepGraph} from './StepGraph';
import {StepToolbar} from './StepToolbar';

function getHeaderTexts(index, envelope) {
  const isAmplitude = index === 0;
  const title = isAmplitude ? 'Amplitude' : `Envelope ${index + 1}`;
  if (!hasRelease(envelope)) {
    return {title, warning: formatReleaseRule(envelope)};
  }
  return isAmplitude && !hasSustain(envelope)
    ? {title, warning: 'No sustain: notes fade out'}
    : {title, detail: 'Drag a bar, or draw across them'};
}

function listStepActions({envelope, copyStepTime, addStep, removeStep}) {
  return [
    {
      name: 'Time',
      valueText: 'to all',
      icon: Equal,
      isDisabled: envelope.steps.length === 1,
      onPress: copyStepTime,
    },
    {
      name: 'Add',
      valueText: 'step',
      icon: Plus,
      isDisabled: !canAddStep(envelope),
      onPress: addStep,
    },
    {
      name: 'Remove',
      valueText: 'step',
      icon: Trash2,
      isDisabled: !canRemoveStep(envelope),
      onPress: removeStep,
    },
  ];
}

export function EnvelopeEditor({source, index}) {
  const editor = useEnvelopeEditor(index);
  const knobPaths = ['level', 'curve', editor.timeField].map(field =>
    editor.getStepPath(editor.selectedIndex, field),
  );
  return (
    <ModulatorLayout
      source={source}
      {...getHeaderTexts(index, editor.envelope)}
      controls={
        <ModulatorKnobs
          source={source}
          paths={knobPaths}
          actions={listStepActions(editor)}
          toolbar={<StepToolbar editor={editor} />}
        />
      }>
      <MeasuredView testID="step graph">
        {size => <StepGraph size={size} editor={editor} />}
      </MeasuredView>
    </ModulatorLayout>
  );
}
