import {useForm} from 'react-hook-form';
import {useDispatch, useSelector} from 'react-redux';
import {selectUserPresets} from '../../../../stores/presetSelectors';
import {selectPreset} from '../../../../stores/selectors';
import {
  renamePreset,
  savePresetAs,
} from '../../../../stores/thunks/presets/saving';
import {
  METADATA_VALIDATORS,
  getSaveAsMetadata,
  splitTags,
} from '../../../../utils/presetMetadata';
import {ButtonRow} from '../../../common/ButtonRow';
import {Sheet} from '../../../common/Sheet';
import {TextField} from '../../../common/TextField';
import {Typography} from '../../../common/Typography';

const CONFLICT_MESSAGE =
  'This preset was saved again after you opened it. Give your version a name of its own to keep both.';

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

/** `otherPresets` are those whose names are taken. */
function MetadataSheet({
  title,
  message,
  submitTitle,
  metadata,
  otherPresets,
  onSubmit,
  onClose,
}) {
  const {name, author, tags} = metadata;
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {name, author, tags: tags.join(', ')},
  });
  const submit = handleSubmit(values =>
    onSubmit({...values, tags: splitTags(values.tags)}),
  );
  return (
    <Sheet title={title} isPersistent onClose={onClose}>
      {message && <Typography tone="textSecondary">{message}</Typography>}
      {FIELDS.map(field => (
        <TextField
          key={field.name}
          {...field}
          control={control}
          rules={{
            validate: value =>
              METADATA_VALIDATORS[field.name](value, otherPresets),
          }}
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
      ))}
      <ButtonRow
        buttons={[
          {title: 'Cancel', onPress: onClose},
          {
            title: submitTitle,
            variant: 'primary',
            isDisabled: formState.isSubmitting,
            onPress: submit,
          },
        ]}
      />
    </Sheet>
  );
}

export function SaveAsSheet({hasConflict, onClose}) {
  const dispatch = useDispatch();
  const preset = useSelector(selectPreset);
  const userPresets = useSelector(selectUserPresets);
  return (
    <MetadataSheet
      title="Save as"
      message={hasConflict && CONFLICT_MESSAGE}
      submitTitle="Save preset"
      metadata={getSaveAsMetadata(preset, userPresets)}
      otherPresets={userPresets}
      onSubmit={fields => dispatch(savePresetAs(fields))}
      onClose={onClose}
    />
  );
}

export function RenameSheet({preset, onClose}) {
  const dispatch = useDispatch();
  const userPresets = useSelector(selectUserPresets);
  return (
    <MetadataSheet
      title="Rename"
      submitTitle="Save changes"
      metadata={preset}
      otherPresets={userPresets.filter(({id}) => id !== preset.id)}
      onSubmit={fields => dispatch(renamePreset(preset, fields))}
      onClose={onClose}
    />
  );
}
