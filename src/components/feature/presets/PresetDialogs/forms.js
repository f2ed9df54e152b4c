import {useEffect} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useDispatch, useSelector} from 'react-redux';
import {selectUserPresets} from '../../../../stores/presetSelectors';
import {selectPreset} from '../../../../stores/selectors';
import {refreshUserBank} from '../../../../stores/thunks/presets/listing';
import {
  renamePreset,
  savePresetAs,
} from '../../../../stores/thunks/presets/saving';
import {
  METADATA_VALIDATORS,
  findPresetByName,
  getSaveAsMetadata,
  splitTags,
} from '../../../../utils/presetMetadata';
import {Button} from '../../../common/Button';
import {ButtonRow} from '../../../common/ButtonRow';
import {Sheet} from '../../../common/Sheet';
import {TextField} from '../../../common/TextField';
import {Typography} from '../../../common/Typography';

const CONFLICT_MESSAGE =
  'This preset was saved again after you opened it. Give your version a name of its own to keep both, or replace the other.';

const FIELDS = [
  {
    name: 'name',
    label: 'Name',
    autoCapitalize: 'words',
    autoFocus: true,
    selectTextOnFocus: true,
  },
  {name: 'author', label: 'Author', autoCapitalize: 'words'},
  {
    name: 'tags',
    label: 'Tags',
    autoCapitalize: 'none',
    hint: 'Separate with commas: pad, warm',
  },
];

const selectIsWriting = ({presets: {activities}}) =>
  Boolean(activities.save ?? activities.rename);

const getFields = values => ({...values, tags: splitTags(values.tags)});

function useMetadataForm({name, author, tags}) {
  return useForm({defaultValues: {name, author, tags: tags.join(', ')}});
}

/** `otherPresets` are those whose names are taken. `children` follow the fields. */
function MetadataSheet({
  title,
  message,
  submitTitle,
  form,
  otherPresets,
  onSubmit,
  onClose,
  children,
}) {
  const isWriting = useSelector(selectIsWriting);
  const submitForm = form.handleSubmit(values => onSubmit(getFields(values)));
  return (
    <Sheet title={title} isPersistent onClose={onClose}>
      {message && <Typography tone="textSecondary">{message}</Typography>}
      {FIELDS.map(field => (
        <TextField
          key={field.name}
          {...field}
          control={form.control}
          rules={{
            validate: value =>
              METADATA_VALIDATORS[field.name](value, otherPresets),
          }}
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      ))}
      {children}
      <ButtonRow
        buttons={[
          {title: 'Cancel', onPress: onClose},
          {
            title: isWriting ? 'Saving…' : submitTitle,
            variant: 'primary',
            isDisabled: isWriting,
            onPress: submitForm,
          },
        ]}
      />
    </Sheet>
  );
}

/** Overwrites `preset`, which keeps its name and takes the form's other fields. */
function ReplaceButton({form, preset}) {
  const dispatch = useDispatch();
  const isWriting = useSelector(selectIsWriting);
  const replacePreset = async () => {
    if (await form.trigger(['author', 'tags'])) {
      const fields = {...getFields(form.getValues()), name: preset.name};
      dispatch(savePresetAs(fields, preset));
    }
  };
  return (
    <Button
      title={`Replace “${preset.name}”`}
      variant="danger"
      isLarge
      isDisabled={isWriting}
      onPress={replacePreset}
    />
  );
}

export function SaveAsSheet({hasConflict, onClose}) {
  const dispatch = useDispatch();
  const preset = useSelector(selectPreset);
  const userPresets = useSelector(selectUserPresets);
  const form = useMetadataForm(getSaveAsMetadata(preset, userPresets));
  const name = useWatch({control: form.control, name: 'name'});
  const replaceablePreset =
    findPresetByName(userPresets, name) ??
    userPresets.find(({id}) => hasConflict && id === preset?.id);
  // Another instance may have taken a name since the last listing.
  useEffect(() => {
    dispatch(refreshUserBank());
  }, [dispatch]);
  return (
    <MetadataSheet
      title="Save as"
      message={hasConflict && CONFLICT_MESSAGE}
      submitTitle="Save preset"
      form={form}
      otherPresets={userPresets}
      onSubmit={fields => dispatch(savePresetAs(fields))}
      onClose={onClose}>
      {replaceablePreset && (
        <ReplaceButton form={form} preset={replaceablePreset} />
      )}
    </MetadataSheet>
  );
}

export function RenameSheet({preset, onClose}) {
  const dispatch = useDispatch();
  const userPresets = useSelector(selectUserPresets);
  const form = useMetadataForm(preset);
  return (
    <MetadataSheet
      title="Rename"
      submitTitle="Save changes"
      form={form}
      otherPresets={userPresets.filter(({id}) => id !== preset.id)}
      onSubmit={fields => dispatch(renamePreset(preset, fields))}
      onClose={onClose}
    />
  );
}
