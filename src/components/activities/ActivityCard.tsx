import { statusTones } from '@waypost/design-tokens';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { ActivitySummary } from '../../repositories/activityListRepository';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/theme';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { IconText } from './IconText';
import { StatusBadge } from './StatusBadge';

interface ActivityCardProps {
  activity: ActivitySummary;
  onOpen: (activityId: string) => void;
}

function ActivityBadges({ activity }: Pick<ActivityCardProps, 'activity'>) {
  const { t } = useTranslation();
  const { status, unsyncedCount, hasFailure, hasDraft, sendBackReason } =
    activity;
  return (
    <>
      <StatusBadge status={status} />
      {status === 'in_progress' && sendBackReason !== null && (
        <Badge
          tone="error"
          icon="undo-variant"
          label={t('activities.list.sentBack')}
        />
      )}
      {unsyncedCount > 0 && (
        <Badge
          tone={hasFailure ? 'error' : 'neutral'}
          icon={hasFailure ? 'cloud-alert-outline' : 'cloud-upload-outline'}
          label={t('activities.list.unsynced', { count: unsyncedCount })}
        />
      )}
      {hasDraft === 1 && (
        <Badge
          tone="neutral"
          icon="pencil-outline"
          label={t('activities.status.draft')}
        />
      )}
    </>
  );
}

function ActivityCardView({ activity, onOpen }: ActivityCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { tones } = useTheme();
  const styles = useStyles();
  const loggedHours = formatNumber(activity.loggedMinutes / 60);
  return (
    <Touchable onPress={() => onOpen(activity.id)} style={styles.target}>
      <Card style={styles.card}>
        <View
          style={[
            styles.edge,
            { backgroundColor: tones[statusTones[activity.status]].accent },
          ]}
        />
        <Text size="sm" weight="medium" color="textMuted" numberOfLines={1}>
          {activity.projectName}
        </Text>
        <Text size="lg" weight="semibold" numberOfLines={3}>
          {activity.title}
        </Text>
        <View style={styles.wrappingRow}>
          <IconText icon="calendar-blank-outline">
            {formatDate(activity.startDate)}
          </IconText>
          {activity.locationName !== '' && (
            <IconText icon="map-marker-outline" numberOfLines={1}>
              {activity.locationName}
            </IconText>
          )}
        </View>
        <View style={[styles.wrappingRow, styles.footer]}>
          <ActivityBadges activity={activity} />
          <Text
            size="sm"
            weight="medium"
            color="textSecondary"
            style={styles.hours}
          >
            {activity.plannedHours === null
              ? t('common.hours', { value: loggedHours })
              : t('activities.list.hoursOfPlanned', {
                  loggedHours,
                  plannedHours: formatNumber(activity.plannedHours),
                })}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

/** The query keeps the identity of unchanged rows, so a save renders one card again. */
export const ActivityCard = memo(ActivityCardView);

const useStyles = createStyleHook(({ spacing, borderWidths }) => ({
  target: { marginBottom: spacing.md },
  card: {
    gap: spacing.xs / 2,
    paddingVertical: spacing.md,
    paddingStart: spacing.lg + borderWidths.focus,
  },
  edge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    width: borderWidths.edge,
  },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  footer: { marginTop: spacing.xs },
  hours: { marginStart: 'auto' },
}));
