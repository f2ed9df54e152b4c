import {useAnimatedProps} from 'react-native-reanimated';
import Svg, {Circle, Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {useSvgId} from '../../../hooks/useSvgId';
import {useTheme} from '../../../hooks/useTheme';
import {DIAL_VIEW_BOX, getArcPath, getRadialPath} from './dialGeometry';
import {AnimatedPath} from '../AnimatedPath';

// In units of DIAL_VIEW_BOX.
const CAP_RADIUS = 27;
const ARC_RADIUS = 37;
const ARC = {fill: 'none', strokeWidth: 6.5, strokeLinecap: 'round'};
const TRACK_PATH = getArcPath(ARC_RADIUS, 0, 1);

/** `position` is a shared value; the arc fills from `origin` to it. */
export function Dial({size, position, origin, color, isActive}) {
  const {colors} = useTheme();
  const id = useSvgId();
  const fillProps = useAnimatedProps(() => ({
    d: getArcPath(ARC_RADIUS, origin, position.get()),
  }));
  const pointerProps = useAnimatedProps(() => ({
    d: getRadialPath(11, CAP_RADIUS - 6, position.get()),
  }));
  return (
    <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
      <Defs>
        <LinearGradient
          id={`${id}arc`}
          x1={-ARC_RADIUS}
          y1={ARC_RADIUS}
          x2={ARC_RADIUS}
          y2={-ARC_RADIUS}
          gradientUnits="userSpaceOnUse">
          <Stop offset="0.2" stopColor={color ?? colors.accentStart} />
          <Stop offset="0.9" stopColor={color ?? colors.accentEnd} />
        </LinearGradient>
        <LinearGradient id={`${id}cap`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.knobTop} />
          <Stop offset="1" stopColor={colors.knobBottom} />
        </LinearGradient>
      </Defs>
      <Path {...ARC} d={TRACK_PATH} stroke={colors.track} />
      <AnimatedPath
        {...ARC}
        animatedProps={fillProps}
        stroke={`url(#${id}arc)`}
      />
      <Circle cy={3} r={CAP_RADIUS + 1} fill={colors.scrim} fillOpacity={0.4} />
      <Circle
        r={CAP_RADIUS}
        fill={`url(#${id}cap)`}
        stroke={isActive ? colors.textActive : colors.knobRim}
        strokeWidth={1.4}
      />
      <AnimatedPath
        animatedProps={pointerProps}
        stroke={colors.text}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
