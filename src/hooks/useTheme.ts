import {StyleSheet, useColorScheme} from 'react-native';
import {darkTheme, lightTheme, type Colors, type Theme} from '../constants/theme';

/** Returns the theme for the system's colour scheme. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds one style sheet per theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create<Styles>(buildStyles(lightTheme.colors));
  const darkStyles = StyleSheet.create<Styles>(buildStyles(darkTheme.colors));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
