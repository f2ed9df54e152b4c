import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {useSvgId} from '../../../../hooks/useSvgId';
import {useTheme} from '../../../../hooks/useTheme';
import {createArtwork} from '../../../../utils/presetArtwork';
import {useStyles} from './style';

/** `preset` has `id`, `tags` and `artwork`. */
export const PresetArtwork = memo(function Artwork({preset}) {
  const styles = useStyles();
  const theme = useTheme();
  const gradientId = useSvgId();
  const {colors, paths} = createArtwork(preset, theme.colors.artwork);
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors[0]} />
            <Stop offset="1" stopColor={colors[1]} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
        {theme.opacity.artworkLayers.map((opacity, index) => (
          <Path
            key={opacity}
            d={paths[index]}
            fill={theme.colors.text}
            fillOpacity={opacity}
          />
        ))}
      </Svg>
    </View>
  );
});
