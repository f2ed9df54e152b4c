import {View} from 'react-native';
import Svg, {Path, Stop} from 'react-native-svg';
import {useSvgId} from '../../../hooks/useSvgId';
import {useTheme} from '../../../hooks/useTheme';
import {VerticalGradient} from '../VerticalGradient';
import {styles} from './style';

const formatPoint = ([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`;

function AreaFill({outline, size, baselineY, color}) {
  const {opacity} = useTheme();
  const id = useSvgId();
  const stops = [
    [0, opacity.graphFill],
    [baselineY / size.height, 0],
    [1, opacity.graphFill],
  ];
  return (
    <>
      <VerticalGradient id={id} height={size.height}>
        {stops.map(([offset, stopOpacity], index) => (
          <Stop
            key={index}
            offset={offset}
            stopColor={color}
            stopOpacity={stopOpacity}
          />
        ))}
      </VerticalGradient>
      <Path d={outline} fill={`url(#${id})`} />
    </>
  );
}

/**
 * Draws a line through `points` (`[x, y]`) over its parent, shaded towards
 * `baselineY` if given. `children` are SVG elements that go behind it.
 */
export function CurvePlot({
  size,
  points,
  color,
  lineWidth,
  baselineY,
  children,
}) {
  const {sizes} = useTheme();
  const line = points.map(formatPoint).join('L');
  return (
    <View aria-hidden style={styles.plot}>
      <Svg width={size.width} height={size.height}>
        {children}
        {baselineY !== undefined && (
          <AreaFill
            outline={`M${line}V${baselineY}H${points[0][0]}Z`}
            size={size}
            baselineY={baselineY}
            color={color}
          />
        )}
        <Path
          d={`M${line}`}
          fill="none"
          stroke={color}
          strokeWidth={lineWidth ?? sizes.graphLine}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
