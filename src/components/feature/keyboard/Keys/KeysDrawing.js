import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, {Path, Stop} from 'react-native-svg';
import {useEngineStatus} from '../../../../hooks/useEngineStatus';
import {useSvgId} from '../../../../hooks/useSvgId';
import {useTheme} from '../../../../hooks/useTheme';
import {GradientFill} from '../../../common/GradientFill';
import {VerticalGradient} from '../../../common/VerticalGradient';
import {useStyles} from './style';

function getKeyFrame(key, size, inset) {
  return {
    left: key.left * size.width + inset,
    width: key.width * size.width - 2 * inset,
    height: key.height * size.height - inset,
  };
}

/** Returns the outline of a key's frame, with a rounded front. */
function getOutline({left, width, height}, radius) {
  return (
    `M${left} 0h${width}V${height - radius}q0 ${radius} ${-radius} ${radius}` +
    `H${left + radius}q${-radius} 0 ${-radius} ${-radius}Z`
  );
}

/** Fades in over its key, so that a note repaints no drawing. */
function KeyLight({index, litFlags, frame}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const litStyle = useAnimatedStyle(() => ({
    opacity: Number(litFlags.get()[index]),
  }));
  return (
    <Animated.View testID="key light" style={[styles.light, frame, litStyle]}>
      <GradientFill
        startColor={colors.accentEnd}
        endColor={colors.accentStart}
      />
    </Animated.View>
  );
}

function KeyLayer({
  keys,
  size,
  inset,
  topColor,
  frontColor,
  hasRims,
  litFlags,
}) {
  const {colors, sizes} = useTheme();
  const id = useSvgId();
  const height = keys[0].height * size.height;
  const getPath = pathInset =>
    keys
      .map(key =>
        getOutline(getKeyFrame(key, size, pathInset), sizes.keyRadius),
      )
      .join('');
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={size.width} height={height}>
        <VerticalGradient id={id} height={height}>
          <Stop offset="0" stopColor={topColor} />
          <Stop offset="0.9" stopColor={frontColor} />
        </VerticalGradient>
        {hasRims && <Path d={getPath(0)} fill={colors.background} />}
        <Path d={getPath(inset)} fill={`url(#${id})`} />
      </Svg>
      {keys.map(key => (
        <KeyLight
          key={key.index}
          index={key.index}
          litFlags={litFlags}
          frame={getKeyFrame(key, size, inset)}
        />
      ))}
    </View>
  );
}

/** Lights the touched keys at once, and the engine's held notes as polled. */
export function KeysDrawing({keyboard, size, lowestNote, touchedNotes}) {
  const {colors, sizes} = useTheme();
  const status = useEngineStatus();
  const keyCount = keyboard.keys.length;
  // A '0' or '1' for each key: as a string, an unchanged poll updates nothing.
  const litFlags = useDerivedValue(() => {
    const notes = status
      .get()
      .voices.filter(voice => !voice.isReleased)
      .map(voice => Math.round(voice.note))
      .concat(touchedNotes.get());
    let flags = '';
    for (let index = 0; index < keyCount; index += 1) {
      flags += notes.includes(lowestNote + index) ? '1' : '0';
    }
    return flags;
  });
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <KeyLayer
        keys={keyboard.whiteKeys}
        size={size}
        inset={sizes.keyGap / 2}
        topColor={colors.whiteKeyTop}
        frontColor={colors.whiteKey}
        litFlags={litFlags}
      />
      <KeyLayer
        hasRims
        keys={keyboard.blackKeys}
        size={size}
        inset={sizes.keyGap}
        topColor={colors.blackKeyTop}
        frontColor={colors.blackKey}
        litFlags={litFlags}
      />
    </View>
  );
}
