import {createContext, type PropsWithChildren, type ReactNode, use} from 'react';
import {useColorScheme} from 'react-native';

import {type Colors, DARK_COLORS, LIGHT_COLORS} from 'theme/colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const LIGHT_THEME: Theme = {isDark: false, colors: LIGHT_COLORS};
const DARK_THEME: Theme = {isDark: true, colors: DARK_COLORS};

const ThemeContext = createContext(LIGHT_THEME);

/** Follows the system appearance. */
export function ThemeProvider({children}: PropsWithChildren): ReactNode {
  return <ThemeContext value={useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
