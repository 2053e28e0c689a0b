import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import type { Theme } from './theme';

export function createPaperTheme({
  scheme,
  colors,
  tones,
  fonts,
}: Theme): MD3Theme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: {
        fontFamily: fonts.regular,
        fontWeight: '400',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: tones.info.text,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surfaceVariant,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      outline: colors.inputOutline,
      outlineVariant: colors.border,
      error: tones.error.text,
      backdrop: colors.backdrop,
      inverseSurface: colors.offlineBanner,
      inverseOnSurface: colors.onOfflineBanner,
    },
  };
}

export function createNavigationTheme({
  scheme,
  colors,
  tones,
}: Theme): NavigationTheme {
  return {
    fonts: DefaultTheme.fonts,
    dark: scheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: tones.warning.accent,
    },
  };
}
