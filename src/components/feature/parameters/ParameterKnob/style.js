import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  dot: {position: 'absolute', top: 0, left: 0},
});
