import { mapValues } from 'es-toolkit';
import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { memoizeByReference } from '@/lib/memoizeByReference';

import { COLORS, type ColorName, type Colors, type ColorScheme } from './colors';
import type { HandwritingFont } from './fonts';
import { createTypography, type TextVariant } from './typography';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  typography: Record<TextVariant, TextStyle>;
  textColors: Record<ColorName, TextStyle>;
}

export function createTheme(scheme: ColorScheme, font: HandwritingFont | null): Theme {
  const colors = COLORS[scheme];
  return {
    scheme,
    colors,
    typography: StyleSheet.create(createTypography(font)),
    textColors: StyleSheet.create(mapValues(colors, (color) => ({ color }))),
  };
}

export const ThemeContext = createContext(createTheme('light', null));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that is created once per color scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const getStyles = memoizeByReference((colors: Colors) =>
    StyleSheet.create<Styles>(defineStyles(colors)),
  );
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
