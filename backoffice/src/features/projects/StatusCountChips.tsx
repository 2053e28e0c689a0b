import { Group, Text } from '@mantine/core';
import { statusTones } from '@waypost/design-tokens';
import { ACTIVITY_STATUSES } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { STATUS_ICONS } from '../../components/StatusChip';
import { ToneChip } from '../../components/ToneChip';
import { useFormatters } from '../../hooks/useFormatters';
import type { StatusCounts } from './statusCounts';

export function StatusCountChips({
  statusCounts,
}: {
  statusCounts: StatusCounts;
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const statuses = ACTIVITY_STATUSES.filter(status => statusCounts[status] > 0);
  if (statuses.length === 0) {
    return <Text c="dimmed">{t('activities.empty')}</Text>;
  }
  return (
    <Group gap="xs">
      {statuses.map(status => (
        <ToneChip
          key={status}
          tone={statusTones[status]}
          icon={STATUS_ICONS[status]}
        >
          {t(`common.status.${status}`)} · {formatNumber(statusCounts[status])}
        </ToneChip>
      ))}
    </Group>
  );
}
