import {View} from 'react-native';
import {LIMITS} from '../../../../constants/limits';
import {useStyles} from './style';

export function VoiceDots({voices}) {
  const styles = useStyles();
  return (
    <View style={styles.dots}>
      {Array.from({length: LIMITS.voiceCount}, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            voices[index] && styles.activeDot,
            voices[index]?.isReleased && styles.released,
          ]}
        />
      ))}
    </View>
  );
}
