import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Stop} from 'react-native-svg';
import {useEngineStatusValue} from '../../../../hooks/useEngineStatus';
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

const LayerDrawing = memo(function Drawing({keys, size, inset}) {
  const {colors, sizes} = useTheme();
  const id = useSvgId();
  const [{isBlack, height: heightFraction}] = keys;
  const height = heightFraction * size.height;
  const getPath = pathInset =>
    keys
      .map(key =>
        getOutline(getKeyFrame(key, size, pathInset), sizes.keyRadius),
      )
      .join('');
  return (
    <Svg width={size.width} height={height}>
      <VerticalGradient id={id} height={height}>
        <Stop
          offset="0"
          stopColor={isBlack ? colors.blackKeyTop : colors.whiteKeyTop}
        />
        <Stop
          offset="0.9"
          stopColor={isBlack ? colors.blackKey : colors.whiteKey}
        />
      </VerticalGradient>
      {isBlack && <Path d={getPath(0)} fill={colors.background} />}
      <Path d={getPath(inset)} fill={`url(#${id})`} />
    </Svg>
  );
});

/** A view of its own over the key, so that a note repaints no large drawing. */
const KeyLight = memo(function Light(frame) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View testID="key light" style={[styles.light, frame]}>
      <GradientFill
        startColor={colors.accentEnd}
        endColor={colors.accentStart}
      />
    </View>
  );
});

function KeyLayer({keys, size, inset, isLit}) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <LayerDrawing keys={keys} size={size} inset={inset} />
      {keys.filter(isLit).map(key => (
        <KeyLight key={key.index} {...getKeyFrame(key, size, inset)} />
      ))}
    </View>
  );
}

/** As one string, so that an unchanged poll renders nothing. */
function selectHeldNotes({voices}) {
  return voices
    .filter(voice => !voice.isReleased)
    .map(voice => Math.round(voice.note))
    .join();
}

/** Lights the touched keys at once, and the engine's held notes as polled. */
export function KeysDrawing({keyboard, size, lowestNote, touchedNotes}) {
  const {keyGap} = useTheme().sizes;
  const heldNotes = useEngineStatusValue(selectHeldNotes)
    .split(',')
    .map(Number);
  const litNotes = [...touchedNotes, ...heldNotes];
  const isLit = key => litNotes.includes(lowestNote + key.index);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <KeyLayer
        keys={keyboard.whiteKeys}
        size={size}
        inset={keyGap / 2}
        isLit={isLit}
      />
      <KeyLayer
        keys={keyboard.blackKeys}
        size={size}
        inset={keyGap}
        isLit={isLit}
      />
    </View>
  );
}
