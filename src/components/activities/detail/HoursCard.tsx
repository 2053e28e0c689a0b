import { calculateProgressPercent } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePercentFormat } from '../../../hooks/usePercentFormat';
import type { Activity } from '../../../repositories/activityRepository';
import { createStyleHook } from '../../../theme/createStyleHook';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

interface HoursCardProps {
  activity: Activity;
}

export function HoursCard({ activity }: HoursCardProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const formatPercent = usePercentFormat();
  const styles = useStyles();
  const { loggedMinutes, ownMinutes, plannedHours } = activity;
  const percent = calculateProgressPercent(loggedMinutes, plannedHours);
  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        <Text size="xl" weight="bold">
          {formatDuration(loggedMinutes)}
        </Text>
        <Text color="textMuted" style={styles.planned}>
          {plannedHours === null
            ? t('activities.detail.logged')
            : t('activities.detail.ofPlanned', {
                duration: formatDuration(Math.round(plannedHours * 60)),
              })}
        </Text>
        {percent !== null && (
          <Text size="lg" weight="semibold" color="primary">
            {formatPercent(percent)}
          </Text>
        )}
      </View>
      {percent !== null && (
        <ProgressBar percent={percent} label={t('common.tabs.Progress')} />
      )}
      {loggedMinutes > 0 && (
        <Text size="sm" color="textMuted">
          {t('activities.detail.ownShare', {
            duration: formatDuration(ownMinutes),
          })}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  planned: { flexGrow: 1 },
}));
