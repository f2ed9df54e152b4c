import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {useSvgId} from '../../../hooks/useSvgId';
import {useTheme} from '../../../hooks/useTheme';
import {BITMAP_SIDE, styles} from './style';

const GlowDrawing = memo(function Drawing() {
  const {colors, opacity} = useTheme();
  const id = useSvgId();
  const stops = [
    [0, opacity.waveGlow],
    [0.5, opacity.waveGlow / 3],
    [1, 0],
  ];
  return (
    <Svg width={BITMAP_SIDE} height={BITMAP_SIDE}>
      <Defs>
        <RadialGradient id={id} cx="0.5" cy="0.5" fx="0.5" fy="0.5" r="0.5">
          {stops.map(([offset, stopOpacity]) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={colors.accent}
              stopOpacity={stopOpacity}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Rect width={BITMAP_SIDE} height={BITMAP_SIDE} fill={`url(#${id})`} />
    </Svg>
  );
});

/** A soft light around its parent's centre. Resizing it repaints nothing. */
export function RadialGlow({width, height}) {
  const transform = [
    {scaleX: width / BITMAP_SIDE},
    {scaleY: height / BITMAP_SIDE},
  ];
  return (
    <View style={[styles.glow, {transform}]}>
      <GlowDrawing />
    </View>
  );
}
