import {memo} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../../hooks/useTheme';

/** `glyph` is a Lucide component; `size` and `tone` name theme values. */
export const Icon = memo(function ThemedIcon({
  glyph: Glyph,
  size = 'icon',
  tone = 'text',
  isFilled = false,
}) {
  const {colors, sizes} = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={sizes[size]}
        color={colors[tone]}
        fill={isFilled ? colors[tone] : 'none'}
      />
    </View>
  );
});
