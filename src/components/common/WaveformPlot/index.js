import {memo} from 'react';
import Svg, {Path, Stop} from 'react-native-svg';
import {useSvgId} from '../../../hooks/useSvgId';
import {useTheme} from '../../../hooks/useTheme';
import {VerticalGradient} from '../VerticalGradient';
import {getOutlinePath} from './outlinePath';

/**
 * Draws `peaks` behind `rmsLevels`, both 0 to 1 by column; the optional
 * `durationSeconds` smooths a short sound. A change repaints all of it on
 * Android, so dim or move it through a parent view.
 */
export const WaveformPlot = memo(function Plot({
  peaks,
  rmsLevels,
  durationSeconds,
  size,
}) {
  const {colors, opacity} = useTheme();
  const id = useSvgId();
  const fill = `url(#${id})`;
  const getPath = levels => getOutlinePath(levels, size, durationSeconds);
  return (
    <Svg width={size.width} height={size.height}>
      <VerticalGradient id={id} height={size.height}>
        <Stop offset="0.25" stopColor={colors.accentEnd} />
        <Stop offset="0.7" stopColor={colors.accentStart} />
      </VerticalGradient>
      <Path d={getPath(peaks)} fill={fill} fillOpacity={opacity.wavePeaks} />
      {rmsLevels && <Path d={getPath(rmsLevels)} fill={fill} />}
    </Svg>
  );
});
