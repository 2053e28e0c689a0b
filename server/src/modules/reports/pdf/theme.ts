import { colors, tones } from '@waypost/design-tokens';

export { radii, spacing } from '@waypost/design-tokens';

export const palette = colors.light;
export const accents = tones.light;

/** Print sizes, in points. */
export const PAGE_MARGIN = 48;
export const RULE = `0.75 solid ${palette.border}`;
export const BAR_HEIGHT = 6;

export const TEXT_STYLES = {
  title: { fontSize: 24, lineHeight: 1.5, fontWeight: 600 },
  figure: { fontSize: 20, lineHeight: 1.4, fontWeight: 600 },
  heading: { fontSize: 14, lineHeight: 1.5, fontWeight: 600 },
  subheading: { fontSize: 11, lineHeight: 1.5, fontWeight: 600 },
  strong: { fontSize: 9.5, lineHeight: 1.6, fontWeight: 600 },
  body: { fontSize: 9.5, lineHeight: 1.6 },
  caption: { fontSize: 8, lineHeight: 1.6, color: palette.textMuted },
};
