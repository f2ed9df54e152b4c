import {View} from 'react-native';
import {MeasuredView} from '../../components/common/MeasuredView';
import {PresetList} from '../../components/feature/presets/PresetList';
import {PresetToolbar} from '../../components/feature/presets/PresetToolbar';
import {UnreadableFilesBanner} from '../../components/feature/presets/UnreadableFilesBanner';
import {useStyles} from './Presets.style';

export function PresetsScreen() {
  const styles = useStyles();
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
