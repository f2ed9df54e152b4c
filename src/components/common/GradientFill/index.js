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
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor ?? colors.accentStart} />
            <Stop offset="1" stopColor={endColor ?? colors.accentEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
