import {StyleSheet} from 'react-native';
import {createStylesHook} from '../../../../hooks/useTheme';
import {getPillStyle} from '../../../common/pillStyle';

export const useStyles = createStylesHook(theme => ({
  idle: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  example: {...StyleSheet.absoluteFill, opacity: theme.opacity.disabled},
  hint: getPillStyle(theme),
}));
