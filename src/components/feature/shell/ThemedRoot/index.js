import {useMemo} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createTheme} from '../../../../constants/theme';
import {ThemeContext} from '../../../../context/ThemeContext';
import {useLayoutSize} from '../../../../hooks/useLayoutSize';
import {useSetting} from '../../../../hooks/useSetting';
import {Glow} from '../../../common/Glow';
import {styles} from './style';

/** Builds the theme from this view's own size: a plug-in is not the window. */
export function ThemedRoot({children}) {
  const [size, onLayout] = useLayoutSize();
  const [uiScale] = useSetting('uiScale');
  const {top, right, bottom, left} = useSafeAreaInsets();
  const theme = useMemo(
    () =>
      size &&
      createTheme({
        width: size.width - left - right,
        height: size.height - top - bottom,
        uiScale,
      }),
    [size, uiScale, top, right, bottom, left],
  );
  return (
    <View testID="root" style={styles.root} onLayout={onLayout}>
      {theme && (
        <ThemeContext value={theme}>
          <Glow />
          <View
            style={[styles.content, {marginLeft: left, marginRight: right}]}>
            {children}
          </View>
        </ThemeContext>
      )}
    </View>
  );
}
