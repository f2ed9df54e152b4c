import Check from 'lucide-react-native/icons/check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../../../hooks/useServices';
import FACTORY_PRESETS from '../../../../resource/factoryBank.json';
import {selectSample} from '../../../../stores/selectors';
import {loadRecordingAsSample} from '../../../../stores/thunks/recordings';
import {loadBundledSample, pickSample} from '../../../../stores/thunks/sample';
import {removeExtension} from '../../../../utils/fileName';
import {Button} from '../../../common/Button';
import {Sheet} from '../../../common/Sheet';
import {Typography} from '../../../common/Typography';
import {PlayableRow, RecordingRow} from '../../recordings/RecordingRow';
import {useRecordings} from '../../recordings/useRecordings';
import {formatSampleDetails} from '../formatSample';
import {useSampleListen} from '../useSampleListen';
import {useStyles} from './style';

const APP_HINT = 'Sounds that you record appear here.';
const PLUGIN_HINT = 'What you record in the Sirocco app appears here.';

const FACTORY_SAMPLES = FACTORY_PRESETS.flatMap(({sample}) => sample ?? []);
const BUNDLED_SAMPLES = [
  ...new Map(FACTORY_SAMPLES.map(sample => [sample.sha256, sample])).values(),
].sort((first, second) => (first.fileName < second.fileName ? -1 : 1));

function UseButton({name, isInUse = false, onPress}) {
  return (
    <Button
      title={isInUse ? 'In use' : 'Use'}
      label={isInUse ? `${name} is in use` : `Use ${name}`}
      icon={isInUse ? Check : undefined}
      isDisabled={isInUse}
      onPress={onPress}
    />
  );
}

function BundledRow({sample, onUse}) {
  const styles = useStyles();
  const title = removeExtension(sample.fileName);
  const isInUse = useSelector(
    state => selectSample(state)?.sha256 === sample.sha256,
  );
  return (
    <PlayableRow
      title={title}
      detail={formatSampleDetails(sample)}
      durationSeconds={sample.frames / sample.sampleRate}
      playback={useSampleListen({sample})}
      style={styles.row}>
      <UseButton name={title} isInUse={isInUse} onPress={onUse} />
    </PlayableRow>
  );
}

function Section({title, children}) {
  const styles = useStyles();
  return (
    <View>
      <Typography
        role="heading"
        variant="label"
        tone="textSecondary"
        style={styles.sectionTitle}>
        {title}
      </Typography>
      {children}
    </View>
  );
}

/** Closes on a choice, since the display shows a load's progress and errors. */
export function BrowseSheet({onClose}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const {instance} = useServices();
  const recordings = useRecordings();
  const startLoad = thunk => {
    onClose();
    dispatch(thunk);
  };
  return (
    <Sheet title="Browse sounds" onClose={onClose}>
      <Button
        isLarge
        title="Choose a file"
        icon={FolderOpen}
        style={styles.fileButton}
        onPress={() => startLoad(pickSample())}
      />
      <Section title="Your recordings">
        {recordings.length === 0 && (
          <Typography variant="detail" style={[styles.row, styles.hint]}>
            {instance.isPlugin ? PLUGIN_HINT : APP_HINT}
          </Typography>
        )}
        {recordings.map(recording => (
          <RecordingRow
            key={recording.path}
            recording={recording}
            style={styles.row}>
            <UseButton
              name={recording.title}
              onPress={() => startLoad(loadRecordingAsSample(recording))}
            />
          </RecordingRow>
        ))}
      </Section>
      <Section title="Built in">
        {BUNDLED_SAMPLES.map(sample => (
          <BundledRow
            key={sample.sha256}
            sample={sample}
            onUse={() => startLoad(loadBundledSample(sample))}
          />
        ))}
      </Section>
    </Sheet>
  );
}
