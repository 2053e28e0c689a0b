import { Group } from '@mantine/core';
import {
  mdiCheckDecagramOutline,
  mdiMapMarkerOutline,
  mdiMinusCircleOutline,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/client';
import { ToneChip } from '../../../components/ToneChip';
import { useFormatters } from '../../../hooks/useFormatters';
import { AttachmentGrid } from './AttachmentGrid';
import { UserText } from './UserText';

const METERS_PER_KILOMETER = 1000;

function formatDistance(meters: number, languageTag: string) {
  const isFar = meters >= METERS_PER_KILOMETER;
  return (isFar ? meters / METERS_PER_KILOMETER : meters).toLocaleString(
    languageTag,
    {
      style: 'unit',
      unit: isFar ? 'kilometer' : 'meter',
      maximumFractionDigits: 1,
    },
  );
}

export function UpdateDetails({
  update,
}: {
  update: Extract<Schemas['TimelineItem'], { type: 'update' }>;
}) {
  const { t } = useTranslation();
  const { languageTag } = useFormatters();
  const { declarationAccepted, declarationText, distanceMeters } = update;
  return (
    <>
      <UserText text={update.body} />
      <AttachmentGrid attachments={update.attachments} />
      <Group gap="sm">
        {declarationAccepted && (
          <ToneChip tone="success" icon={mdiCheckDecagramOutline}>
            {t('monitor.timeline.declarationAccepted')}
          </ToneChip>
        )}
        {!declarationAccepted && declarationText && (
          <ToneChip tone="neutral" icon={mdiMinusCircleOutline}>
            {t('monitor.timeline.declarationNotAccepted')}
          </ToneChip>
        )}
        {distanceMeters !== null && (
          <ToneChip tone="neutral" icon={mdiMapMarkerOutline}>
            {t('monitor.timeline.distance', {
              distance: formatDistance(distanceMeters, languageTag),
            })}
          </ToneChip>
        )}
      </Group>
      <UserText text={declarationText} size="xs" c="dimmed" />
    </>
  );
}
