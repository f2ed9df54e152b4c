import {Platform, View} from 'react-native';
import {useStyles} from './style';

const formatPercent = fraction => `${100 * fraction}%`;

/** Draws the slider; `position` and `origin` run from 0 to 1. */
export function Track({position, origin, color}) {
  const styles = useStyles();
  const fillStyle = {
    left: formatPercent(Math.min(origin, position)),
    right: formatPercent(1 - Math.max(origin, position)),
    backgroundColor: color,
  };
  return (
    <View style={styles.travel}>
      <View style={styles.track} />
      {origin > 0 && (
        <View style={[styles.origin, {left: formatPercent(origin)}]} />
      )}
      <View
        style={[styles.fill, origin === 0 && styles.fillFromStart, fillStyle]}
      />
      <View style={[styles.thumb, {left: formatPercent(position)}]}>
        <View style={[styles.thumbDot, {backgroundColor: color}]} />
      </View>
    </View>
  );
}

/**
 * The iOS slider takes a swipe in any direction, which would stop the page
 * from scrolling. These views keep all but the thumb's touches from it.
 */
export function TouchMasks({position}) {
  const styles = useStyles();
  if (Platform.OS !== 'ios') {
    return null;
  }
  return (
    <View style={styles.travel}>
      <View
        collapsable={false}
        style={[styles.leftMask, {right: formatPercent(1 - position)}]}
      />
      <View
        collapsable={false}
        style={[styles.rightMask, {left: formatPercent(position)}]}
      />
    </View>
  );
}
