import { Group, Stack, Text } from '@mantine/core';
import {
  mdiAlertCircleOutline,
  mdiCheck,
  mdiTrayArrowDown,
  mdiTrayArrowUp,
} from '@mdi/js';
import type { DataTableColumn } from 'mantine-datatable';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/client';
import { Icon } from '../../components/Icon';
import { ToneChip } from '../../components/ToneChip';
import { useFormatters } from '../../hooks/useFormatters';

type ExchangeLog = Schemas['ExchangeLog'];

function LogDetails({
  log: { status, message, projectCount, activityCount },
}: {
  log: ExchangeLog;
}) {
  const { t } = useTranslation();
  if (status === 'ok') {
    return t('exchange.recordCounts', { projectCount, activityCount });
  }
  const isKeyRefused = status === 'unauthenticated' || status === 'forbidden';
  return isKeyRefused ? (
    t(`exchange.log.${status}`)
  ) : (
    <Stack gap={0} miw="16ch" maw="52ch">
      <Text>{t(`errors.${status}`)}</Text>
      <Text size="xs" c="dimmed" lang="en" style={{ overflowWrap: 'anywhere' }}>
        <bdi>{message}</bdi>
      </Text>
    </Stack>
  );
}

export function useLogColumns(): DataTableColumn<ExchangeLog>[] {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return [
    {
      accessor: 'at',
      title: t('settings.audit.when'),
      render: ({ at }) => (
        <Text c="dimmed" miw="12ch">
          {formatDateTime(at)}
        </Text>
      ),
    },
    {
      accessor: 'apiKeyName',
      title: t('exchange.log.caller'),
      render: ({ apiKeyName, userName }) => (
        <Text fw={600} maw="26ch" truncate>
          <bdi>{apiKeyName ?? userName}</bdi>
        </Text>
      ),
    },
    {
      accessor: 'direction',
      title: t('exchange.log.direction'),
      noWrap: true,
      render: ({ direction, format }) => (
        <Group gap="xs" wrap="nowrap">
          <Icon
            path={direction === 'in' ? mdiTrayArrowDown : mdiTrayArrowUp}
            size="sm"
          />
          {t(`exchange.log.directions.${direction}`)}
          <Text span size="xs" c="dimmed" tt="uppercase">
            {format}
          </Text>
        </Group>
      ),
    },
    {
      accessor: 'status',
      title: t('exchange.log.outcome'),
      render: ({ status }) =>
        status === 'ok' ? (
          <ToneChip tone="success" icon={mdiCheck}>
            {t('exchange.log.outcomes.ok')}
          </ToneChip>
        ) : (
          <ToneChip tone="error" icon={mdiAlertCircleOutline}>
            {t('exchange.log.outcomes.failed')}
          </ToneChip>
        ),
    },
    {
      accessor: 'message',
      title: t('settings.audit.details'),
      render: log => <LogDetails log={log} />,
    },
  ];
}
