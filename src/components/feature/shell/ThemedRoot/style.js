import {StyleSheet} from 'react-native';
import {COLORS} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  root: {flex: 1, overflow: 'hidden', backgroundColor: COLORS.background},
  content: {flex: 1},
});
