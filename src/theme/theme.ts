import {
  borderWidths,
  colors,
  controlHeights,
  fontSizes,
  iconSizes,
  lineHeights,
  radii,
  spacing,
  tones,
  type ColorScheme,
} from '@waypost/design-tokens';
import { createContext, useContext } from 'react';

export type Theme = ReturnType<typeof createTheme>;

export type FontWeight = keyof Theme['fonts'];

export function createTheme(
  scheme: ColorScheme,
  options: { isArabicScript: boolean; isRightToLeft: boolean },
) {
  const family = options.isArabicScript ? 'NotoSansArabic' : 'Inter';
  return {
    scheme,
    isRightToLeft: options.isRightToLeft,
    colors: colors[scheme],
    tones: tones[scheme],
    /** Each weight is a font file of its own, so styles set `fontFamily` and never `fontWeight`. */
    fonts: {
      regular: `${family}-Regular`,
      medium: `${family}-Medium`,
      semibold: `${family}-SemiBold`,
      bold: `${family}-Bold`,
    },
    /** Arabic ascenders and descenders are clipped at Latin line heights. */
    lineHeightScale: options.isArabicScript ? 1.2 : 1,
    borderWidths,
    controlHeights,
    fontSizes,
    iconSizes,
    lineHeights,
    radii,
    spacing,
    /** For a pressed or disabled control. */
    dimmedOpacity: 0.6,
  };
}

export const ThemeContext = createContext(
  createTheme('light', { isArabicScript: false, isRightToLeft: false }),
);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
