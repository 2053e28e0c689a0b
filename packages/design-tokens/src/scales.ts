/** All values are density-independent pixels on the phone and CSS pixels on the web. */
export const fontSizes = {
  xs: 12,
  sm: 13,
  md: 14,
  lg: 16,
  xl: 20,
  xxl: 24,
  display: 32,
} as const;

export const lineHeights = {
  xs: 16,
  sm: 18,
  md: 20,
  lg: 22,
  xl: 26,
  xxl: 30,
  display: 38,
} as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radii = { control: 8, input: 10, card: 12, full: 999 } as const;

export const borderWidths = { thin: 1, focus: 2, edge: 4 } as const;

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24, xl: 48 } as const;

export const controlHeights = {
  touchTarget: 44,
  input: 48,
  button: 48,
} as const;
