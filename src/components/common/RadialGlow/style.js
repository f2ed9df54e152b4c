import {StyleSheet} from 'react-native';

/** The gradient's resolution, in points; its size on screen is a transform. */
export const BITMAP_SIDE = 48;

export const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    margin: -BITMAP_SIDE / 2,
  },
});
