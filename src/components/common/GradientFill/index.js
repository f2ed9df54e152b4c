import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useSvgId} from '../../../hooks/useSvgId';
import {useTheme} from '../../../hooks/useTheme';

/** Fills its parent, which rounds it with `overflow: 'hidden'`. */
export function GradientFill({startColor, endColor}) {
  const {colors} = useTheme();
  const id = useSvgId();
  return (
    <View style={StyleSheet.absoluteFill}>
      {/* react-native-svg keeps the first path of a shape sized in percent. */}
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor ?? colors.accentStart} />
            <Stop offset="1" stopColor={endColor ?? colors.accentEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
