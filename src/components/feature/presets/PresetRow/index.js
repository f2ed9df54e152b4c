import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {memo} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectChosenPreset} from '../../../../stores/presetSelectors';
import {dialogOpened} from '../../../../stores/slices/presets';
import {loadPreset} from '../../../../stores/thunks/presets/loading';
import {formatTags} from '../../../../utils/presetSearch';
import {IconButton} from '../../../common/IconButton';
import {ListItem} from '../../../common/ListItem';
import {Touchable} from '../../../common/Touchable';
import {PresetArtwork} from '../PresetArtwork';
import {PresetName} from '../PresetName';
import {FavouriteButton} from './FavouriteButton';
import {useStyles} from './style';

export const PresetRow = memo(function Row({preset, width}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const isChosen = useSelector(
    state => selectChosenPreset(state)?.id === preset.id,
  );
  const openMenu = () => dispatch(dialogOpened({type: 'presetMenu', preset}));
  return (
    <View style={[styles.row, isChosen && styles.chosenRow, {width}]}>
      <Touchable
        label={`Load ${preset.name}`}
        aria-selected={isChosen}
        onPress={() => dispatch(loadPreset(preset))}
        onLongPress={openMenu}
        style={styles.loadTarget}>
        <ListItem
          leading={<PresetArtwork preset={preset} />}
          title={<PresetName name={preset.name} />}
          detail={formatTags(preset.tags) || preset.author}
        />
      </Touchable>
      <FavouriteButton preset={preset} />
      <IconButton
        icon={EllipsisVertical}
        label={`Actions for ${preset.name}`}
        isPlain
        onPress={openMenu}
      />
    </View>
  );
});
