import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {MeasuredView} from '../../components/common/MeasuredView';
import {PresetList} from '../../components/feature/presets/PresetList';
import {PresetToolbar} from '../../components/feature/presets/PresetToolbar';
import {UnreadableFilesBanner} from '../../components/feature/presets/UnreadableFilesBanner';
import {selectFilter} from '../../stores/presetSelectors';
import {refreshUserBank} from '../../stores/thunks/presets/listing';
import {useStyles} from './Presets.style';

/** Another instance may have saved a preset or a favourite since the last listing. */
function useRefreshWhenShown() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const bank = useSelector(state => selectFilter(state).bank);
  useEffect(() => {
    if (isFocused) {
      dispatch(refreshUserBank());
    }
  }, [dispatch, isFocused, bank]);
}

export function PresetsScreen() {
  const styles = useStyles();
  useRefreshWhenShown();
  return (
    <View style={styles.screen}>
      <PresetToolbar />
      <UnreadableFilesBanner />
      <MeasuredView testID="preset list area">
        {size => <PresetList {...size} />}
      </MeasuredView>
    </View>
  );
}
