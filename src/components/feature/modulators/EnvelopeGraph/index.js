import {Path, Rect} from 'react-native-svg';
import {useSelector} from 'react-redux';
import {useTheme} from '../../../../hooks/useTheme';
import {selectEnvelope} from '../../../../stores/selectors';
import {
  getStepEdges,
  getStepLevel,
  getStepPoints,
  splitPosition,
} from '../envelopeShape';
import {CurvePlot} from '../../../common/CurvePlot';
import {MeasuredView} from '../../../common/MeasuredView';
import {FirstPassLine} from '../FirstPassLine';
import {GraphGrid} from '../GraphGrid';
import {Playhead} from '../Playhead';

const MAX_SEGMENTS_PER_STEP = 24;
const MAX_SEGMENT_COUNT = 300;

function LoopRegion({left, right, height}) {
  const {colors, opacity, sizes, spacing} = useTheme();
  return (
    <>
      <Rect
        x={left}
        width={right - left}
        height={height}
        fill={colors.accent}
        opacity={opacity.loopRegion}
      />
      <Path
        d={`M${left} 0V${height}M${right} 0V${height}`}
        stroke={colors.textActive}
        strokeWidth={sizes.border}
        strokeDasharray={[spacing.xxs, spacing.xs]}
        opacity={opacity.playhead}
      />
    </>
  );
}

function EnvelopePlot({index, size, isThumbnail}) {
  const {colors, sizes} = useTheme();
  const envelope = useSelector(state => selectEnvelope(state, index));
  const {steps, loopStart, loopEnd} = envelope;
  const inset = isThumbnail ? sizes.graphLine : sizes.graphInset;
  const {width, height} = size;
  const xs = getStepEdges(envelope).map(
    edge => inset + edge * (width - 2 * inset),
  );
  const getX = (stepIndex, time) => {
    'worklet';
    return xs[stepIndex] + time * (xs[stepIndex + 1] - xs[stepIndex]);
  };
  const getY = level => {
    'worklet';
    return inset + (1 - level) * (height - 2 * inset);
  };
  const getPoint = ({envelopePositions}) => {
    'worklet';
    const position = splitPosition(envelopePositions[index], steps.length);
    return (
      position && {
        x: getX(position.index, position.time),
        y: getY(getStepLevel(envelope, position.index, position.time)),
      }
    );
  };
  const segmentCount = Math.min(
    MAX_SEGMENTS_PER_STEP,
    Math.ceil(MAX_SEGMENT_COUNT / steps.length),
  );
  const pointOptions = {getX, getY, segmentCount};
  const points = steps.flatMap((_, stepIndex) =>
    getStepPoints(envelope, stepIndex, pointOptions),
  );
  return (
    <>
      <CurvePlot
        size={size}
        points={points}
        color={colors.modulation.envelope}
        baselineY={getY(0)}>
        {!isThumbnail && <GraphGrid size={size} ys={[0, 0.5, 1].map(getY)} />}
        {!isThumbnail && loopStart !== null && (
          <LoopRegion
            left={xs[loopStart]}
            right={xs[loopEnd + 1]}
            height={height}
          />
        )}
        {!isThumbnail && (
          <FirstPassLine envelope={envelope} {...pointOptions} />
        )}
      </CurvePlot>
      {!isThumbnail && <Playhead getPoint={getPoint} />}
    </>
  );
}

/** Fills its parent. A thumbnail has no grid, loop or playhead. */
export function EnvelopeGraph({index, isThumbnail = false}) {
  return (
    <MeasuredView
      accessible={!isThumbnail}
      aria-hidden={isThumbnail}
      role="img"
      aria-label={`Env ${index + 1} shape`}>
      {size => (
        <EnvelopePlot index={index} size={size} isThumbnail={isThumbnail} />
      )}
    </MeasuredView>
  );
}
