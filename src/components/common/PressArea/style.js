import {StyleSheet} from 'react-native';
import {OPACITY} from '../../../constants/theme';

export const styles = StyleSheet.create({
  pressed: {opacity: OPACITY.pressed},
  disabled: {opacity: OPACITY.disabled},
});
