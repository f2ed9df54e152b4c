import {useIsFocused} from '@react-navigation/native';
import CassetteTape from 'lucide-react-native/icons/cassette-tape';
import {useServices} from '../../../../hooks/useServices';
import {Card} from '../../../common/Card';
import {Typography} from '../../../common/Typography';
import {RecordingMenu} from '../RecordingMenu';
import {RecordingRow} from '../RecordingRow';
import {useRecordings} from '../useRecordings';
import {useStyles} from './style';

const APP_HINT =
  'No recordings yet. What you capture with Record, or with the microphone on the Synth tab, is kept here.';
const PLUGIN_HINT =
  'No recordings yet. What you record in the Sirocco app appears here.';

export function RecordingsCard() {
  const styles = useStyles();
  const {instance} = useServices();
  const recordings = useRecordings();
  const isFocused = useIsFocused();
  return (
    <Card title="Recordings" icon={CassetteTape}>
      {recordings.length === 0 && (
        <Typography variant="detail" tone="textSecondary" style={styles.hint}>
          {instance.isPlugin ? PLUGIN_HINT : APP_HINT}
        </Typography>
      )}
      {recordings.map(recording => (
        <RecordingRow
          key={recording.path}
          recording={recording}
          isVisible={isFocused}
          style={styles.item}>
          <RecordingMenu recording={recording} />
        </RecordingRow>
      ))}
    </Card>
  );
}
