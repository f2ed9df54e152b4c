import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexShrink: 1},
  start: {flexShrink: 1},
  end: {flexShrink: 0},
});
