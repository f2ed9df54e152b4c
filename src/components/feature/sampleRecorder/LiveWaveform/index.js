import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {useTheme} from '../../../../hooks/useTheme';
import {WaveformPlot} from '../../../common/WaveformPlot';
import {useStyles} from './style';

// More than the engine reports, so the waveform scrolls before it reaches the edge.
const COLUMN_COUNT = 176;
// The scale follows the loudest column down to here, so a quiet room stays a thin line.
const MIN_FULL_SCALE = 0.04;

/** The last seconds of the input, dimmed until a take starts. */
export function LiveWaveform({peaks, rmsLevels, size, isRecording}) {
  const styles = useStyles();
  const {colors, sizes, spacing} = useTheme();
  const fullScale = Math.max(MIN_FULL_SCALE, ...peaks);
  const scaleLevels = levels => levels.map(level => level / fullScale);
  const width = (size.width * peaks.length) / COLUMN_COUNT;
  const height = size.height - 2 * spacing.sm;
  return (
    <>
      <Svg width={size.width} height={size.height}>
        <Line
          x1={0}
          x2={size.width}
          y1={size.height / 2}
          y2={size.height / 2}
          stroke={colors.borderStrong}
          strokeWidth={sizes.border}
          strokeDasharray={[spacing.xxs, spacing.xs]}
        />
      </Svg>
      <View style={[styles.plot, !isRecording && styles.dimmedPlot]}>
        {peaks.length > 0 && (
          <WaveformPlot
            peaks={scaleLevels(peaks)}
            rmsLevels={scaleLevels(rmsLevels)}
            size={{width, height}}
          />
        )}
        {isRecording && <View style={styles.playhead} />}
      </View>
    </>
  );
}
