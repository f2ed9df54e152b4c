import Star from 'lucide-react-native/icons/star';
import {useDispatch, useSelector} from 'react-redux';
import {selectFavouriteIds} from '../../../../stores/presetSelectors';
import {setFavourite} from '../../../../stores/thunks/presets/listing';
import {IconButton} from '../../../common/IconButton';

export function FavouriteButton({preset}) {
  const dispatch = useDispatch();
  const isFavourite = useSelector(state =>
    selectFavouriteIds(state).includes(preset.id),
  );
  return (
    <IconButton
      icon={Star}
      label={`Favourite ${preset.name}`}
      aria-selected={isFavourite}
      tone={isFavourite ? 'accent' : 'textSecondary'}
      isFilled={isFavourite}
      isPlain
      onPress={() => dispatch(setFavourite(preset, !isFavourite))}
    />
  );
}
