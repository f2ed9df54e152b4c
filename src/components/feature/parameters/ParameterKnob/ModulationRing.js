import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useAnimatedProps, useDerivedValue} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import {useEngineStatus} from '../../../../hooks/useEngineStatus';
import {useTheme} from '../../../../hooks/useTheme';
import {DIAL_VIEW_BOX, getArcPath} from '../../../../utils/dialGeometry';
import {clamp} from '../../../../utils/parameterScale';
import {AnimatedPath} from '../../../common/AnimatedPath';
import {DialMark} from '../../../common/DialMark';

// In units of DIAL_VIEW_BOX.
const RADIUS = 45.5;
const ARC_WIDTH = 3;
const DOT = {outerRadius: RADIUS + 4.5, length: 9, thickness: 9};

/** Marks the engine's modulated value, or the knob's own while it is silent. */
function LiveDot({path, position, ...props}) {
  const status = useEngineStatus();
  const livePosition = useDerivedValue(
    () => status.get().modulatedPositions[path] ?? position.get(),
  );
  return <DialMark position={livePosition} shape={DOT} {...props} />;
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
