import type { Tone } from '@waypost/design-tokens';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  tone: Tone;
  icon: IconName;
  label: string;
}

/** A state as an icon and a word, never as colour alone. */
export function Badge({ tone, icon, label }: BadgeProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size="xs" color={tone} />
      <Text size="xs" weight="semibold" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing, radii }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
}));
