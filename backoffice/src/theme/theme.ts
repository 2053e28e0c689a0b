import {
  colorsTuple,
  createTheme,
  rem,
  virtualColor,
  type CSSVariablesResolver,
} from '@mantine/core';
import {
  colors,
  fontSizes,
  radii,
  spacing,
  tones,
  type ColorScheme,
} from '@waypost/design-tokens';

export const theme = createTheme({
  fontFamily: '"Inter Variable", "Noto Sans Arabic Variable", sans-serif',
  colors: {
    primaryLight: colorsTuple(colors.light.primary),
    primaryDark: colorsTuple(colors.dark.primary),
    primary: virtualColor({
      name: 'primary',
      light: 'primaryLight',
      dark: 'primaryDark',
    }),
  },
  primaryColor: 'primary',
  fontSizes: {
    xs: rem(fontSizes.xs),
    sm: rem(fontSizes.md),
    md: rem(fontSizes.lg),
    lg: rem(fontSizes.xl),
    xl: rem(fontSizes.xxl),
  },
  spacing: {
    xs: rem(spacing.xs),
    sm: rem(spacing.sm),
    md: rem(spacing.md),
    lg: rem(spacing.lg),
    xl: rem(spacing.xl),
    xxl: rem(spacing.xxl),
  },
  radius: { md: rem(radii.control), lg: rem(radii.card) },
  defaultRadius: 'md',
  headings: {
    sizes: {
      h1: { fontSize: rem(fontSizes.xxl) },
      h2: { fontSize: rem(fontSizes.lg), fontWeight: '600' },
      h3: { fontSize: rem(fontSizes.md), fontWeight: '600' },
    },
  },
  respectReducedMotion: true,
  components: {
    Paper: { defaultProps: { radius: 'lg' } },
    Text: { defaultProps: { size: 'sm' } },
  },
});

/** Exposes the tokens as `--color-<name>` and `--tone-<tone>-<text|background|accent>`. */
function createSchemeVariables(scheme: ColorScheme): Record<string, string> {
  const palette = colors[scheme];
  return {
    ...Object.fromEntries(
      Object.entries(palette).map(([name, value]) => [
        `--color-${name}`,
        value,
      ]),
    ),
    ...Object.fromEntries(
      Object.entries(tones[scheme]).flatMap(([tone, toneColors]) =>
        Object.entries(toneColors).map(([part, value]) => [
          `--tone-${tone}-${part}`,
          value,
        ]),
      ),
    ),
    '--mantine-color-body': palette.surface,
    '--mantine-color-text': palette.text,
    '--mantine-color-dimmed': palette.textMuted,
    '--mantine-color-placeholder': palette.textMuted,
    '--mantine-color-default': palette.surface,
    '--mantine-color-default-hover': palette.surfaceVariant,
    '--mantine-color-default-color': palette.textSecondary,
    '--mantine-color-default-border': palette.border,
    '--mantine-color-error': tones[scheme].error.text,
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: createSchemeVariables('light'),
  dark: createSchemeVariables('dark'),
});
