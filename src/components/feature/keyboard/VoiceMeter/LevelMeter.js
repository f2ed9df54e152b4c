import {memo} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {useEngineStatus} from '../../../../hooks/useEngineStatus';
import {clamp} from '../../../../utils/parameterScale';
import {useStyles} from './style';

const RANGE_DB = 54;

function ChannelLevel({channel}) {
  const styles = useStyles();
  const status = useEngineStatus();
  const level = useDerivedValue(() => {
    // Whole decibels, so that a steady level updates nothing.
    const decibels = Math.round(
      20 * Math.log10(status.get().outputPeak[channel]),
    );
    return clamp(1 + decibels / RANGE_DB, 0, 1);
  });
  const barStyle = useAnimatedStyle(() => ({
    transform: [{scaleY: level.get()}],
  }));
  return (
    <View style={styles.levelTrack}>
      <Animated.View style={[styles.levelBar, barStyle]} />
    </View>
  );
}

export const LevelMeter = memo(function Levels() {
  const styles = useStyles();
  return (
    <View style={styles.levels}>
      <ChannelLevel channel={0} />
      <ChannelLevel channel={1} />
    </View>
  );
});
