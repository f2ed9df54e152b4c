import {useForm} from 'react-hook-form';
import {useDispatch, useSelector} from 'react-redux';
import {renameRecording} from '../../../../stores/thunks/recordings';
import {MAX_STEM_LENGTH, createFileStem} from '../../../../utils/fileName';
import {normalizeText} from '../../../../utils/text';
import {ButtonRow} from '../../../common/ButtonRow';
import {Sheet} from '../../../common/Sheet';
import {TextField} from '../../../common/TextField';

/** A title is a file name, so it must come through createFileStem unchanged. */
function findTitleError(title, otherRecordings) {
  if (title === '') {
    return 'Enter a name.';
  }
  if (createFileStem(title) !== title) {
    return `Use up to ${MAX_STEM_LENGTH} characters, without / \\ : * ? " < > | % # or a leading dot.`;
  }
  const isTaken = otherRecordings.some(
    other => other.title.toLowerCase() === title.toLowerCase(),
  );
  return isTaken ? 'Another recording has this name.' : null;
}

export function RenameSheet({recording, onClose}) {
  const dispatch = useDispatch();
  const recordings = useSelector(state => state.recordings.items);
  const otherRecordings = recordings.filter(
    ({path}) => path !== recording.path,
  );
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {text: recording.title},
  });
  const submitTitle = handleSubmit(async ({text}) => {
    const title = normalizeText(text);
    if (
      title === recording.title ||
      (await dispatch(renameRecording(recording, title)))
    ) {
      onClose();
    }
  });
  return (
    <Sheet
      title="Rename recording"
      isPersistent={formState.isDirty}
      onClose={onClose}>
      <TextField
        control={control}
        name="text"
        rules={{
          validate: text =>
            findTitleError(normalizeText(text), otherRecordings) ?? true,
        }}
        label="Name"
        maxLength={2 * MAX_STEM_LENGTH}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitTitle}
      />
      <ButtonRow
        buttons={[
          {title: 'Cancel', onPress: onClose},
          {
            title: 'Rename',
            variant: 'primary',
            isDisabled: formState.isSubmitting,
            onPress: submitTitle,
          },
        ]}
      />
    </Sheet>
  );
}
