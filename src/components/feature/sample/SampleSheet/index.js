import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Library from 'lucide-react-native/icons/library';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useEffect} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useOpenSheet} from '../../../../hooks/useOpenSheet';
import {useTheme} from '../../../../hooks/useTheme';
import {
  selectCanUndo,
  selectPeaks,
  selectSample,
  selectSampleDescription,
} from '../../../../stores/selectors';
import {sampleRemoved} from '../../../../stores/slices/patch';
import {undoLastChange} from '../../../../stores/thunks/presets/loading';
import {Button} from '../../../common/Button';
import {EmptyState} from '../../../common/EmptyState';
import {IconButton} from '../../../common/IconButton';
import {Sheet} from '../../../common/Sheet';
import {ParameterSegments} from '../../parameters/ParameterSegments';
import {BrowseSheet} from '../BrowseSheet';
import {formatSampleDetails} from '../formatSample';
import {RegionEditor} from '../RegionEditor';
import {SettingRow} from '../SettingRow';
import {BeatCountRow} from './BeatCountRow';
import {KindControl} from './KindControl';
import {RootRow} from './RootRow';
import {SheetButtons} from './SheetButtons';
import {getColumnWidth, hasTwoColumns, useStyles} from './style';

// In scaled points.
const LISTEN_TITLE_MIN_WIDTH = 375;

function Editor({sample, description, onBrowse}) {
  const styles = useStyles();
  const hasListenTitle = getColumnWidth(useTheme()) >= LISTEN_TITLE_MIN_WIDTH;
  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <RegionEditor
          sample={sample}
          description={description}
          hasListenTitle={hasListenTitle}
        />
        <KindControl detectedKind={description.analysis.kind} />
      </View>
      <View style={styles.column}>
        <View style={styles.rows}>
          <BeatCountRow analysis={description.analysis} />
          <RootRow />
          <SettingRow title="Scan">
            <ParameterSegments path="scanMode" />
          </SettingRow>
        </View>
        <SheetButtons onBrowse={onBrowse} />
      </View>
    </View>
  );
}

function Content({sample, onBrowse}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const description = useSelector(selectSampleDescription);
  const isLoading = useSelector(selectPeaks) === null;
  if (isLoading) {
    return (
      <ActivityIndicator
        aria-label="Loading sample"
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  if (!description?.analysis) {
    return (
      <EmptyState
        icon={CircleAlert}
        title="This sample isn't loaded"
        detail="Its file is missing, or there was no memory for it. Choose another sound, or remove it.">
        <Button
          title="Browse sounds"
          icon={Library}
          variant="primary"
          onPress={onBrowse}
        />
      </EmptyState>
    );
  }
  return (
    <Editor
      key={sample.sha256}
      sample={sample}
      description={description}
      onBrowse={onBrowse}
    />
  );
}

function HeaderButtons() {
  const dispatch = useDispatch();
  return (
    <>
      <IconButton
        icon={Undo2}
        label="Undo last change"
        isDisabled={!useSelector(selectCanUndo)}
        onPress={() => dispatch(undoLastChange())}
      />
      <IconButton
        icon={Trash2}
        label="Remove sample"
        tone="textSecondary"
        onPress={() => dispatch(sampleRemoved())}
      />
    </>
  );
}

/** Edits the patch's sample, and closes when the patch no longer has one. */
export function SampleSheet({onClose}) {
  const theme = useTheme();
  const openSheet = useOpenSheet();
  const sample = useSelector(selectSample);
  useEffect(() => {
    if (sample === null) {
      onClose();
    }
  }, [onClose, sample]);
  const browse = () => {
    onClose();
    openSheet(BrowseSheet);
  };
  return (
    sample && (
      <Sheet
        title={sample.fileName}
        detail={formatSampleDetails(sample)}
        headerButtons={<HeaderButtons />}
        isWide={theme.layout.isTablet || hasTwoColumns(theme)}
        onClose={onClose}>
        <Content sample={sample} onBrowse={browse} />
      </Sheet>
    )
  );
}
