import { Group, Text } from '@mantine/core';
import { mdiCloudUploadOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { ToneChip } from '../../components/ToneChip';
import { useFormatters } from '../../hooks/useFormatters';

interface SyncStatusProps {
  lastSyncAt: string | null;
  unsentCount: number;
}

export function SyncStatus({ lastSyncAt, unsentCount }: SyncStatusProps) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  return (
    <Group gap="sm" style={{ rowGap: 0 }}>
      <Text c="dimmed">
        {lastSyncAt
          ? t('teams.phones.synced', { time: formatRelativeTime(lastSyncAt) })
          : t('teams.phones.neverSynced')}
      </Text>
      {unsentCount > 0 && (
        <ToneChip tone="warning" icon={mdiCloudUploadOutline}>
          {t('teams.phones.unsent', { unsentCount })}
        </ToneChip>
      )}
    </Group>
  );
}
