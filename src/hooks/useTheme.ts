import { StyleSheet, useColorScheme } from 'react-native';

import { colorsByScheme, type Colors, type ColorScheme } from '@/theme/colors';

export function useScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return colorsByScheme[useScheme()];
}

/** Returns a hook that selects the style sheet of the current colour scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(colorsByScheme.light)),
    dark: StyleSheet.create(defineStyles(colorsByScheme.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useScheme()];
  };
}
