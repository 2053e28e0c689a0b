import { iconSizes } from '@waypost/design-tokens';

interface IconProps {
  /** A path from `@mdi/js`. */
  path: string;
  size?: keyof typeof iconSizes;
  /** Mirrors the icon in right-to-left languages. */
  isDirectional?: boolean;
}

export function Icon({ path, size = 'md', isDirectional }: IconProps) {
  return (
    <svg
      viewBox="0 0 24 24"
      width={iconSizes[size]}
      height={iconSizes[size]}
      style={{ flexShrink: 0 }}
      className={isDirectional ? 'directional-icon' : undefined}
      aria-hidden
    >
      <path d={path} fill="currentColor" />
    </svg>
  );
}
