import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import {View} from 'react-native';
import {useParameter} from '../../../../hooks/useParameter';
import {Button} from '../../../common/Button';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

export const NO_SOURCE_HINT = 'Load a sample or inject the oscillator/noise.';

export function NoSourceHint({hasButton}) {
  const styles = useStyles();
  const {definition, setValue} = useParameter('oscToGrain');
  return (
    <View style={styles.hint}>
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
