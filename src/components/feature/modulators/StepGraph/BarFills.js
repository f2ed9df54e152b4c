import {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useSvgId} from '../../../../hooks/useSvgId';
import {useTheme} from '../../../../hooks/useTheme';
import {getLevelY, getPositionX} from './stepGeometry';

/** The SVG bars of the steps at `indexes`. */
export function BarFills({geometry, steps, indexes, selectedIndex}) {
  const {colors, opacity, spacing} = useTheme();
  const id = useSvgId();
  const color = colors.modulation.envelope;
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} />
          <Stop offset={1} stopColor={color} stopOpacity={opacity.stepBar} />
        </LinearGradient>
      </Defs>
      {indexes.map(index => (
        <Rect
          key={index}
          x={getPositionX(geometry, index) + spacing.xxs}
          y={getLevelY(geometry, steps[index].level)}
          width={geometry.stepWidth - 2 * spacing.xxs}
          height={steps[index].level * geometry.height}
          rx={spacing.xs}
          fill={`url(#${id})`}
          opacity={
            index === selectedIndex ? opacity.selectedStepBar : opacity.stepBar
          }
        />
      ))}
    </>
  );
}
