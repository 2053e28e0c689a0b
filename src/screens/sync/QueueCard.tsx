import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text, type ColorName } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { createStyleHook } from '../../theme/createStyleHook';

interface QueueCardProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  caption?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  actions?: { label: string; onPress: () => void }[];
  children?: ReactNode;
}

export function IconTile({
  icon,
  color = 'textSecondary',
}: {
  icon: IconName;
  color?: ColorName;
}) {
  return (
    <View style={useStyles().tile}>
      <Icon name={icon} size="lg" color={color} />
    </View>
  );
}

/** `trailing` moves under the title when that needs the width. */
export function QueueCard({
  leading,
  title,
  subtitle,
  caption,
  trailing,
  onPress,
  actions = [],
  children,
}: QueueCardProps) {
  const styles = useStyles();
  const Summary = onPress ? Touchable : View;
  return (
    <Card style={styles.card}>
      <Summary onPress={onPress} style={styles.summary}>
        {leading}
        <View style={styles.details}>
          <View style={styles.heading}>
            <Text weight="semibold" style={styles.title}>
              {title}
            </Text>
            {trailing}
          </View>
          <Text size="sm" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
          {caption && (
            <Text size="sm" color="textMuted">
              {caption}
            </Text>
          )}
        </View>
      </Summary>
      {children}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(action => (
            <Button key={action.label} variant="text" {...action} />
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(
  ({ colors, spacing, radii, controlHeights }) => ({
    card: { padding: spacing.md },
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    details: { flex: 1 },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
    title: { flexShrink: 1 },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      marginVertical: -spacing.sm,
      marginHorizontal: -spacing.xs,
    },
    tile: {
      width: controlHeights.touchTarget,
      height: controlHeights.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.input,
      backgroundColor: colors.surfaceVariant,
    },
  }),
);
