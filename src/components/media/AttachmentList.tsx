import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenAttachment } from '../../hooks/useOpenAttachment';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { RecordAttachment } from '../../repositories/attachmentRepository';
import { SyncBadge } from '../activities/SyncBadge';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Spinner } from '../ui/Spinner';
import { AttachmentThumbnail } from './AttachmentThumbnail';

function UploadBadge({
  attachment: { id, remoteKey, sequence, failureCause },
}: {
  attachment: RecordAttachment;
}) {
  const { t } = useTranslation();
  const isUploading = useSyncStatus(
    status => status.activeUpload?.attachmentId === id,
  );
  if (remoteKey !== null) {
    return (
      <Badge
        tone="success"
        icon="cloud-check-outline"
        label={t('reporting.files.uploaded')}
      />
    );
  }
  if (isUploading) {
    return (
      <Badge
        tone="info"
        icon="cloud-upload-outline"
        label={t('reporting.files.uploading')}
      />
    );
  }
  if (sequence === null) {
    return (
      <Badge
        tone="neutral"
        icon="cloud-off-outline"
        label={t('reporting.files.notUploaded')}
      />
    );
  }
  return <SyncBadge state={failureCause ? 'failed' : 'pending'} />;
}

/** The files of a saved record, each with its upload state. */
export function AttachmentList({
  attachments,
}: {
  attachments: RecordAttachment[];
}) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { openFile, downloadingId } = useOpenAttachment(attachments);
  return (
    <ListCard>
      {attachments.map(attachment => (
        <ListRow
          key={attachment.id}
          title={attachment.fileName}
          subtitle={
            attachment.id === downloadingId
              ? t('reporting.files.downloading')
              : formatBytes(attachment.bytes)
          }
          leading={<AttachmentThumbnail attachment={attachment} />}
          trailing={
            attachment.id === downloadingId ? (
              <Spinner />
            ) : (
              <UploadBadge attachment={attachment} />
            )
          }
          onPress={() => openFile(attachment)}
        />
      ))}
    </ListCard>
  );
}
