import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {STATUS_INTERVAL_MS} from '../../../../context/EngineStatusContext';
import {
  useEngineStatusListener,
  useEngineStatusValue,
} from '../../../../hooks/useEngineStatus';
import {useTheme} from '../../../../hooks/useTheme';
import {CurvePlot} from '../../../common/CurvePlot';
import {MeasuredView} from '../../../common/MeasuredView';
import {Typography} from '../../../common/Typography';
import {GraphGrid} from '../GraphGrid';
import {Playhead} from '../Playhead';
import {useStyles} from './style';

export const HISTORY_SECONDS = 4;

const HISTORY_LENGTH = Math.round(
  (HISTORY_SECONDS * 1000) / STATUS_INTERVAL_MS,
);
const EXAMPLE_VALUES = [0.2, 0.8, -0.5, 0.4, -0.9, 0, 0.9, -0.3];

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

/** A fixed picture, since the output has no shape of its own. */
function ExamplePlot({size, inset}) {
  const {colors} = useTheme();
  return (
    <CurvePlot
      size={size}
      points={getStairPoints(EXAMPLE_VALUES, size, inset)}
      color={colors.modulation.random}
      baselineY={size.height / 2}
    />
  );
}

function IdlePlot({size}) {
  const styles = useStyles();
  const {sizes} = useTheme();
  return (
    <View style={styles.idle}>
      <View style={styles.example}>
        <ExamplePlot size={size} inset={sizes.graphInset} />
      </View>
      <View style={styles.hint}>
        <Typography variant="control" tone="textActive">
          Play a note to see it move
        </Typography>
      </View>
    </View>
  );
}

function HistoryPlot({size}) {
  const {colors, sizes} = useTheme();
  const [history, setHistory] = useState(() => Array(HISTORY_LENGTH).fill(0));
  useEngineStatusListener(({sampleHoldValue}) => {
    if (history.some(value => value !== sampleHoldValue)) {
      setHistory(values => [...values.slice(1), sampleHoldValue]);
    }
  });
  // Each voice has its own sample and hold, so silence has no output.
  const hasVoice = useEngineStatusValue(({voices}) => voices.length > 0);
  if (!hasVoice && history.every(value => value === 0)) {
    return <IdlePlot size={size} />;
  }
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

export function SampleHoldThumbnail() {
  const {sizes} = useTheme();
  return (
    <MeasuredView>
      {size => <ExamplePlot size={size} inset={sizes.graphLine} />}
    </MeasuredView>
  );
}
