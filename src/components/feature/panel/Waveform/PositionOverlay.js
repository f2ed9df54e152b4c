import {memo, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import {useEngineStatus} from '../../../../hooks/useEngineStatus';
import {useParameter} from '../../../../hooks/useParameter';
import {useTheme} from '../../../../hooks/useTheme';
import {clamp} from '../../../../utils/parameterScale';
import {RadialGlow} from '../../../common/RadialGlow';
import {WaveformPlot} from '../../../common/WaveformPlot';
import {useStyles} from './style';

function useTranslation(x) {
  return useAnimatedStyle(() => ({transform: [{translateX: x.get()}]}));
}

/** A window onto the waveform at full colour. Only transforms change per frame. */
const RandomRange = memo(function Range({playX, levels, region, size}) {
  const styles = useStyles();
  const {sizes} = useTheme();
  const {value: positionRandom} = useParameter('positionRandom');
  const regionLeft = region.start * size.width;
  const regionWidth = region.length * size.width;
  const width = clamp(
    positionRandom * regionWidth,
    sizes.touchTarget,
    regionWidth,
  );
  // As in the engine, the range slides to stay inside the region.
  const left = useDerivedValue(() =>
    clamp(
      playX.get() - width / 2,
      regionLeft,
      regionLeft + regionWidth - width,
    ),
  );
  const windowStyle = useTranslation(left);
  const plotStyle = useTranslation(useDerivedValue(() => -left.get()));
  return (
    <Animated.View style={[styles.range, {width}, windowStyle]}>
      <RadialGlow width={width + sizes.ringGlow / 2} height={size.height} />
      <View style={styles.window}>
        <Animated.View style={[styles.litPlot, size, plotStyle]}>
          <WaveformPlot {...levels} size={size} />
        </Animated.View>
      </View>
    </Animated.View>
  );
});

/** The line is where the newest voice plays; the handle is the Position knob. */
export function PositionOverlay({levels, region, size}) {
  const styles = useStyles();
  const status = useEngineStatus();
  const {value: position} = useParameter('position');
  const {width} = size;
  const handleRadius = useTheme().sizes.positionHandle / 2;
  const knobX = clamp(
    (region.start + position * region.length) * width,
    handleRadius,
    width - handleRadius,
  );
  const handleX = useSharedValue(knobX);
  useEffect(() => handleX.set(knobX), [handleX, knobX]);
  const playX = useDerivedValue(() => {
    const {playPosition} = status.get();
    return playPosition < 0 ? handleX.get() : Math.round(playPosition * width);
  });
  const lineStyle = useTranslation(playX);
  const handleStyle = useTranslation(handleX);
  return (
    <View style={styles.overlay}>
      <RandomRange playX={playX} levels={levels} region={region} size={size} />
      <Animated.View style={[styles.line, lineStyle]} />
      <Animated.View style={[styles.marker, handleStyle]}>
        <View style={styles.stem} />
        <View style={styles.handle} />
      </Animated.View>
    </View>
  );
}
