import {memo} from 'react';
import {View} from 'react-native';
import {VIEW_SETTINGS} from '../../../../constants/viewSettings';
import {useServices} from '../../../../hooks/useServices';
import {useSetting} from '../../../../hooks/useSetting';
import {useTheme} from '../../../../hooks/useTheme';
import {MeasuredView} from '../../../common/MeasuredView';
import {SegmentedControl} from '../../../common/SegmentedControl';
import {DisplayBanner} from '../DisplayBanner';
import {ModulatorOverview} from '../ModulatorOverview';
import {PlayButton} from './PlayButton';
import {SampleActions} from './SampleActions';
import {SourceView} from './SourceView';
import {useStyles} from './style';

// In scaled points.
const WIDE_MIN_WIDTH = 500;
// A plug-in's header has no microphone button.
const PLAY_TITLE_MIN_WIDTHS = {app: 334, plugin: 290};
const FOOTER_MIN_HEIGHT = 160;
const TWO_ROWS_MIN_HEIGHT = 196;

function DisplayContent({size}) {
  const styles = useStyles();
  const {scale} = useTheme();
  const [mainDisplay, setMainDisplay] = useSetting('mainDisplay');
  const width = size.width / scale;
  const height = size.height / scale;
  const {isPlugin} = useServices().instance;
  const hasPlayTitle =
    width >= PLAY_TITLE_MIN_WIDTHS[isPlugin ? 'plugin' : 'app'];
  const isWide = width >= WIDE_MIN_WIDTH;
  return (
    <>
      <View style={styles.header}>
        <SegmentedControl
          label="Main display"
          options={VIEW_SETTINGS.mainDisplay.options}
          value={mainDisplay}
          onChange={setMainDisplay}
        />
        <SampleActions isNarrow={!isWide} />
        <PlayButton hasTitle={hasPlayTitle} />
      </View>
      {mainDisplay === 'wave' ? (
        <SourceView isShort={height < FOOTER_MIN_HEIGHT} isWide={isWide} />
      ) : (
        <ModulatorOverview
          kind={mainDisplay}
          hasTwoRows={height >= TWO_ROWS_MIN_HEIGHT}
        />
      )}
      <DisplayBanner hasOwnHint={mainDisplay === 'wave'} />
    </>
  );
}

/** Takes the space that the cards leave. */
export const MainDisplay = memo(function Display() {
  const styles = useStyles();
  return (
    <MeasuredView style={styles.display}>
      {size => <DisplayContent size={size} />}
    </MeasuredView>
  );
});
