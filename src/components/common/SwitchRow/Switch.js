import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../../../hooks/useTheme';
import {GradientFill} from '../GradientFill';
import {Icon} from '../Icon';
import {useStyles} from './style';

const ANIMATION = {duration: 140};

/** Draws a switch; SwitchRow takes its touches. */
export function Switch({isOn}) {
  const styles = useStyles();
  const {sizes} = useTheme();
  const travel = sizes.switchWidth - sizes.switchHeight;
  const progress = useDerivedValue(() => withTiming(isOn ? 1 : 0, ANIMATION));
  const fillStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: progress.get() * travel}],
  }));
  return (
    <View style={styles.track}>
      <View style={styles.outline} />
      <Animated.View style={[StyleSheet.absoluteFill, fillStyle]}>
        <GradientFill />
      </Animated.View>
      <Animated.View style={[styles.thumb, thumbStyle]}>
        {isOn ? (
          <View style={styles.onMark}>
            <Icon glyph={Check} size="iconSmall" tone="textOnAccent" />
          </View>
        ) : (
          <View style={styles.offMark} />
        )}
      </Animated.View>
    </View>
  );
}
