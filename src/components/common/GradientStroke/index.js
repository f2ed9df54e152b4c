import Svg, {Path, Stop} from 'react-native-svg';
import {useSvgId} from '../../../hooks/useSvgId';
import {useTheme} from '../../../hooks/useTheme';
import {VerticalGradient} from '../VerticalGradient';

/** Strokes `path` with the accent gradient, from top to bottom. */
export function GradientStroke({path, size, opacity = 1}) {
  const {colors, sizes} = useTheme();
  const id = useSvgId();
  return (
    <Svg width={size.width} height={size.height}>
      <VerticalGradient id={id} height={size.height}>
        <Stop offset="0.2" stopColor={colors.accentEnd} />
        <Stop offset="0.75" stopColor={colors.accentStart} />
      </VerticalGradient>
      <Path
        d={path}
        fill="none"
        stroke={`url(#${id})`}
        strokeOpacity={opacity}
        strokeWidth={sizes.waveBar}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
