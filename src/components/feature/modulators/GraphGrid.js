import {Path} from 'react-native-svg';
import {useTheme} from '../../../hooks/useTheme';

/** SVG grid lines across `size`, at each of `xs` and `ys`. */
export function GraphGrid({size, xs = [], ys = []}) {
  const {colors, sizes} = useTheme();
  const lines = [
    ...xs.map(x => `M${x} 0V${size.height}`),
    ...ys.map(y => `M0 ${y}H${size.width}`),
  ];
  return (
    <Path
      d={lines.join('')}
      stroke={colors.border}
      strokeWidth={sizes.border}
    />
  );
}
