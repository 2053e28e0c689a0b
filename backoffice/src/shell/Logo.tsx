import { spacing } from '@waypost/design-tokens';
import logoUrl from '@waypost/design-tokens/logo.svg';

export function Logo({ size = spacing.xxl }: { size?: number }) {
  return <img src={logoUrl} alt="" width={size} height={size} />;
}
