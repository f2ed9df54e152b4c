import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnimatedProps, useDerivedValue} from 'react-native-reanimated';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {useEngineStatus} from '../../../../hooks/useEngineStatus';
import {useSvgId} from '../../../../hooks/useSvgId';
import {useTheme} from '../../../../hooks/useTheme';
import {BLACK_KEYS, getKeyFlags, WHITE_KEYS} from './keyboardLayout';
import {AnimatedPath} from '../../../common/AnimatedPath';

/** Returns `[{index, path}]`: each key's outline, with a rounded front. */
function getOutlines(keys, size, {inset, radius}) {
  return keys.map(key => {
    const left = key.left * size.width + inset;
    const right = (key.left + key.width) * size.width - inset;
    const bottom = key.height * size.height - inset;
    const path =
      `M${left} 0H${right}V${bottom - radius}q0 ${radius} ${-radius} ${radius}` +
      `H${left + radius}q${-radius} 0 ${-radius} ${-radius}Z`;
    return {index: key.index, path};
  });
}

const joinPaths = outlines => outlines.map(({path}) => path).join('');

function KeyLayer({outlines, litFlags, fill, litFill}) {
  const litProps = useAnimatedProps(() => ({
    d: outlines.reduce(
      (litPath, {index, path}) =>
        litFlags.get()[index] === '1' ? litPath + path : litPath,
      'M0 0',
    ),
  }));
  return (
    <>
      <Path d={joinPaths(outlines)} fill={fill} />
      <AnimatedPath testID="lit keys" animatedProps={litProps} fill={litFill} />
    </>
  );
}

/** Lights the touched keys at once, and the engine's held notes as polled. */
export function KeysDrawing({size, lowestNote, touchedNotes}) {
  const {colors, sizes} = useTheme();
  const id = useSvgId();
  const status = useEngineStatus();
  // A string, so that an unchanged poll redraws nothing.
  const litFlags = useDerivedValue(() => {
    const heldVoices = status.get().voices.filter(voice => !voice.isReleased);
    const notes = heldVoices.map(voice => voice.note);
    return getKeyFlags(notes.concat(touchedNotes.get()), lowestNote);
  });
  const outlines = useMemo(() => {
    const {keyGap, keyRadius: radius} = sizes;
    return {
      white: getOutlines(WHITE_KEYS, size, {inset: keyGap / 2, radius}),
      blackRim: getOutlines(BLACK_KEYS, size, {inset: 0, radius}),
      black: getOutlines(BLACK_KEYS, size, {inset: keyGap, radius}),
    };
  }, [size, sizes]);
  const gradients = {
    white: [colors.whiteKeyTop, colors.whiteKey],
    black: [colors.blackKeyTop, colors.blackKey],
    lit: [colors.accentEnd, colors.accentStart],
  };
  const getFill = name => `url(#${id}${name})`;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={size.width} height={size.height}>
        <Defs>
          {Object.entries(gradients).map(([name, [topColor, bottomColor]]) => (
            <LinearGradient
              key={name}
              id={id + name}
              x1="0"
              y1="0"
              x2="0"
              y2="1">
              <Stop offset="0" stopColor={topColor} />
              <Stop offset="0.9" stopColor={bottomColor} />
            </LinearGradient>
          ))}
        </Defs>
        <KeyLayer
          outlines={outlines.white}
          litFlags={litFlags}
          fill={getFill('white')}
          litFill={getFill('lit')}
        />
        <Path d={joinPaths(outlines.blackRim)} fill={colors.background} />
        <KeyLayer
          outlines={outlines.black}
          litFlags={litFlags}
          fill={getFill('black')}
          litFill={getFill('lit')}
        />
      </Svg>
    </View>
  );
}
