import { createContext, useContext } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { THEMES } from './themes.js';

const ThemeContext = createContext(THEMES.dark);

export const useTheme = () => useContext(ThemeContext);

/** `appearance` is 'light', 'dark', or 'system' to follow the phone. */
const ThemeProvider = ({ appearance = 'system', children }) => {
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const isLight = colorScheme === 'light';

  return (
    <ThemeContext value={isLight ? THEMES.light : THEMES.dark}>
      <StatusBar barStyle={isLight ? 'dark-content' : 'light-content'} />
      {children}
    </ThemeContext>
  );
};

export default ThemeProvider;
