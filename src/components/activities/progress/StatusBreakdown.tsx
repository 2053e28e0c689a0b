import { statusTones } from '@waypost/design-tokens';
import { ACTIVITY_STATUSES } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ProjectProgress } from '../../../repositories/progressRepository';
import { createStyleHook } from '../../../theme/createStyleHook';
import { useTheme } from '../../../theme/theme';
import { Text } from '../../ui/Text';

export function StatusBreakdown({
  statusCounts,
}: Pick<ProjectProgress, 'statusCounts'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { tones } = useTheme();
  const styles = useStyles();
  const segments = ACTIVITY_STATUSES.map(status => ({
    status,
    count: statusCounts[status] ?? 0,
    backgroundColor: tones[statusTones[status]].accent,
  })).filter(({ count }) => count > 0);
  return (
    <>
      <View aria-hidden style={styles.bar}>
        {segments.map(({ status, count, backgroundColor }) => (
          <View key={status} style={{ flexGrow: count, backgroundColor }} />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ status, count, backgroundColor }) => {
          const label = t(
            status === 'completion_requested'
              ? 'progress.requested'
              : `activities.status.${status}`,
          );
          return (
            <View
              key={status}
              accessible
              aria-label={`${label}: ${formatNumber(count)}`}
              style={styles.legendItem}
            >
              <View style={[styles.dot, { backgroundColor }]} />
              <Text size="sm" color="textMuted" style={styles.label}>
                {label}
              </Text>
              <Text size="sm" weight="semibold">
                {formatNumber(count)}
              </Text>
            </View>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ spacing, radii, borderWidths }) => ({
  bar: {
    flexDirection: 'row',
    gap: borderWidths.focus,
    height: spacing.sm,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  legendItem: {
    width: '46%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  dot: { width: spacing.sm, aspectRatio: 1, borderRadius: radii.full },
  label: { flex: 1 },
}));
