import Library from 'lucide-react-native/icons/library';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {Button} from '../../common/Button';
import {IconButton} from '../../common/IconButton';
import {BrowseSheet} from './BrowseSheet';

const LABEL = 'Browse sounds';

/** With no `title`, it shows only its icon. */
export function BrowseButton({title, style}) {
  const openSheet = useOpenSheet();
  const props = {
    icon: Library,
    label: LABEL,
    onPress: () => openSheet(BrowseSheet),
  };
  return title ? (
    <Button title={title} style={style} {...props} />
  ) : (
    <IconButton tone="textActive" {...props} />
  );
}
