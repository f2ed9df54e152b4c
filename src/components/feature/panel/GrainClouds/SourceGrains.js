import {memo} from 'react';
import {useTheme} from '../../../../hooks/useTheme';
import {GrainClouds} from '.';
import {scatterGrain} from './cloudShape';

// An injected grain has no part in a sample; its streak has this fraction of the width.
const INJECTED_SPAN_FRACTION = 0.1;
// An octave's offset takes at most this fraction of the picture's height.
const HEIGHT_FRACTION = 0.26;
// Of an octave's offset.
const SCATTER_FRACTION = 0.6;
// Low, because the voices' clouds overlap here.
const STREAK_COUNT = 18;

/** The grains of every voice along the middle of a picture of the whole source. */
export const SourceGrains = memo(function Grains({size: {width, height}}) {
  const {sizes} = useTheme();
  const projection = {
    getStartX: grain =>
      grain.length > 0
        ? grain.startPosition * width
        : scatterGrain(grain) * width,
    getY: () => height / 2,
    getSpan: grain => (grain.length || INJECTED_SPAN_FRACTION) * width,
  };
  const octaveHeight = Math.min(sizes.grainOctave, HEIGHT_FRACTION * height);
  const streakSizes = {
    minLength: sizes.grainStreak,
    scatterHeight: SCATTER_FRACTION * octaveHeight,
    octaveHeight,
  };
  return (
    <GrainClouds
      streakSizes={streakSizes}
      streakCount={STREAK_COUNT}
      createProjection={() => projection}
    />
  );
});
