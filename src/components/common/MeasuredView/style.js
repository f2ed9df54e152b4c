import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  container: {flexGrow: 1},
  content: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0},
});
