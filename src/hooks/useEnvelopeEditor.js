import {useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {selectEnvelope} from '../stores/selectors';
import {editUndone} from '../stores/slices/history';
import {noticeShown} from '../stores/slices/notice';
import {envelopeChanged} from '../stores/slices/patch';
import {
  addStepAfter,
  copyStepTime,
  removeStep,
  setLevels,
  setLoop,
  setStepField,
  setSync,
} from '../utils/envelopeEdits';
import {clamp} from '../utils/parameterScale';
import {useServices} from './useServices';

const LOOP_CLEARED_NOTICE = {
  message: 'The loop is gone too',
  detail: 'It started or ended on the step that you removed.',
  button: {title: 'Undo', action: editUndone()},
};

/** One envelope, its selected step and the edits that its controls share. */
export function useEnvelopeEditor(envelopeIndex) {
  const dispatch = useDispatch();
  const store = useStore();
  const {audioEngine} = useServices();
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
    return edited;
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
    setLevels: (levels, gestureId) =>
      editEnvelope(current => setLevels(current, levels), gestureId),
    copyStepTime: () =>
      editEnvelope(current => copyStepTime(current, selectedIndex)),
    setSync: isOn =>
      editEnvelope(current =>
        setSync(current, isOn, audioEngine.getStatus().tempoBpm),
      ),
    setLoop: (loop, gestureId) =>
      editEnvelope(current => setLoop(current, loop), gestureId),
    addStep() {
      editEnvelope(current => addStepAfter(current, selectedIndex));
      selectStep(selectedIndex + 1);
    },
    removeStep() {
      const edited = editEnvelope(current =>
        removeStep(current, selectedIndex),
      );
      if (envelope.loopStart !== null && edited.loopStart === null) {
        dispatch(noticeShown(LOOP_CLEARED_NOTICE));
      }
      selectStep(Math.max(0, selectedIndex - 1));
    },
  };
}
