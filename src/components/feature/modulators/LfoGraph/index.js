import {useLfoShape} from '../../../../hooks/useLfoShape';
import {useTheme} from '../../../../hooks/useTheme';
import {CurvePlot} from '../../../common/CurvePlot';
import {MeasuredView} from '../../../common/MeasuredView';
import {GraphGrid} from '../GraphGrid';
import {Playhead} from '../Playhead';

const QUARTER_CYCLES = [0.25, 0.5, 0.75];

function LfoPlot({index, values, size, isThumbnail}) {
  const {colors, sizes} = useTheme();
  const inset = isThumbnail ? sizes.graphLine : sizes.graphInset;
  const {width, height} = size;
  const getX = phase => {
    'worklet';
    return inset + phase * (width - 2 * inset);
  };
  const getY = value => {
    'worklet';
    return height / 2 - value * (height / 2 - inset);
  };
  const getPoint = ({lfoPhases}) => {
    'worklet';
    const phase = lfoPhases[index];
    const valueIndex = Math.floor(phase * values.length) % values.length;
    return phase < 0 ? null : {x: getX(phase), y: getY(values[valueIndex])};
  };
  const points = values.map((value, valueIndex) => [
    getX(valueIndex / (values.length - 1)),
    getY(value),
  ]);
  return (
    <>
      <CurvePlot
        size={size}
        points={points}
        color={colors.modulation.lfo}
        baselineY={getY(0)}>
        {!isThumbnail && (
          <GraphGrid size={size} xs={QUARTER_CYCLES.map(getX)} ys={[getY(0)]} />
        )}
      </CurvePlot>
      {!isThumbnail && <Playhead getPoint={getPoint} />}
    </>
  );
}

/** Fills its parent with one cycle. A thumbnail has no grid or playhead. */
export function LfoGraph({index, isThumbnail = false}) {
  const values = useLfoShape(index);
  return (
    <MeasuredView
      accessible={!isThumbnail}
      aria-hidden={isThumbnail}
      role="img"
      aria-label={`LFO ${index + 1} shape`}>
      {size =>
        values && (
          <LfoPlot
            index={index}
            values={values}
            size={size}
            isThumbnail={isThumbnail}
          />
        )
      }
    </MeasuredView>
  );
}
