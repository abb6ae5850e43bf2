import memoize from 'lodash/memoize';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from '../constants/theme';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Returns a hook that gives the style sheet for the current colour scheme. */
export function createUseStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const getStyleSheet = memoize((colors: Colors): Styles => StyleSheet.create(defineStyles(colors)));
  return function useStyles() {
    return getStyleSheet(useColors());
  };
}
