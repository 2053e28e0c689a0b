import { colors, controlHeights, logoPostColor } from '@waypost/design-tokens';
import Svg, { Path, Rect } from 'react-native-svg';

interface LogoProps {
  isLarge?: boolean;
}

/** The logo keeps its light-theme colours in both themes. */
export function Logo({ isLarge }: LogoProps) {
  const size = controlHeights.touchTarget * (isLarge ? 2 : 1);
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={15} fill={colors.light.primary} />
      <Rect x={22} y={11} width={6} height={43} rx={3} fill={logoPostColor} />
      <Path
        d="M16 17h27.5a3 3 0 0 1 2.3 1.1l6.3 7.5a3 3 0 0 1 0 3.8l-6.3 7.5a3 3 0 0 1-2.3 1.1H16a3 3 0 0 1-3-3V20a3 3 0 0 1 3-3z"
        fill={colors.light.onPrimary}
      />
      <Path
        d="m24 27.5 4.5 4.5 9-9"
        fill="none"
        stroke={colors.light.primary}
        strokeWidth={3.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
