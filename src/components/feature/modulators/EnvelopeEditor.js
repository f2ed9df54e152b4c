import {useEnvelopeEditor} from '../../../hooks/useEnvelopeEditor';
import {hasSustain} from '../../../utils/envelopeEdits';
import {MeasuredView} from '../../common/MeasuredView';
import {ModulatorKnobs} from './ModulatorKnobs';
import {ModulatorLayout} from './ModulatorLayout';
import {StepGraph} from './StepGraph';
import {StepToolbar} from './StepToolbar';

function describeEnvelope(index, envelope) {
  if (index > 0) {
    return {title: `Envelope ${index + 1}`, detail: 'Drag a bar or a ring'};
  }
  return hasSustain(envelope)
    ? {title: 'Amplitude', detail: "Each note's volume"}
    : {title: 'Amplitude', warning: 'No sustain: notes fade out'};
}

export function EnvelopeEditor({source, index}) {
  const editor = useEnvelopeEditor(index);
  const knobPaths = ['level', 'curve', editor.timeField].map(field =>
    editor.getStepPath(editor.selectedIndex, field),
  );
  return (
    <ModulatorLayout
      source={source}
      {...describeEnvelope(index, editor.envelope)}
      controls={
        <ModulatorKnobs
          source={source}
          paths={knobPaths}
          toolbar={<StepToolbar editor={editor} />}
        />
      }>
      <MeasuredView testID="step graph">
        {size => <StepGraph size={size} editor={editor} />}
      </MeasuredView>
    </ModulatorLayout>
  );
}
