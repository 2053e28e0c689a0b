import type { VariantColorsResolver } from '@mantine/core';
import { borderWidths, tones } from '@waypost/design-tokens';

const NO_BORDER = `${borderWidths.thin}px solid transparent`;

function getHoverColor(color: string): string {
  return `color-mix(in srgb, ${color} 90%, var(--color-text))`;
}

/** A component's `color` is a tone name (`error`, `warning`, …); any other value means primary. */
export const resolveVariantColors: VariantColorsResolver = ({
  color,
  variant,
}) => {
  const tone = color && color in tones.light ? color : undefined;
  const text = `var(--tone-${tone ?? 'info'}-text)`;
  const container = `var(--tone-${tone ?? 'info'}-background)`;
  const fill = tone ? text : 'var(--color-primary)';

  switch (variant) {
    case 'filled':
      return {
        background: fill,
        hover: getHoverColor(fill),
        color: 'var(--color-onPrimary)',
        border: NO_BORDER,
      };
    case 'light':
      return {
        background: container,
        hover: getHoverColor(container),
        color: text,
        border: NO_BORDER,
      };
    case 'default':
    case 'outline':
      return {
        background: 'var(--color-surface)',
        hover: 'var(--color-surfaceVariant)',
        color: tone ? text : 'var(--color-textSecondary)',
        border: `${borderWidths.thin}px solid var(--color-border)`,
      };
    default:
      return {
        background: 'transparent',
        hover: container,
        color: text,
        border: NO_BORDER,
      };
  }
};
