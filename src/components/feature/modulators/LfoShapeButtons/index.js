import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useDispatch, useSelector} from 'react-redux';
import {useTheme} from '../../../../hooks/useTheme';
import {selectParams} from '../../../../stores/selectors';
import {paramChanged} from '../../../../stores/slices/patch';
import {createId} from '../../../../utils/createId';
import {Touchable} from '../../../common/Touchable';
import {useStyles} from './style';

const SHAPES = [
  {
    label: 'Sine',
    icon: 'M2 12C5 2 9 2 12 12S19 22 22 12',
    values: {shape: 0, skew: 0.5, warp: 0.5},
  },
  {
    label: 'Triangle',
    icon: 'M2 12L7 5L17 19L22 12',
    values: {shape: 0.5, skew: 0.5, warp: 0.5},
  },
  {
    label: 'Saw',
    icon: 'M2 12L12 5V19L22 12',
    values: {shape: 0.5, skew: 1, warp: 0.5},
  },
  {
    label: 'Square',
    icon: 'M3 12V5H12V19H21V12',
    values: {shape: 1, skew: 0.5, warp: 0.5},
  },
];

function ShapeButton({shape, isSelected, onPress}) {
  const styles = useStyles();
  const {colors, sizes} = useTheme();
  return (
    <Touchable
      role="radio"
      label={shape.label}
      aria-checked={isSelected}
      style={styles.button}
      onPress={onPress}>
      <View style={[styles.face, isSelected && styles.selectedFace]}>
        <Svg width={sizes.icon} height={sizes.icon} viewBox="0 0 24 24">
          <Path
            d={shape.icon}
            fill="none"
            stroke={isSelected ? colors.modulation.lfo : colors.textSecondary}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </Touchable>
  );
}

/** Sets an LFO's shaping knobs to a standard waveform, as one undo step. */
export function LfoShapeButtons({index}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const selectedShape = useSelector(state =>
    SHAPES.find(({values}) =>
      Object.entries(values).every(
        ([field, value]) => selectParams(state).lfos[index][field] === value,
      ),
    ),
  );
  const applyShape = ({values}) => {
    const gestureId = createId();
    Object.entries(values).forEach(([field, value]) =>
      dispatch(
        paramChanged({path: `lfos.${index}.${field}`, value, gestureId}),
      ),
    );
  };
  return (
    <View role="radiogroup" aria-label="Waveform" style={styles.row}>
      {SHAPES.map(shape => (
        <ShapeButton
          key={shape.label}
          shape={shape}
          isSelected={shape === selectedShape}
          onPress={() => applyShape(shape)}
        />
      ))}
    </View>
  );
}
