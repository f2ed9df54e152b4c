import {View} from 'react-native';
import {formatNoteName} from '../../../../utils/noteName';
import {Typography} from '../../../common/Typography';
import {useStyles} from './style';

const NOTES = Array.from({length: 12}, (_, index) => 60 + index);
// Keeps a table that is nearly equal-tempered from looking extreme.
const MIN_RANGE_CENTS = 20;

/** Bars for how far the middle octave's notes are from equal temperament. */
export function TuningGraph({centsPerNote}) {
  const styles = useStyles();
  const maxCents = Math.max(...NOTES.map(note => Math.abs(centsPerNote[note])));
  const range = Math.max(MIN_RANGE_CENTS, maxCents);
  const caption = `C4 to B4: up to ${Math.round(maxCents)} cents from equal temperament`;
  const getBarFrame = cents => ({
    top: `${50 - (50 * Math.max(0, cents)) / range}%`,
    height: `${(50 * Math.abs(cents)) / range}%`,
  });
  return (
    <View accessible role="img" aria-label={caption} style={styles.graph}>
      <View style={styles.notes}>
        {NOTES.map(note => (
          <View key={note} style={styles.note}>
            <View style={styles.plot}>
              <View style={styles.axis} />
              <View
                style={[
                  styles.bar,
                  centsPerNote[note] < 0 && styles.flatBar,
                  getBarFrame(centsPerNote[note]),
                ]}
              />
            </View>
            <Typography variant="caption" tone="textSecondary">
              {formatNoteName(note).slice(0, -1)}
            </Typography>
          </View>
        ))}
      </View>
      <Typography variant="caption" tone="textSecondary">
        {caption}
      </Typography>
    </View>
  );
}
