import AudioLines from 'lucide-react-native/icons/audio-lines';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import {View} from 'react-native';
import {useParameter} from '../../../../hooks/useParameter';
import {Button} from '../../../common/Button';
import {Icon} from '../../../common/Icon';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

export const NO_SOURCE_HINT = 'Load a sample or inject the oscillator/noise.';

export function NoSourceHint({hasButton, hasIcon}) {
  const styles = useStyles();
  const {definition, setValue} = useParameter('oscToGrain');
  return (
    <View style={styles.hint}>
      {hasIcon && (
        <View style={styles.hintBadge}>
          <Icon glyph={AudioLines} size="iconLarge" tone="textActive" />
        </View>
      )}
      <Typography variant="detail" style={styles.hintText}>
        {NO_SOURCE_HINT}
      </Typography>
      {hasButton && (
        <Button
          title="Inject oscillator"
          icon={AudioWaveform}
          onPress={() => setValue(definition.max)}
        />
      )}
    </View>
  );
}
