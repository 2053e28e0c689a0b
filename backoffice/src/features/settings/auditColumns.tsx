import { Box, Group, Text } from '@mantine/core';
import type { Tone } from '@waypost/design-tokens';
import type { DataTableColumn } from 'mantine-datatable';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/client';
import { ToneChip } from '../../components/ToneChip';
import { UserAvatar } from '../../components/UserAvatar';
import { useFormatters } from '../../hooks/useFormatters';

type AuditLog = Schemas['AuditLog'];

const ACTION_TONES: Partial<Record<AuditLog['action'], Tone>> = {
  create: 'info',
  import: 'info',
  release: 'info',
  start: 'warning',
  reject_completion: 'warning',
  reopen: 'warning',
  request_completion: 'review',
  complete: 'success',
  delete: 'error',
  deactivate: 'error',
  void: 'error',
  revoke: 'error',
};

function LogDetails({ details }: Pick<AuditLog, 'details'>) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const fieldLabels: Record<string, string> = t('settings.audit.fields', {
    returnObjects: true,
  });
  const changedLabels = new Set(
    details?.changedFields?.flatMap(field => fieldLabels[field] ?? []),
  );
  return (
    <Text c="dimmed" maw="44ch" style={{ overflowWrap: 'anywhere' }}>
      <bdi>{details?.reason ?? formatList([...changedLabels])}</bdi>
    </Text>
  );
}

export function useAuditColumns(): DataTableColumn<AuditLog>[] {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return [
    {
      accessor: 'at',
      title: t('settings.audit.when'),
      noWrap: true,
      render: ({ at }) => <Text c="dimmed">{formatDateTime(at)}</Text>,
    },
    {
      accessor: 'actorName',
      title: t('settings.audit.who'),
      render: ({ actorName }) =>
        actorName === null ? (
          <Text c="dimmed">{t('settings.audit.system')}</Text>
        ) : (
          <Group gap="sm" wrap="nowrap" maw="26ch">
            <UserAvatar name={actorName} size="sm" />
            <Text truncate>
              <bdi>{actorName}</bdi>
            </Text>
          </Group>
        ),
    },
    {
      accessor: 'action',
      title: t('settings.audit.action'),
      render: ({ action }) => (
        <ToneChip tone={ACTION_TONES[action] ?? 'neutral'}>
          {t(`settings.audit.actions.${action}`)}
        </ToneChip>
      ),
    },
    {
      accessor: 'entityName',
      title: t('settings.audit.subject'),
      render: ({ entityName, entityType }) => (
        <Box maw="34ch">
          <Text fw={600} lh="xs" truncate title={entityName}>
            <bdi>{entityName}</bdi>
          </Text>
          <Text size="xs" c="dimmed">
            {t(`settings.audit.entityTypes.${entityType}`)}
          </Text>
        </Box>
      ),
    },
    {
      accessor: 'details',
      title: t('settings.audit.details'),
      render: ({ details }) => <LogDetails details={details} />,
    },
  ];
}
