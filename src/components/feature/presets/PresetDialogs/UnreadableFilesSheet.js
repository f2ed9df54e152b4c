import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {useDispatch, useSelector} from 'react-redux';
import {dialogOpened} from '../../../../stores/slices/presets';
import {shareUnreadableFile} from '../../../../stores/thunks/presets/exporting';
import {IconButton} from '../../../common/IconButton';
import {ListItem} from '../../../common/ListItem';
import {Sheet} from '../../../common/Sheet';
import {Typography} from '../../../common/Typography';
import {PresetName} from '../PresetName';

export function UnreadableFilesSheet({onClose}) {
  const dispatch = useDispatch();
  const files = useSelector(state => state.presets.unreadableFiles);
  return (
    <Sheet title="Damaged preset files" onClose={onClose}>
      <Typography tone="textSecondary">
        These files stay on this device until you delete them. Share one to
        repair it in a text editor, then import it again.
      </Typography>
      {files.map(({fileName, name}) => (
        <ListItem key={fileName} title={<PresetName name={name} />}>
          <IconButton
            icon={Share}
            label={`Share ${name}`}
            onPress={() => dispatch(shareUnreadableFile(fileName))}
          />
          <IconButton
            icon={Trash}
            label={`Delete ${name}`}
            onPress={() =>
              dispatch(dialogOpened({type: 'deleteFile', fileName, name}))
            }
          />
        </ListItem>
      ))}
    </Sheet>
  );
}
