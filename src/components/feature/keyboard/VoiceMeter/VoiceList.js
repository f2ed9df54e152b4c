import {View} from 'react-native';
import {findParameter} from '../../../../constants/parameters';
import {formatNoteName} from '../../../../utils/noteName';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

const MAX_GRAIN_COUNT = findParameter('grainCount').max;

function VoiceRow({voice: {note, grainCount, isReleased}}) {
  const styles = useStyles();
  const name = formatNoteName(Math.round(note));
  const width = `${(100 * grainCount) / MAX_GRAIN_COUNT}%`;
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${name}: ${grainCount} grains`}
      style={styles.voiceRow}>
      <Typography variant="smallValue" style={styles.voiceName}>
        {name}
      </Typography>
      <View style={styles.grainTrack}>
        <View
          style={[styles.grainBar, isReleased && styles.released, {width}]}
        />
      </View>
      <Typography variant="smallValue" style={styles.voiceCount}>
        {grainCount}
      </Typography>
    </View>
  );
}

/** Floats beside the meter and takes no touches, so that playing can go on. */
export function VoiceList({voices, isBelow}) {
  const styles = useStyles();
  return (
    <View
      role="list"
      aria-label="Grains per voice"
      style={[styles.list, isBelow ? styles.listBelow : styles.listAbove]}>
      <Typography variant="label" tone="textSecondary">
        {voices.length > 0
          ? 'Grains per voice'
          : 'Play a note to see its grains'}
      </Typography>
      {voices.map((voice, index) => (
        <VoiceRow key={index} voice={voice} />
      ))}
    </View>
  );
}
