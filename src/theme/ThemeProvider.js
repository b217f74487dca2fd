import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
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
      {children}
    </ThemeContext>
  );
};

export default ThemeProvider;
