import {View} from 'react-native';
import {useTheme} from '../../../../hooks/useTheme';
import {getStepLevel, getStepPoints, splitPosition} from '../envelopeShape';
import {getLevelY, getPositionX} from './stepGeometry';
import {CurvePlot} from '../../../common/CurvePlot';
import {FirstPassLine} from '../FirstPassLine';
import {GraphGrid} from '../GraphGrid';
import {Playhead} from '../Playhead';
import {BarFills} from './BarFills';
import {LoopMarker} from './LoopMarker';
import {StepColumn} from './StepColumn';
import {StepHandles} from './StepHandles';
import {useStyles} from './style';

const SEGMENT_COUNT = 24;

function LoopRegion({geometry, envelope: {loopStart, loopEnd}}) {
  const styles = useStyles();
  const frame = {
    left: getPositionX(geometry, loopStart),
    width: (loopEnd + 1 - loopStart) * geometry.stepWidth,
    height: getLevelY(geometry, 0),
  };
  return <View style={[styles.loopRegion, frame]} />;
}

/** Draws only the steps in view, so a drag costs the same at any step count. */
export function StepCanvas({size, geometry, editor}) {
  const {colors} = useTheme();
  const {envelope, envelopeIndex, selectedIndex, timeField} = editor;
  const {steps} = envelope;
  const indexes = Array.from(
    {length: geometry.lastIndex - geometry.firstIndex + 1},
    (_, offset) => geometry.firstIndex + offset,
  );
  const getY = level => getLevelY(geometry, level);
  const pointOptions = {
    getX: (index, time) => getPositionX(geometry, index + time),
    getY,
    segmentCount: SEGMENT_COUNT,
  };
  const points = indexes.flatMap(index =>
    getStepPoints(envelope, index, pointOptions),
  );
  const getPlayheadPoint = ({envelopePositions}) => {
    'worklet';
    const split = splitPosition(envelopePositions[envelopeIndex], steps.length);
    return (
      split && {
        x: getPositionX(geometry, split.index + split.time),
        y: getLevelY(geometry, getStepLevel(envelope, split.index, split.time)),
      }
    );
  };
  const hasLoop = envelope.loopStart !== null;
  const loopProps = {geometry, envelope, editor};
  return (
    <>
      {hasLoop && <LoopRegion {...loopProps} />}
      {indexes.map(index => (
        <StepColumn
          key={index}
          geometry={geometry}
          index={index}
          step={steps[index]}
          timeField={timeField}
          isSelected={index === selectedIndex}
          editor={editor}
        />
      ))}
      {hasLoop && <LoopMarker point="loopStart" {...loopProps} />}
      {hasLoop && <LoopMarker point="loopEnd" {...loopProps} />}
      <CurvePlot size={size} points={points} color={colors.modulation.envelope}>
        <GraphGrid size={size} ys={[getY(0)]} />
        <BarFills
          geometry={geometry}
          steps={steps}
          indexes={indexes}
          selectedIndex={selectedIndex}
        />
        <FirstPassLine envelope={envelope} {...pointOptions} />
      </CurvePlot>
      {indexes.map(index => (
        <StepHandles
          key={index}
          geometry={geometry}
          envelope={envelope}
          index={index}
          isSelected={index === selectedIndex}
        />
      ))}
      <Playhead getPoint={getPlayheadPoint} />
    </>
  );
}
