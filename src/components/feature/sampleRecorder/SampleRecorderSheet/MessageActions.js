import {useDispatch} from 'react-redux';
import {sampleRecorderChanged} from '../../../../stores/slices/sampleRecorder';
import {
  loadTake,
  openMicrophoneSettings,
  refreshInput,
} from '../../../../stores/thunks/sampleRecorder';
import {ButtonRow} from '../../../common/ButtonRow';

/** `action` is a message's; `recording` is the part of a take that was saved. */
export function MessageActions({action, recording}) {
  const dispatch = useDispatch();
  const createButton = (title, variant, createAction) => ({
    title,
    variant,
    onPress: () => dispatch(createAction()),
  });
  const buttonsByAction = {
    openSettings: [
      createButton('Open settings', 'primary', openMicrophoneSettings),
    ],
    retry: [createButton('Try again', 'primary', refreshInput)],
    load: [
      createButton('Record again', 'secondary', () =>
        sampleRecorderChanged({failure: null}),
      ),
      createButton('Use as sample', 'primary', () => loadTake(recording)),
    ],
  };
  return <ButtonRow buttons={buttonsByAction[action]} />;
}
