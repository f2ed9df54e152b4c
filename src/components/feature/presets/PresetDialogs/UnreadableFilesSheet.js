import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {useDispatch, useSelector} from 'react-redux';
import {dialogOpened} from '../../../../stores/slices/presets';
import {shareUnreadableFile} from '../../../../stores/thunks/presets/exporting';
import {IconButton} from '../../../common/IconButton';
import {ListItem} from '../../../common/ListItem';
import {Sheet} from '../../../common/Sheet';
import {Typography} from '../../../common/Typography';

export function UnreadableFilesSheet({onClose}) {
  const dispatch = useDispatch();
  const fileNames = useSelector(state => state.presets.unreadableFiles);
  return (
    <Sheet title="Damaged preset files" onClose={onClose}>
      <Typography tone="textSecondary">
        These files stay on this device until you delete them. Share one to
        repair it in a text editor, then import it again.
      </Typography>
      {fileNames.map(fileName => (
        <ListItem key={fileName} title={fileName}>
          <IconButton
            icon={Share}
            label={`Share ${fileName}`}
            onPress={() => dispatch(shareUnreadableFile(fileName))}
          />
          <IconButton
            icon={Trash}
            label={`Delete ${fileName}`}
            onPress={() =>
              dispatch(dialogOpened({type: 'deleteFile', fileName}))
            }
          />
        </ListItem>
      ))}
    </Sheet>
  );
}
