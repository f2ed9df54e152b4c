import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {DIAL_UNITS, getDialAngle} from '../../../utils/dialGeometry';
import {styles} from './style';

/**
 * A rounded mark that circles a dial with the shared `position`. It moves by a
 * transform, which redraws nothing. `shape` is in the dial's units.
 */
export function DialMark({size, position, shape, color}) {
  const unit = size / DIAL_UNITS;
  const width = shape.thickness * unit;
  const height = shape.length * unit;
  const radius = shape.outerRadius * unit - height / 2;
  const orbitStyle = useAnimatedStyle(() => ({
    transform: [
      {rotate: `${getDialAngle(position.get()).toFixed(3)}rad`},
      {translateY: -radius},
    ],
  }));
  const frame = {
    width,
    height,
    left: (size - width) / 2,
    top: (size - height) / 2,
    borderRadius: width / 2,
    backgroundColor: color,
  };
  return <Animated.View style={[styles.mark, frame, orbitStyle]} />;
}
