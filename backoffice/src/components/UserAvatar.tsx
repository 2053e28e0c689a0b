import { Avatar } from '@mantine/core';
import { getAvatarTone, getInitials, spacing } from '@waypost/design-tokens';

const AVATAR_SIZES = { sm: spacing.xl, md: spacing.xxl, lg: spacing.xxxl };

interface UserAvatarProps {
  name: string;
  size?: keyof typeof AVATAR_SIZES;
}

/** Decorative: show the name beside it. */
export function UserAvatar({ name, size = 'md' }: UserAvatarProps) {
  return (
    <Avatar color={getAvatarTone(name)} size={AVATAR_SIZES[size]} aria-hidden>
      {getInitials(name)}
    </Avatar>
  );
}
