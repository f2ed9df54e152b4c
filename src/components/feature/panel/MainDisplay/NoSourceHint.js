import AudioLines from 'lucide-react-native/icons/audio-lines';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import {View} from 'react-native';
import {useParameter} from '../../../../hooks/useParameter';
import {useTheme} from '../../../../hooks/useTheme';
import {Button} from '../../../common/Button';
import {Icon} from '../../../common/Icon';
import {Typography} from '../../../common/Typography';
import {BrowseButton} from '../../sample/BrowseButton';
import {useStyles} from './style';

export const NO_SOURCE_HINT = 'Load a sample or inject the oscillator/noise.';

// In scaled points.
const MIN_HEIGHTS = {row: 44, column: 96, icon: 150};

export function InjectButton(props) {
  const {definition, setValue} = useParameter('oscToGrain');
  return (
    <Button
      title="Inject oscillator"
      onPress={() => setValue(definition.max)}
      {...props}
    />
  );
}

/** In a short `size` the buttons move beside the text. A banner may leave no room. */
export function NoSourceHint({size}) {
  const styles = useStyles();
  const height = size.height / useTheme().scale;
  const isColumn = height >= MIN_HEIGHTS.column;
  if (height < MIN_HEIGHTS.row) {
    return null;
  }
  return (
    <View style={[styles.hint, !isColumn && styles.hintRow]}>
      {height >= MIN_HEIGHTS.icon && (
        <View style={styles.hintBadge}>
          <Icon glyph={AudioLines} size="iconLarge" tone="textActive" />
        </View>
      )}
      <Typography
        variant={isColumn ? 'detail' : 'label'}
        style={isColumn ? styles.hintText : styles.hintRowText}>
        {NO_SOURCE_HINT}
      </Typography>
      <View
        style={[styles.hintButtons, isColumn && styles.hintButtonsWithTitles]}>
        <BrowseButton title={isColumn ? 'Browse' : undefined} />
        <InjectButton icon={isColumn ? AudioWaveform : undefined} />
      </View>
    </View>
  );
}
