import {View} from 'react-native';
import {Typography} from '../../../common/Typography';
import {styles} from './style';

// About what the narrowest row shows whole.
const MAX_UNSPLIT_LENGTH = 16;
const END_LENGTH = 7;
const NO_BREAK_SPACE = '\u00a0';

/**
 * One line that is shortened in its middle, since versions of a sound often
 * differ only at the end of their names.
 */
export function PresetName({name, variant = 'bodyStrong'}) {
  const characters = Array.from(name);
  const parts =
    characters.length > MAX_UNSPLIT_LENGTH
      ? [characters.slice(0, -END_LENGTH), characters.slice(-END_LENGTH)]
      : [characters];
  // A plain space at the end of a part would not be drawn.
  const [start, end] = parts.map(part =>
    part.join('').replace(/^ | $/g, NO_BREAK_SPACE),
  );
  return (
    <View style={styles.line}>
      <Typography variant={variant} numberOfLines={1} style={styles.start}>
        {start}
      </Typography>
      {end && (
        <Typography variant={variant} numberOfLines={1} style={styles.end}>
          {end}
        </Typography>
      )}
    </View>
  );
}
