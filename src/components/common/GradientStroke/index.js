import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {useSvgId} from '../../../hooks/useSvgId';
import {useTheme} from '../../../hooks/useTheme';

/** Strokes `path` with the accent gradient, from top to bottom. */
export function GradientStroke({path, size, opacity = 1}) {
  const {colors, sizes} = useTheme();
  const id = useSvgId();
  return (
    <Svg width={size.width} height={size.height}>
      <Defs>
        <LinearGradient
          id={id}
          x1={0}
          y1={0}
          x2={0}
          y2={size.height}
          gradientUnits="userSpaceOnUse">
          <Stop offset="0.2" stopColor={colors.accentEnd} />
          <Stop offset="0.75" stopColor={colors.accentStart} />
        </LinearGradient>
      </Defs>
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
