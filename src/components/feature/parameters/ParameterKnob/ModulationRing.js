import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import {useEngineStatus} from '../../../../hooks/useEngineStatus';
import {useTheme} from '../../../../hooks/useTheme';
import {
  DIAL_UNITS,
  DIAL_VIEW_BOX,
  getArcPath,
  getDialAngle,
} from '../../../common/Knob/dialGeometry';
import {clamp} from '../../../../utils/parameterScale';
import {AnimatedPath} from '../../../common/AnimatedPath';
import {styles} from './style';

// In units of DIAL_VIEW_BOX.
const RADIUS = 45.5;
const ARC_WIDTH = 3;
const DOT_DIAMETER = 9;

/**
 * Marks the engine's modulated value, or the knob's own while it is silent. It
 * moves by a transform, so a poll redraws no SVG.
 */
function LiveDot({path, position, size, color}) {
  const status = useEngineStatus();
  const unit = size / DIAL_UNITS;
  const diameter = DOT_DIAMETER * unit;
  // Rounded, so that an invisible movement updates nothing.
  const angle = useDerivedValue(() =>
    getDialAngle(
      status.get().modulatedPositions[path] ?? position.get(),
    ).toFixed(2),
  );
  const orbitStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${angle.get()}rad`}, {translateY: -RADIUS * unit}],
  }));
  const dotStyle = {
    width: diameter,
    height: diameter,
    margin: (size - diameter) / 2,
    borderRadius: diameter / 2,
    backgroundColor: color,
  };
  return (
    <Animated.View
      testID={`${path} live value`}
      style={[styles.dot, dotStyle, orbitStyle]}
    />
  );
}

export function ModulationRing({path, range, position, size}) {
  const color = useTheme().colors.modulation[range.group];
  const isFocused = useIsFocused();
  const arcProps = useAnimatedProps(() => ({
    d: getArcPath(
      RADIUS,
      clamp(position.get() + range.low, 0, 1),
      clamp(position.get() + range.high, 0, 1),
    ),
  }));
  return (
    <View testID={`${path} modulation`} style={StyleSheet.absoluteFill}>
      <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
        <AnimatedPath
          animatedProps={arcProps}
          fill="none"
          stroke={color}
          strokeOpacity={0.75}
          strokeWidth={ARC_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
      {isFocused && (
        <LiveDot path={path} position={position} size={size} color={color} />
      )}
    </View>
  );
}
