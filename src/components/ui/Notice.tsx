import type { Tone } from '@waypost/design-tokens';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, icon, title, message, action }: NoticeProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].background }]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        {title ? (
          <Text weight="semibold" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text color={tone}>{message}</Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text weight="semibold" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing, radii, controlHeights }) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
  },
  texts: { flex: 1 },
  action: {
    minHeight: controlHeights.touchTarget,
    justifyContent: 'center',
    marginBottom: -spacing.md,
    marginTop: -spacing.xs,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
