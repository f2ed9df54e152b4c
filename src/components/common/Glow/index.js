import {StyleSheet, View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {useSvgId} from '../../../hooks/useSvgId';
import {useTheme} from '../../../hooks/useTheme';

/** The warm light behind the top of every screen. */
export function Glow() {
  const {colors, sizes} = useTheme();
  const id = useSvgId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height={sizes.glowHeight}
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={id}
            cx="0.85"
            cy="0"
            r="1"
            fx="0.85"
            fy="0"
            gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={colors.glow} stopOpacity={0.8} />
            <Stop offset="0.45" stopColor={colors.glow} stopOpacity={0.26} />
            <Stop offset="1" stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
