import {memo} from 'react';
import {View} from 'react-native';
import {useSetting} from '../../../../hooks/useSetting';
import {useTheme} from '../../../../hooks/useTheme';
import {MeasuredView} from '../../../common/MeasuredView';
import {SegmentedControl} from '../../../common/SegmentedControl';
import {DisplayBanner} from '../DisplayBanner';
import {ModulatorOverview} from '../ModulatorOverview';
import {SampleActions} from './SampleActions';
import {SourceView} from './SourceView';
import {useStyles} from './style';

const VIEWS = [
  {value: 'wave', label: 'Wave'},
  {value: 'env', label: 'Env'},
  {value: 'lfo', label: 'LFO'},
];

// In scaled points.
const BUTTON_TITLE_MIN_WIDTH = 336;
const TALL_MIN_HEIGHT = 144;
const VERY_TALL_MIN_HEIGHT = 196;

function DisplayContent({size}) {
  const styles = useStyles();
  const {scale} = useTheme();
  const [mainDisplay, setMainDisplay] = useSetting('mainDisplay');
  const width = size.width / scale;
  const height = size.height / scale;
  const isVeryTall = height >= VERY_TALL_MIN_HEIGHT;
  return (
    <>
      <View style={styles.header}>
        <SegmentedControl
          label="Main display"
          options={VIEWS}
          value={mainDisplay}
          onChange={setMainDisplay}
        />
        <SampleActions isNarrow={width < BUTTON_TITLE_MIN_WIDTH} />
      </View>
      {mainDisplay === 'wave' ? (
        <SourceView
          isTall={height >= TALL_MIN_HEIGHT}
          isVeryTall={isVeryTall}
        />
      ) : (
        <ModulatorOverview kind={mainDisplay} hasTwoRows={isVeryTall} />
      )}
      <DisplayBanner />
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
