import {StyleSheet} from 'react-native';

const FILL = {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0};

export const styles = StyleSheet.create({
  layer: {...FILL, overflow: 'hidden', pointerEvents: 'none'},
  cloud: {position: 'absolute'},
});
