import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Icon name={icon} size="xl" color="primary" />
      </View>
      <Text role="heading" size="xl" weight="bold" isCentered>
        {title}
      </Text>
      <Text size="lg" color="textMuted" isCentered>
        {message}
      </Text>
      {action && <Button variant="tonal" {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radii }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  circle: {
    padding: spacing.xxl,
    marginBottom: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
  action: { marginTop: spacing.md },
}));
