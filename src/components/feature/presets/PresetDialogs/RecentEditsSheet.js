import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import {useDispatch, useSelector} from 'react-redux';
import {selectRecentEdits} from '../../../../stores/selectors';
import {replacePatch} from '../../../../stores/thunks/presets/loading';
import {formatDateTime} from '../../../../utils/formatTime';
import {getArtworkTraits} from '../../../../utils/presetArtwork';
import {UNTITLED_NAME} from '../../../../utils/presetMetadata';
import {Button} from '../../../common/Button';
import {EmptyState} from '../../../common/EmptyState';
import {ListItem} from '../../../common/ListItem';
import {Sheet} from '../../../common/Sheet';
import {Typography} from '../../../common/Typography';
import {PresetArtwork} from '../PresetArtwork';
import {PresetName} from '../PresetName';

const EXPLANATION =
  'When you load a preset over unsaved edits, the last ten are kept here.';

function RecentEdit({entry: {id, keptAt, patch}, onRestore}) {
  const name = patch.preset?.name ?? UNTITLED_NAME;
  const time = formatDateTime(keptAt);
  const artworkSource = {
    id,
    tags: [],
    ...patch.preset,
    artwork: getArtworkTraits(patch.params),
  };
  return (
    <ListItem
      leading={<PresetArtwork preset={artworkSource} />}
      title={<PresetName name={name} />}
      detail={patch.sample ? `${time} · ${patch.sample.fileName}` : time}>
      <Button
        title="Restore"
        label={`Restore ${name}, ${time}`}
        onPress={onRestore}
      />
    </ListItem>
  );
}

export function RecentEditsSheet({onClose}) {
  const dispatch = useDispatch();
  const entries = useSelector(selectRecentEdits);
  const restoreEdit = ({patch}) => {
    onClose();
    dispatch(replacePatch(patch));
  };
  return (
    <Sheet title="Recent edits" onClose={onClose}>
      {entries.length === 0 ? (
        <EmptyState
          icon={RotateCcwClock}
          title="No recent edits"
          detail={EXPLANATION}
        />
      ) : (
        <Typography variant="detail" tone="textSecondary">
          {EXPLANATION}
        </Typography>
      )}
      {entries.map(entry => (
        <RecentEdit
          key={entry.id}
          entry={entry}
          onRestore={() => restoreEdit(entry)}
        />
      ))}
    </Sheet>
  );
}
