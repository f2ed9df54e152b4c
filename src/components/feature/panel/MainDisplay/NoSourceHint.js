import AudioLines from 'lucide-react-native/icons/audio-lines';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import {View} from 'react-native';
import {useParameter} from '../../../../hooks/useParameter';
import {useTheme} from '../../../../hooks/useTheme';
import {Button} from '../../../common/Button';
import {Icon} from '../../../common/Icon';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

export const NO_SOURCE_HINT = 'Load a sample or inject the oscillator/noise.';

// In scaled points.
const MIN_HEIGHTS = {text: 28, button: 96, icon: 150};

/** Shows as much as fits in `size`, which a banner may have reduced. */
export function NoSourceHint({size}) {
  const styles = useStyles();
  const height = size.height / useTheme().scale;
  const {definition, setValue} = useParameter('oscToGrain');
  return (
    <View style={styles.hint}>
      {height >= MIN_HEIGHTS.icon && (
        <View style={styles.hintBadge}>
          <Icon glyph={AudioLines} size="iconLarge" tone="textActive" />
        </View>
      )}
      {height >= MIN_HEIGHTS.text && (
        <Typography variant="detail" style={styles.hintText}>
          {NO_SOURCE_HINT}
        </Typography>
      )}
      {height >= MIN_HEIGHTS.button && (
        <Button
          title="Inject oscillator"
          icon={AudioWaveform}
          onPress={() => setValue(definition.max)}
        />
      )}
    </View>
  );
}
