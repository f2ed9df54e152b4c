import Svg, {Path} from 'react-native-svg';
import {useOpenSheet} from '../../../../hooks/useOpenSheet';
import {useParameter} from '../../../../hooks/useParameter';
import {useTheme} from '../../../../hooks/useTheme';
import {formatValue} from '../../../../utils/formatValue';
import {EnumSheet} from '../../../common/EnumSheet';
import {RoundButton} from '../../../common/RoundButton';

const GLYPH_FRACTION = 0.46;

// Paths in a 24-unit square, by option value.
const GLYPHS = {
  // Filter types and pole counts, as frequency responses.
  lp: 'M2 8h9c5 0 7 4 10 10',
  hp: 'M22 8h-9c-5 0-7 4-10 10',
  bp: 'M2 18c5 0 6-11 10-11s5 11 10 11',
  notch: 'M2 8h3c4 0 6 4 7 10c1-6 3-10 7-10h3',
  2: 'M2 8h5l15 10',
  4: 'M2 7h11l4 12',
  // Scan modes, as position over time.
  loop: 'M2 18L12 6v12L22 6',
  bounce: 'M2 18L9 6l7 12l6-10',
  once: 'M2 18L12 6h10',
  // Voice modes, as notes over time.
  poly: 'M3 6h14M7 12h14M3 18h12',
  mono: 'M2 17h8M14 7h8',
  legato: 'M2 17h5c5 0 5-10 10-10h5',
};

/** A tap steps to the next option; a tap on the caption lists them all. */
export function OptionButton({path, color, size, ...props}) {
  const {colors} = useTheme();
  const {definition, value, setValue} = useParameter(path);
  const openSheet = useOpenSheet();
  const {options} = definition;
  const index = options.findIndex(option => option.value === value);
  const valueText = formatValue(definition, value);
  const glyphSize = size * GLYPH_FRACTION;
  return (
    <RoundButton
      label={`${definition.label}: ${valueText}`}
      name={definition.shortLabel}
      valueText={valueText}
      size={size}
      onPress={() => setValue(options[(index + 1) % options.length].value)}
      onCaptionPress={() =>
        openSheet(EnumSheet, {definition, value, onChange: setValue})
      }
      {...props}>
      <Svg width={glyphSize} height={glyphSize} viewBox="0 0 24 24">
        <Path
          d={GLYPHS[value]}
          fill="none"
          stroke={color ?? colors.textActive}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </RoundButton>
  );
}
