import { createContext, use } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { COLORS_BY_MODE, type ColorMode, type Colors } from './colors';
import { MANROPE_TYPEFACE, type Typeface } from './fonts';

export interface Theme {
  mode: ColorMode;
  colors: Colors;
  typeface: Typeface;
  /** The background and edge of anything that lies on the screen like a card. */
  raisedSurface: ViewStyle;
}

export function createTheme(mode: ColorMode, typeface: Typeface): Theme {
  const colors = COLORS_BY_MODE[mode];
  const edge: ViewStyle =
    mode === 'light'
      ? { boxShadow: '0 6px 16px rgba(30, 58, 138, 0.07)' }
      : { borderWidth: 1, borderColor: colors.border };
  return { mode, colors, typeface, raisedSurface: { backgroundColor: colors.surface, ...edge } };
}

export const ThemeContext = createContext<Theme>(createTheme('light', MANROPE_TYPEFACE));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that builds the style sheet once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useThemedStyles(): Styles {
    return getStyles(useTheme());
  };
}
