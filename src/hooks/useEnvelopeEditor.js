import {useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {selectEnvelope} from '../stores/selectors';
import {envelopeChanged} from '../stores/slices/patch';
import {
  addStepAfter,
  removeStep,
  setLoop,
  setStepField,
} from '../utils/envelopeEdits';
import {clamp} from '../utils/parameterScale';

/** One envelope, its selected step and the edits that its controls share. */
export function useEnvelopeEditor(envelopeIndex) {
  const dispatch = useDispatch();
  const store = useStore();
  const envelope = useSelector(state => selectEnvelope(state, envelopeIndex));
  const [requestedIndex, selectStep] = useState(0);
  // Undo or a preset may remove the selected step.
  const selectedIndex = clamp(requestedIndex, 0, envelope.steps.length - 1);

  // A drag holds on to these functions, so they read the store when called.
  const editEnvelope = (transform, gestureId) => {
    const current = selectEnvelope(store.getState(), envelopeIndex);
    const edited = transform(current);
    if (edited !== current) {
      dispatch(
        envelopeChanged({index: envelopeIndex, envelope: edited, gestureId}),
      );
    }
  };
  const getStepPath = (index, field) =>
    `envelopes.${envelopeIndex}.steps.${index}.${field}`;

  return {
    envelope,
    envelopeIndex,
    selectedIndex,
    timeField: envelope.sync ? 'division' : 'durationMs',
    getStepPath,
    selectStep,
    setStepField: ({index, field}, value, gestureId) =>
      editEnvelope(
        current => setStepField(current, index, field, value),
        gestureId,
      ),
    setLoop: (loop, gestureId) =>
      editEnvelope(current => setLoop(current, loop), gestureId),
    addStep() {
      editEnvelope(current => addStepAfter(current, selectedIndex));
      selectStep(selectedIndex + 1);
    },
    removeStep() {
      editEnvelope(current => removeStep(current, selectedIndex));
      selectStep(Math.max(0, selectedIndex - 1));
    },
  };
}
