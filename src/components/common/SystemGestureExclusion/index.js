import {Platform, StyleSheet, View} from 'react-native';

/**
 * Keeps Android's Back swipe from starting on its parent. Android honours 200
 * points of height on each screen edge, from the bottom up.
 */
export function SystemGestureExclusion() {
  return (
    Platform.OS === 'android' && (
      <View
        nativeID="system-gesture-exclusion"
        pointerEvents="none"
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
