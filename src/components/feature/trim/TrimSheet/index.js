import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useTheme} from '../../../../hooks/useTheme';
import {selectFileImport} from '../../../../stores/selectors';
import {
  acceptSampleTrim,
  dismissSampleImport,
} from '../../../../stores/thunks/sample';
import {formatDuration} from '../../../../utils/formatTime';
import {ButtonRow} from '../../../common/ButtonRow';
import {Sheet} from '../../../common/Sheet';
import {Typography} from '../../../common/Typography';
import {ListenButton} from '../../recordings/ListenButton';
import {RangeRow} from '../../recordings/RangeRow';
import {FileOverview} from '../FileOverview';
import {SECTION_SECONDS, isMeasuredAt} from '../overview';
import {SectionView} from '../SectionView';
import {useOverview} from '../useOverview';
import {useSectionPlayback} from '../useSectionPlayback';
import {useStyles} from './style';

const MAX_LENGTH = `${SECTION_SECONDS} s`;

function TrimOffer({file}) {
  const styles = useStyles();
  const {layout} = useTheme();
  const dispatch = useDispatch();
  const {overview, isComplete, startSeconds, setStartSeconds} = useOverview(
    file.path,
  );
  const playback = useSectionPlayback(file.path, startSeconds);
  const sectionProps = {overview, startSeconds, onChange: setStartSeconds};
  // An unmeasured section may lie past the end, which is only an estimate.
  const isReadable = startSeconds === 0 || isMeasuredAt(overview, startSeconds);
  const reason = `“${file.name}” is longer than ${MAX_LENGTH}.`;
  const declineOffer = () => dispatch(dismissSampleImport());
  return (
    <Sheet
      title="Trim this sample?"
      detail={layout.isCompact && `${reason} Drag to choose a section.`}
      onClose={declineOffer}>
      {!layout.isCompact && (
        <Typography variant="detail" tone="textSecondary">
          {`${reason} Load its start, or drag to another section. Your file stays as it is.`}
        </Typography>
      )}
      <View style={styles.editor}>
        <SectionView {...sectionProps} playback={playback} />
        <RangeRow
          start={{text: formatDuration(startSeconds)}}
          end={{text: formatDuration(startSeconds + SECTION_SECONDS)}}>
          <ListenButton hasTitle playback={playback} name="this section" />
        </RangeRow>
        <FileOverview {...sectionProps} isComplete={isComplete} />
      </View>
      <ButtonRow
        buttons={[
          {title: 'Cancel', onPress: declineOffer},
          {
            title: `Trim to ${MAX_LENGTH}`,
            variant: 'primary',
            isDisabled: !isReadable,
            onPress: () => dispatch(acceptSampleTrim(startSeconds)),
          },
        ]}
      />
    </Sheet>
  );
}

/** Offers any 60 s of a file that is too long, starting with the first. */
export function TrimSheet() {
  const {status, file} = useSelector(selectFileImport);
  return status === 'tooLong' && <TrimOffer key={file.path} file={file} />;
}
