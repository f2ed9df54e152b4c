import {useDispatch} from 'react-redux';
import {sharePreset} from '../../../../stores/thunks/presets/exporting';
import {deleteUnreadableFile} from '../../../../stores/thunks/presets/listing';
import {deletePreset} from '../../../../stores/thunks/presets/saving';
import {ConfirmSheet} from '../../../common/ConfirmSheet';

export function DeletePresetSheet({preset, onClose}) {
  const dispatch = useDispatch();
  return (
    <ConfirmSheet
      title={`Delete “${preset.name}”?`}
      message="The preset and its sample will be removed from your bank. You can't undo this."
      confirmTitle="Delete"
      isDestructive
      onConfirm={() => dispatch(deletePreset(preset))}
      onClose={onClose}
    />
  );
}

export function DeleteFileSheet({fileName, name, onClose}) {
  const dispatch = useDispatch();
  return (
    <ConfirmSheet
      title={`Delete the damaged “${name}”?`}
      message="Whatever could be recovered from it will be lost."
      confirmTitle="Delete"
      isDestructive
      onConfirm={() => dispatch(deleteUnreadableFile(fileName))}
      onClose={onClose}
    />
  );
}

export function CopyFailureSheet({preset, onClose}) {
  const dispatch = useDispatch();
  const shareFile = () => {
    onClose();
    dispatch(sharePreset(preset));
  };
  return (
    <ConfirmSheet
      title="This preset wasn't copied"
      message="The clipboard didn't keep it, most likely because its sample makes it too large. Share it as a file instead."
      confirmTitle="Share file"
      onConfirm={shareFile}
      onClose={onClose}
    />
  );
}
