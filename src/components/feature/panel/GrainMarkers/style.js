import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  layer: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
});
