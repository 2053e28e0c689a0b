import { useNavigation } from '@react-navigation/native';
import { getAttachmentKind } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { SyncBadge } from '../../components/activities/SyncBadge';
import { AttachmentThumbnail } from '../../components/media/AttachmentThumbnail';
import { Badge } from '../../components/ui/Badge';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useNetworkState } from '../../hooks/useNetworkState';
import { usePreferences } from '../../hooks/usePreferences';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useUserAction } from '../../hooks/useUserAction';
import type { QueuedFile } from '../../repositories/queueRepository';
import { isWaitingForWifi } from '../../sync/wifiRule';
import { FailureNotice } from './FailureNotice';
import { QueueCard } from './QueueCard';

interface QueuedFileCardProps {
  file: QueuedFile;
  onDiscard: () => void;
}

export function QueuedFileCard({ file, onDiscard }: QueuedFileCardProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const navigation = useNavigation();
  const { id, recordId, recordType, bytes, failureCause, errorCode } = file;
  const { isWifi } = useNetworkState();
  const { isVideoWifiOnly } = usePreferences().preferences;
  const sentBytes = useSyncStatus(({ activeUpload }) =>
    activeUpload?.attachmentId === id ? activeUpload.sentBytes : null,
  );
  const retry = useUserAction(({ synchronizer }) =>
    synchronizer.retryUpload(id),
  );
  const kindName = t(`reporting.sources.${getAttachmentKind(file.mime)}`);
  const cardProps = {
    leading: <AttachmentThumbnail attachment={file} />,
    title: `${kindName} · ${formatBytes(bytes)}`,
    subtitle: file.activityTitle ?? t('sync.unknownActivity'),
    onPress: () =>
      navigation.navigate('RecordDetail', { recordId, recordType }),
  };

  if (failureCause) {
    const retryAction = { label: t('common.retry'), onPress: retry.runAction };
    return (
      <QueueCard
        {...cardProps}
        trailing={<SyncBadge state="failed" />}
        actions={
          failureCause === 'rejected'
            ? [{ label: t('sync.discard'), onPress: onDiscard }, retryAction]
            : [retryAction]
        }
      >
        <FailureNotice errorCode={errorCode} />
      </QueueCard>
    );
  }
  if (sentBytes !== null) {
    const progress = t('reporting.position', {
      position: formatBytes(sentBytes),
      total: formatBytes(bytes),
    });
    return (
      <QueueCard
        {...cardProps}
        title={kindName}
        trailing={
          <Text size="sm" color="textMuted">
            {progress}
          </Text>
        }
      >
        <ProgressBar
          percent={(100 * sentBytes) / bytes}
          label={t('reporting.files.uploading')}
        />
      </QueueCard>
    );
  }
  return isWaitingForWifi(file, { isVideoWifiOnly, isWifi }) ? (
    <QueueCard
      {...cardProps}
      trailing={
        <Badge tone="neutral" icon="wifi" label={t('sync.waitingForWifi')} />
      }
      actions={[{ label: t('sync.sendNow'), onPress: retry.runAction }]}
    />
  ) : (
    <QueueCard {...cardProps} trailing={<SyncBadge state="pending" />} />
  );
}
