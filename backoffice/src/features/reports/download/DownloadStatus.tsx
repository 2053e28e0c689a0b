import { Alert, Button, Group, Progress, Stack, Text } from '@mantine/core';
import { useInterval } from '@mantine/hooks';
import { mdiAlertCircleOutline } from '@mdi/js';
import type { ErrorCode } from '@waypost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../api/client';
import { ErrorAlert } from '../../../components/ErrorAlert';
import { Icon } from '../../../components/Icon';
import type { Download } from './useDownload';

const SECOND_MS = 1000;
const MEGABYTE = 1_000_000;

/** The file's size is unknown until it ends, so this counts seconds, and then megabytes. */
function DownloadProgress({ download }: { download: Download }) {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(0);
  useInterval(() => setSeconds(count => count + 1), SECOND_MS, {
    autoInvoke: true,
  });
  const megabytes = download.receivedByteCount / MEGABYTE;
  return (
    <Stack gap="xs">
      <Group justify="space-between" gap="sm" wrap="nowrap">
        <Text c="dimmed">
          {megabytes > 0
            ? t('reports.download.receiving', { megabytes })
            : t('reports.download.preparing', { seconds })}
        </Text>
        <Button variant="subtle" size="xs" onClick={download.cancelDownload}>
          {t('common.cancel')}
        </Button>
      </Group>
      <Progress.Root size="sm">
        <Progress.Section
          value={100}
          animated
          withAria={false}
          role="progressbar"
          aria-label={t('reports.download.progress')}
        />
      </Progress.Root>
    </Stack>
  );
}

interface DownloadStatusProps {
  download: Download;
  /** Replaces the general text of these errors. */
  messages?: Partial<Record<ErrorCode | 'network', string>>;
}

export function DownloadStatus({ download, messages }: DownloadStatusProps) {
  if (download.isPending) {
    return <DownloadProgress download={download} />;
  }
  const message = download.error
    ? messages?.[getErrorCode(download.error)]
    : null;
  return message ? (
    <Alert color="error" p="md" icon={<Icon path={mdiAlertCircleOutline} />}>
      {message}
    </Alert>
  ) : (
    <ErrorAlert error={download.error} />
  );
}
