import { Group, Text, UnstyledButton } from '@mantine/core';
import {
  mdiCloudClockOutline,
  mdiFileDownloadOutline,
  mdiImageOutline,
  mdiPlayCircleOutline,
} from '@mdi/js';
import { getAttachmentKind } from '@waypost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/client';
import { Icon } from '../../../components/Icon';
import { MediaViewer } from './MediaViewer';
import classes from './review.module.css';

type Attachment = Schemas['ReviewAttachment'];

function TileLabel({ icon, text }: { icon: string; text: string }) {
  return (
    <>
      <Icon path={icon} size="lg" />
      <Text span size="xs" px="xs" lineClamp={2} className={classes.userText}>
        {text}
      </Text>
    </>
  );
}

function AttachmentTile({
  attachment,
  onOpen,
}: {
  attachment: Attachment;
  onOpen: () => void;
}) {
  const { t } = useTranslation();
  const [hasThumbnail, setHasThumbnail] = useState(true);
  const { id, fileName, mime, isUploaded } = attachment;
  const kind = getAttachmentKind(mime);
  if (!isUploaded) {
    return (
      <div className={classes.attachment} title={fileName}>
        <TileLabel
          icon={mdiCloudClockOutline}
          text={t('monitor.media.notUploaded')}
        />
      </div>
    );
  }
  if (kind === 'file') {
    return (
      <a
        className={classes.attachment}
        href={`/media/${id}`}
        download={fileName}
      >
        <TileLabel icon={mdiFileDownloadOutline} text={fileName} />
      </a>
    );
  }
  return (
    <UnstyledButton className={classes.attachment} onClick={onOpen}>
      {kind === 'photo' && hasThumbnail ? (
        <img
          src={`/media/${id}?size=thumbnail`}
          alt={fileName}
          loading="lazy"
          onError={() => setHasThumbnail(false)}
        />
      ) : (
        <TileLabel
          icon={kind === 'video' ? mdiPlayCircleOutline : mdiImageOutline}
          text={fileName}
        />
      )}
    </UnstyledButton>
  );
}

export function AttachmentGrid({ attachments }: { attachments: Attachment[] }) {
  const [openId, setOpenId] = useState<string>();
  if (attachments.length === 0) {
    return null;
  }
  const viewable = attachments.filter(
    ({ isUploaded, mime }) => isUploaded && getAttachmentKind(mime) !== 'file',
  );
  return (
    <Group gap="sm">
      {attachments.map(attachment => (
        <AttachmentTile
          key={attachment.id}
          attachment={attachment}
          onOpen={() => setOpenId(attachment.id)}
        />
      ))}
      {openId && (
        <MediaViewer
          attachments={viewable}
          openId={openId}
          onOpenIdChange={setOpenId}
        />
      )}
    </Group>
  );
}
