import {GrainClouds} from '.';
import {scatterGrain} from './cloudShape';

// An injected grain has no part in a sample; its streak has this share of the width.
const INJECTED_SPAN_SHARE = 0.1;

/** The grains of every voice along the middle of a picture of the whole source. */
export function SourceGrains({size: {width, height}}) {
  const projection = {
    getStartX: grain =>
      grain.length > 0
        ? grain.startPosition * width
        : scatterGrain(grain) * width,
    getY: () => height / 2,
    getSpan: grain => (grain.length || INJECTED_SPAN_SHARE) * width,
  };
  return <GrainClouds height={height} createProjection={() => projection} />;
}
