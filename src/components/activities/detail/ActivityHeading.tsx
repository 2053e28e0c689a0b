import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import type { Activity } from '../../../repositories/activityRepository';
import { createStyleHook } from '../../../theme/createStyleHook';
import { Text } from '../../ui/Text';
import { StatusBadge } from '../StatusBadge';

interface ActivityHeadingProps {
  activity: Activity;
}

export function ActivityHeading({ activity }: ActivityHeadingProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const isPast = activity.startDate < useToday();
  return (
    <View style={styles.heading}>
      <Text weight="medium" color="textMuted">
        {activity.projectName}
      </Text>
      <Text role="heading" size="xxl" weight="bold">
        {activity.title}
      </Text>
      <View style={styles.statusRow}>
        <StatusBadge status={activity.status} />
        <Text size="sm" color="textMuted">
          {t(
            isPast ? 'activities.detail.startDate' : 'activities.detail.starts',
            {
              date: formatDate(activity.startDate, 'weekday'),
            },
          )}
        </Text>
      </View>
      {activity.description !== '' && (
        <Text color="textSecondary" hasOwnDirection selectable>
          {activity.description}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  heading: { gap: spacing.xs },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
}));
