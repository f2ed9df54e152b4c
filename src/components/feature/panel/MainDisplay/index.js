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
const FOOTER_MIN_HEIGHT = 144;
const TWO_ROWS_MIN_HEIGHT = 196;

function DisplayContent({size}) {
  const styles = useStyles();
  const {scale} = useTheme();
  const [mainDisplay, setMainDisplay] = useSetting('mainDisplay');
  const width = size.width / scale;
  const height = size.height / scale;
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
        <SourceView hasFooter={height >= FOOTER_MIN_HEIGHT} />
      ) : (
        <ModulatorOverview
          kind={mainDisplay}
          hasTwoRows={height >= TWO_ROWS_MIN_HEIGHT}
        />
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
