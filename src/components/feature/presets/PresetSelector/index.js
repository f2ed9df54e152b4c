import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  selectChosenPreset,
  selectIsLoadingPreset,
} from '../../../../stores/presetSelectors';
import {selectIsEdited} from '../../../../stores/selectors';
import {dialogOpened} from '../../../../stores/slices/presets';
import {loadAdjacentPreset} from '../../../../stores/thunks/presets/loading';
import {UNTITLED_NAME} from '../../../../utils/presetMetadata';
import {formatTags} from '../../../../utils/presetSearch';
import {IconButton} from '../../../common/IconButton';
import {Touchable} from '../../../common/Touchable';
import {Typography} from '../../../common/Typography';
import {PresetName} from '../PresetName';
import {useStyles} from './style';

const ACTIVITY_LABELS = {
  save: 'Saving',
  rename: 'Renaming',
  duplicate: 'Duplicating',
  delete: 'Deleting',
  copy: 'Copying',
  paste: 'Pasting',
  share: 'Preparing',
  import: 'Importing',
  list: 'Reading',
};

function formatPresetCaption(preset) {
  return preset
    ? formatTags([preset.bank, ...preset.tags.slice(0, 1)])
    : 'Not saved';
}

function formatActivityCaption(name, {completedCount, totalCount}) {
  return totalCount > 1
    ? `${ACTIVITY_LABELS[name]} ${completedCount + 1} of ${totalCount}`
    : `${ACTIVITY_LABELS[name]}…`;
}

function ProgressLine({completedCount, totalCount}) {
  const styles = useStyles();
  const percentage = Math.round((100 * completedCount) / totalCount);
  return (
    <View
      role="progressbar"
      aria-label="Progress"
      aria-valuenow={percentage}
      style={styles.progressTrack}>
      <View style={[styles.progressLine, {width: `${percentage}%`}]} />
    </View>
  );
}

/** Previous, the current sound, and next. Every tab shows file progress here. */
export function PresetSelector() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const preset = useSelector(selectChosenPreset);
  const isEdited = useSelector(selectIsEdited);
  const isLoading = useSelector(selectIsLoadingPreset);
  const activities = useSelector(state => state.presets.activities);
  const [activity, progress] = Object.entries(activities).pop() ?? [];
  const name = preset?.name ?? UNTITLED_NAME;
  const idleCaption = isLoading ? 'Loading…' : formatPresetCaption(preset);
  return (
    <View style={styles.selector}>
      <View style={styles.pill} />
      <IconButton
        icon={ChevronLeft}
        label="Previous preset"
        isPlain
        onPress={() => dispatch(loadAdjacentPreset(-1))}
      />
      <Touchable
        label={`Current sound: ${name}${isEdited ? ', edited' : ''}`}
        onPress={() => dispatch(dialogOpened({type: 'soundMenu'}))}
        style={styles.nameTarget}>
        <View style={styles.text}>
          <View style={styles.nameRow}>
            <PresetName name={name} variant="barTitle" />
            {isEdited && <View style={styles.editedDot} />}
          </View>
          <Typography
            variant="caption"
            tone={activity ? 'textActive' : 'textSecondary'}
            numberOfLines={1}>
            {activity ? formatActivityCaption(activity, progress) : idleCaption}
          </Typography>
        </View>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label="Next preset"
        isPlain
        onPress={() => dispatch(loadAdjacentPreset(1))}
      />
      {progress?.totalCount > 1 && <ProgressLine {...progress} />}
    </View>
  );
}
