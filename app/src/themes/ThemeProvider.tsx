import {vars} from 'nativewind';
import {createContext, useContext, type ReactNode} from 'react';
import {useColorScheme, View, type ViewProps} from 'react-native';
import palettes from './palettes.json';

type Scheme = keyof typeof palettes;
type ColorName = keyof typeof palettes.light;

export interface Theme {
  scheme: Scheme;
  colors: Record<ColorName, string>;
}

const THEMES: Record<Scheme, Theme> = {
  light: {scheme: 'light', colors: palettes.light},
  dark: {scheme: 'dark', colors: palettes.dark},
};
const VARIABLES = {light: vars(palettes.light), dark: vars(palettes.dark)};

const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Follows the system unless `scheme` is given, as it is for paper. */
export function ThemeProvider({
  scheme,
  children,
}: {
  scheme?: Scheme;
  children: ReactNode;
}): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={THEMES[scheme ?? system]}>{children}</ThemeContext>
  );
}

/** Gives the colour classes their values. In a browser a modal sits outside the root, so it needs its own. */
export function ThemeScope(props: Omit<ViewProps, 'style'>): ReactNode {
  return <View {...props} style={VARIABLES[useTheme().scheme]} />;
}
