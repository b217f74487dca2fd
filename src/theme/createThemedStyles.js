import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider.js';

/** Returns a hook for a style sheet that is built once for each theme. */
export const createThemedStyles = buildStyles => {
  const stylesByTheme = new Map();

  const useStyles = () => {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };

  return useStyles;
};
