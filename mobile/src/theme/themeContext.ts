import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import {
  type Colors,
  darkColors,
  darkTints,
  lightColors,
  lightTints,
  type Tints,
} from './colors';

interface Theme {
  isDark: boolean;
  colors: Colors;
  tints: Tints;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tints: lightTints,
};
export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tints: darkTints,
};

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per theme, and returns a hook that selects the active one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors, tints: Tints) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors, lightTints));
  const darkStyles = StyleSheet.create(buildStyles(darkColors, darkTints));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
