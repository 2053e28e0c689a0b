import type { Colors, Tone } from '@waypost/design-tokens';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useTheme, type FontWeight, type Theme } from '../../theme/theme';

/** A palette colour, or the text colour of a tone. */
export type ColorName = keyof Colors | Tone;

export function getColor({ colors, tones }: Theme, name: ColorName): string {
  return name in tones
    ? tones[name as Tone].text
    : colors[name as keyof Colors];
}

export interface TextProps extends NativeTextProps {
  size?: keyof Theme['fontSizes'];
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
  /** For text that people wrote, which runs in the direction of its own script. */
  hasOwnDirection?: boolean;
}

export function Text({
  size = 'md',
  weight = 'regular',
  color = 'text',
  isCentered,
  hasOwnDirection,
  style,
  ...textProps
}: TextProps) {
  const theme = useTheme();
  const layoutDirection = theme.isRightToLeft ? 'rtl' : 'ltr';
  const textStyle = {
    fontFamily: theme.fonts[weight],
    fontSize: theme.fontSizes[size],
    lineHeight: theme.lineHeights[size] * theme.lineHeightScale,
    color: getColor(theme, color),
    textAlign: isCentered ? 'center' : undefined,
    writingDirection: hasOwnDirection ? undefined : layoutDirection,
  } as const;
  return <NativeText {...textProps} style={[textStyle, style]} />;
}
