import {memo} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {useRegion} from '../../../../hooks/useRegion';
import {useTheme} from '../../../../hooks/useTheme';
import {selectSample} from '../../../../stores/selectors';
import {WaveformPlot} from '../../../common/WaveformPlot';
import {GrainClouds} from '../../panel/GrainClouds';
import {scatterGrain} from '../../panel/GrainClouds/cloudShape';
import {GeneratorPlot} from '../../panel/InjectedSource';
import {useStyles} from './style';
import {useRegionLevels} from './useRegionLevels';

const STREAK_COUNT = 40;
// Leaves dark ground around a loud, steady sample.
const PLOT_HEIGHT_FRACTION = 0.76;

const selectHasSample = state => selectSample(state) !== null;

function RegionPlot({size}) {
  const levels = useRegionLevels(size.width);
  return levels && <WaveformPlot {...levels} size={size} />;
}

/** The sample's region, or the injected sources, behind the rows. */
export const SurfaceBackdrop = memo(function Backdrop({size}) {
  const styles = useStyles();
  const Plot = useSelector(selectHasSample) ? RegionPlot : GeneratorPlot;
  return (
    <View style={styles.backdrop}>
      <Plot size={{...size, height: size.height * PLOT_HEIGHT_FRACTION}} />
    </View>
  );
});

/** Draws each voice's grains about its row, at their position in the region. */
export const SurfaceGrains = memo(function Grains({grid, size}) {
  const {width} = size;
  const {sizes} = useTheme();
  const region = useRegion();
  const hasSample = useSelector(selectHasSample);
  const injectedSpan = sizes.ringGlow / 2;
  const getY = grain => grid.getY(grid.getRowOfNote(grain.note));

  const createSampleProjection = () => ({
    getStartX: grain =>
      ((grain.startPosition - region.start) / region.length) * width,
    getY,
    getSpan: grain => (grain.length / region.length) * width,
  });
  // An injected grain has no position, so it is scattered about its ring.
  const createInjectedProjection = ({voices}) => ({
    getStartX(grain) {
      const voice = voices.find(
        candidate => candidate.touchId === grain.touchId,
      );
      return (
        (voice?.position ?? 0.5) * width +
        (scatterGrain(grain) - 0.6) * injectedSpan
      );
    },
    getY,
    getSpan: () => injectedSpan / 4,
  });

  // Larger than a ring, so that its finger hides no cloud.
  const streakSizes = {
    minLength: sizes.surfaceGrainStreak,
    scatterHeight: sizes.surfaceGrainScatter,
    octaveHeight: sizes.surfaceGrainOctave,
  };

  return (
    <GrainClouds
      streakSizes={streakSizes}
      streakCount={STREAK_COUNT}
      createProjection={
        hasSample ? createSampleProjection : createInjectedProjection
      }
    />
  );
});
