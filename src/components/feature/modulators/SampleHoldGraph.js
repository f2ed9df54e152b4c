import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {STATUS_INTERVAL_MS} from '../../../context/EngineStatusContext';
import {useEngineStatusListener} from '../../../hooks/useEngineStatus';
import {useTheme} from '../../../hooks/useTheme';
import {CurvePlot} from '../../common/CurvePlot';
import {MeasuredView} from '../../common/MeasuredView';
import {GraphGrid} from './GraphGrid';
import {Playhead} from './Playhead';

export const HISTORY_SECONDS = 4;

const HISTORY_LENGTH = Math.round(
  (HISTORY_SECONDS * 1000) / STATUS_INTERVAL_MS,
);
const THUMBNAIL_VALUES = [0.2, 0.8, -0.5, 0.4, -0.9, 0, 0.9, -0.3];

/** Returns the corners of a staircase through `values` (-1 to 1). */
function getStairPoints(values, {width, height}, inset) {
  const getX = index => inset + (index / values.length) * (width - 2 * inset);
  return values.flatMap((value, index) => {
    const y = height / 2 - value * (height / 2 - inset);
    return [
      ...(value === values[index - 1] ? [] : [[getX(index), y]]),
      ...(value === values[index + 1] ? [] : [[getX(index + 1), y]]),
    ];
  });
}

function HistoryPlot({size}) {
  const {colors, sizes} = useTheme();
  const [history, setHistory] = useState(() => Array(HISTORY_LENGTH).fill(0));
  useEngineStatusListener(({sampleHoldValue}) => {
    if (history.some(value => value !== sampleHoldValue)) {
      setHistory(values => [...values.slice(1), sampleHoldValue]);
    }
  });
  const {width, height} = size;
  const inset = sizes.graphInset;
  const getPoint = ({sampleHoldValue}) => {
    'worklet';
    return {
      x: width - inset,
      y: height / 2 - sampleHoldValue * (height / 2 - inset),
    };
  };
  return (
    <>
      <CurvePlot
        size={size}
        points={getStairPoints(history, size, inset)}
        color={colors.modulation.random}
        baselineY={height / 2}>
        <GraphGrid size={size} ys={[inset, height / 2, height - inset]} />
      </CurvePlot>
      <Playhead getPoint={getPoint} />
    </>
  );
}

/** Scrolls the engine's recent output while the tab is shown. */
export function SampleHoldGraph() {
  const isFocused = useIsFocused();
  return (
    <MeasuredView accessible role="img" aria-label="S&H output">
      {size => isFocused && <HistoryPlot size={size} />}
    </MeasuredView>
  );
}

/** A fixed picture, since the output has no shape of its own. */
export function SampleHoldThumbnail() {
  const {colors, sizes} = useTheme();
  return (
    <MeasuredView>
      {size => (
        <CurvePlot
          size={size}
          points={getStairPoints(THUMBNAIL_VALUES, size, sizes.graphLine)}
          color={colors.modulation.random}
          baselineY={size.height / 2}
        />
      )}
    </MeasuredView>
  );
}
