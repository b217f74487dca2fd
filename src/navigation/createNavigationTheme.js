import { DarkTheme, DefaultTheme } from '@react-navigation/native';

/** Gives the navigators the page color, which shows during transitions. */
export const createNavigationTheme = ({ colorScheme, colors }) => {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.page },
  };
};
