import {
  ActionIcon,
  Button,
  Center,
  Group,
  Stack,
  Text,
  useDirection,
} from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { mdiChevronLeft, mdiChevronRight, mdiDownload } from '@mdi/js';
import { getAttachmentKind } from '@waypost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/client';
import { Dialog } from '../../../components/Dialog';
import { Icon } from '../../../components/Icon';
import { useFormatters } from '../../../hooks/useFormatters';
import classes from './review.module.css';

type Attachment = Schemas['ReviewAttachment'];

function Media({ id, mime, fileName }: Attachment) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <Center className={classes.viewerMedia} p="xl">
        <Text ta="center">{t('monitor.media.cannotShow')}</Text>
      </Center>
    );
  }
  const mediaProps = {
    src: `/media/${id}`,
    className: classes.viewerMedia,
    onError: () => setHasFailed(true),
  };
  return getAttachmentKind(mime) === 'video' ? (
    <video {...mediaProps} controls aria-label={fileName} />
  ) : (
    <img {...mediaProps} alt={fileName} />
  );
}

interface MediaViewerProps {
  attachments: Attachment[];
  openId: string;
  onOpenIdChange: (id: string | undefined) => void;
}

export function MediaViewer({
  attachments,
  openId,
  onOpenIdChange,
}: MediaViewerProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const rightStep = useDirection().dir === 'rtl' ? -1 : 1;
  const index = attachments.findIndex(({ id }) => id === openId);
  const attachment = attachments[index];
  const moveBy = (step: number) =>
    onOpenIdChange(attachments.at((index + step) % attachments.length)?.id);
  useHotkeys(
    [
      ['ArrowLeft', () => moveBy(-rightStep)],
      ['ArrowRight', () => moveBy(rightStep)],
    ],
    ['VIDEO'],
  );
  if (!attachment) {
    return null;
  }
  return (
    <Dialog
      title={attachment.fileName}
      size="xl"
      onClose={() => onOpenIdChange(undefined)}
    >
      <Stack gap="md" pb="lg">
        <Media key={openId} {...attachment} />
        <Group gap="sm">
          <Text c="dimmed" flex={1}>
            <bdi>{attachment.userName}</bdi> ·{' '}
            {formatDateTime(attachment.createdAt)}
          </Text>
          <ActionIcon
            aria-label={t('monitor.media.previous')}
            onClick={() => moveBy(-1)}
          >
            <Icon path={mdiChevronLeft} isDirectional />
          </ActionIcon>
          <Text aria-live="polite">
            {t('monitor.media.position', {
              position: index + 1,
              totalCount: attachments.length,
            })}
          </Text>
          <ActionIcon
            aria-label={t('monitor.media.next')}
            onClick={() => moveBy(1)}
          >
            <Icon path={mdiChevronRight} isDirectional />
          </ActionIcon>
          <Button
            component="a"
            variant="default"
            href={`/media/${openId}`}
            download={attachment.fileName}
            leftSection={<Icon path={mdiDownload} />}
          >
            {t('monitor.media.download')}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
