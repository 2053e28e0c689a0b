export type ColorScheme = 'light' | 'dark';

export type Tone =
  'neutral' | 'info' | 'warning' | 'review' | 'success' | 'error';

export interface ToneColors {
  text: string;
  background: string;
  /** Card edges, map pins and chart series. Its contrast is too low for text. */
  accent: string;
}

const lightColors = {
  primary: '#2463EB',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6EEFD',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceVariant: '#EDF1F6',
  text: '#1D283A',
  textSecondary: '#344256',
  textMuted: '#5C6B7F',
  border: '#E1E7EF',
  inputOutline: '#8593A6',
  offlineBanner: '#27344A',
  onOfflineBanner: '#FFFFFF',
  onAccent: '#1D283A',
  backdrop: 'rgba(17, 20, 29, 0.5)',
};

export type Colors = typeof lightColors;

export const colors: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: {
    primary: '#61A6FA',
    onPrimary: '#0B1B3A',
    primaryContainer: '#1B2C4E',
    background: '#11141D',
    surface: '#171C26',
    surfaceVariant: '#2A2F3C',
    text: '#E7EBEF',
    textSecondary: '#CBD5E1',
    textMuted: '#95A1B2',
    border: '#2F3541',
    inputOutline: '#6C7A8E',
    offlineBanner: '#28303F',
    onOfflineBanner: '#E7EBEF',
    onAccent: '#1D283A',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
};

export const tones: Record<ColorScheme, Record<Tone, ToneColors>> = {
  light: {
    neutral: { text: '#4A586C', background: '#EAEEF4', accent: '#94A3B8' },
    info: { text: '#1A4FC0', background: '#E6EEFD', accent: '#3B7BF0' },
    warning: { text: '#8A4B00', background: '#FDF0D7', accent: '#E8950C' },
    review: { text: '#0B6478', background: '#DDF3F7', accent: '#14A0BC' },
    success: { text: '#14692F', background: '#E0F4E6', accent: '#229B4E' },
    error: { text: '#B3211F', background: '#FDE8E7', accent: '#D93430' },
  },
  dark: {
    neutral: { text: '#BAC4D2', background: '#28303F', accent: '#94A3B8' },
    info: { text: '#9DBFFB', background: '#1B2C4E', accent: '#3B7BF0' },
    warning: { text: '#F7C36B', background: '#3B2C10', accent: '#E8950C' },
    review: { text: '#7ADBEC', background: '#10343C', accent: '#14A0BC' },
    success: { text: '#7FDB9D', background: '#133321', accent: '#229B4E' },
    error: { text: '#FBA5A1', background: '#431B1B', accent: '#D93430' },
  },
};

export const statusTones = {
  draft: 'neutral',
  released: 'info',
  in_progress: 'warning',
  completion_requested: 'review',
  completed: 'success',
} as const satisfies Record<string, Tone>;

export const logoPostColor = '#A9C4FA';
