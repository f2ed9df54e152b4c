import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import {ThemeContext} from '../context/ThemeContext';

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that builds `getStyles(theme)` once per theme. */
export function createStylesHook(getStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(getStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
