import {
  colorsTuple,
  createTheme,
  rem,
  virtualColor,
  type CSSVariablesResolver,
} from '@mantine/core';
import {
  borderWidths,
  colors,
  fontSizes,
  radii,
  spacing,
  tones,
  type ColorScheme,
  type Tone,
} from '@waypost/design-tokens';
import { resolveVariantColors } from './variantColors';

function createAdaptiveColor(
  name: string,
  getColor: (scheme: ColorScheme) => string,
) {
  return {
    [`${name}Light`]: colorsTuple(getColor('light')),
    [`${name}Dark`]: colorsTuple(getColor('dark')),
    [name]: virtualColor({ name, light: `${name}Light`, dark: `${name}Dark` }),
  };
}

/** Mantine takes its neutrals from these two scales, lightest first. */
function createNeutralScales() {
  const { light, dark } = colors;
  return {
    gray: colorsTuple([
      light.background,
      light.surfaceVariant,
      light.surfaceVariant,
      light.border,
      light.inputOutline,
      light.inputOutline,
      light.textMuted,
      light.textSecondary,
      light.textSecondary,
      light.text,
    ]),
    dark: colorsTuple([
      dark.text,
      dark.textSecondary,
      dark.textMuted,
      dark.inputOutline,
      dark.border,
      dark.surfaceVariant,
      dark.surface,
      dark.surface,
      dark.background,
      dark.background,
    ]),
  };
}

const toneColors = (Object.keys(tones.light) as Tone[]).map(tone =>
  createAdaptiveColor(tone, scheme => tones[scheme][tone].text),
);

export const theme = createTheme({
  fontFamily: '"Inter Variable", "Noto Sans Arabic Variable", sans-serif',
  colors: Object.assign(
    createNeutralScales(),
    createAdaptiveColor('primary', scheme => colors[scheme].primary),
    ...toneColors,
  ),
  variantColorResolver: resolveVariantColors,
  black: colors.light.text,
  cursorType: 'pointer',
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
    Anchor: { defaultProps: { size: 'sm' } },
    ActionIcon: {
      defaultProps: { variant: 'subtle', color: 'neutral', size: 'lg' },
    },
    Checkbox: {
      defaultProps: {
        size: 'sm',
        radius: 'sm',
        iconColor: 'var(--color-onPrimary)',
      },
    },
    InputWrapper: {
      defaultProps: {
        inputWrapperOrder: ['label', 'input', 'error', 'description'],
      },
    },
    Menu: {
      defaultProps: {
        position: 'bottom-end',
        shadow: 'md',
        withInitialFocusPlaceholder: false,
      },
    },
    Notifications: { defaultProps: { position: 'top-center' } },
    Popover: { defaultProps: { shadow: 'md' } },
    Progress: { defaultProps: { size: 'sm', radius: 'xl' } },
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
      Object.entries(tones[scheme]).flatMap(([tone, parts]) =>
        Object.entries(parts).map(([part, value]) => [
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
  variables: {
    '--border': `${borderWidths.thin}px solid var(--color-border)`,
    '--border-width-focus': `${borderWidths.focus}px`,
    '--border-width-edge': `${borderWidths.edge}px`,
    '--font-size-compact': rem(fontSizes.sm),
    '--radius-full': `${radii.full}px`,
  },
  light: createSchemeVariables('light'),
  dark: createSchemeVariables('dark'),
});
