import {memo, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {useEngineStatus} from '../../../../hooks/useEngineStatus';
import {useParameter} from '../../../../hooks/useParameter';
import {useSvgId} from '../../../../hooks/useSvgId';
import {useTheme} from '../../../../hooks/useTheme';
import {clamp} from '../../../../utils/parameterScale';
import {GradientStroke} from '../../../common/GradientStroke';
import {useStyles} from './style';

function useTranslation(x) {
  return useAnimatedStyle(() => ({transform: [{translateX: x.get()}]}));
}

function RangeGlow({width, height}) {
  const {colors, opacity} = useTheme();
  const id = useSvgId();
  const stopColor = colors.accent;
  return (
    <Svg width={width} height={height}>
      <Defs>
        <RadialGradient id={id} cx="0.5" cy="0.5" fx="0.5" fy="0.5" r="0.5">
          <Stop
            offset="0"
            stopColor={stopColor}
            stopOpacity={opacity.waveGlow}
          />
          <Stop offset="1" stopColor={stopColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${id})`} />
    </Svg>
  );
}

/** A window onto the bars at full colour. Only transforms change per frame. */
const RandomRange = memo(function Range({playX, barsPath, size}) {
  const styles = useStyles();
  const {sizes} = useTheme();
  const {value: positionRandom} = useParameter('positionRandom');
  const width = Math.max(sizes.touchTarget, positionRandom * size.width);
  // As in the engine, the range slides to stay inside the sample.
  const left = useDerivedValue(() =>
    clamp(playX.get() - width / 2, 0, size.width - width),
  );
  const windowStyle = useTranslation(left);
  const barsStyle = useTranslation(useDerivedValue(() => -left.get()));
  return (
    <Animated.View style={[styles.range, {width}, windowStyle]}>
      <RangeGlow width={width} height={size.height} />
      <Animated.View style={[styles.litBars, size, barsStyle]}>
        <GradientStroke path={barsPath} size={size} />
      </Animated.View>
    </Animated.View>
  );
});

/** The line is where the newest voice plays; the handle is the Position knob. */
export function PositionOverlay({barsPath, size}) {
  const styles = useStyles();
  const status = useEngineStatus();
  const {value: position} = useParameter('position');
  const {width} = size;
  const handleX = useSharedValue(position * width);
  useEffect(() => handleX.set(position * width), [handleX, position, width]);
  const playX = useDerivedValue(() => {
    const {playPosition} = status.get();
    return playPosition < 0 ? handleX.get() : Math.round(playPosition * width);
  });
  const lineStyle = useTranslation(playX);
  const handleStyle = useTranslation(handleX);
  return (
    <View style={styles.overlay}>
      <RandomRange playX={playX} barsPath={barsPath} size={size} />
      <Animated.View style={[styles.line, lineStyle]} />
      <Animated.View style={[styles.marker, handleStyle]}>
        <View style={styles.stem} />
        <View style={styles.handle} />
      </Animated.View>
    </View>
  );
}
