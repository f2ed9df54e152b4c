import {memo} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Circle, Stop} from 'react-native-svg';
import {useSvgId} from '../../../../hooks/useSvgId';
import {useTheme} from '../../../../hooks/useTheme';
import {RadialGlow} from '../../../common/RadialGlow';
import {Typography} from '../../../common/Typography';
import {VerticalGradient} from '../../../common/VerticalGradient';
import {useRingNote} from './ringNotes';
import {useStyles} from './style';

// Of the ring and its glow.
const FULL_PRESSURE_GROWTH = 0.25;

const RingDrawing = memo(function Drawing({isLatched}) {
  const {colors, opacity, sizes} = useTheme();
  const id = useSvgId();
  const {ring: diameter, ringLine} = sizes;
  const outline = isLatched
    ? {
        stroke: colors.textActive,
        strokeWidth: 0.6 * ringLine,
        strokeDasharray: [1.6 * ringLine, 1.4 * ringLine],
      }
    : {stroke: `url(#${id})`, strokeWidth: ringLine};
  return (
    <Svg width={diameter} height={diameter}>
      <VerticalGradient id={id} height={diameter}>
        <Stop offset="0" stopColor={colors.accentEnd} />
        <Stop offset="1" stopColor={colors.accentStart} />
      </VerticalGradient>
      <Circle
        cx={diameter / 2}
        cy={diameter / 2}
        r={(diameter - ringLine) / 2}
        fill={colors.background}
        fillOpacity={opacity.ringFace}
        {...outline}
      />
    </Svg>
  );
});

function RingName({noteStore, touchId, scale, isLatched}) {
  const styles = useStyles();
  const note = useRingNote(noteStore, touchId);
  return (
    <Typography
      testID={isLatched ? 'latched ring' : 'ring'}
      variant="control"
      style={styles.ringName}>
      {note !== undefined && scale.formatNote(note)}
    </Typography>
  );
}

/** `placement` is a shared `{x, y, pressure}`; `height` is the surface's. */
export const FingerRing = memo(function Ring({
  placement,
  isLatched,
  height,
  ...nameProps
}) {
  const styles = useStyles();
  const {ringGlow} = useTheme().sizes;
  const placementStyle = useAnimatedStyle(() => {
    const {x, y, pressure} = placement.get();
    const scale = 1 + FULL_PRESSURE_GROWTH * pressure;
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });
  return (
    <Animated.View
      testID="finger layer"
      style={[styles.anchor, placementStyle]}>
      <RadialGlow width={ringGlow} height={ringGlow} />
      <View style={[styles.fingerLine, {top: -height, height: 2 * height}]} />
      <RingDrawing isLatched={isLatched} />
      <RingName isLatched={isLatched} {...nameProps} />
    </Animated.View>
  );
});
