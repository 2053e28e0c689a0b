import { getLocalDate } from '@waypost/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUserContext } from '../../../hooks/useUserContext';
import type { TimelineRecord } from '../../../repositories/timelineRepository';
import { Avatar } from '../../ui/Avatar';
import { IconText } from '../IconText';
import { RecordCard } from '../RecordCard';

interface TimelineRowProps {
  record: TimelineRecord;
}

function TimelineRowView({ record }: TimelineRowProps) {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDate, formatTimestamp } =
    useFormatters();
  const { user } = useUserContext();
  const { recordType, date, createdAt, minutes, attachmentCount } = record;
  const isOwn = record.userId === user.id;
  const name = isOwn
    ? user.displayName
    : (record.userName ?? t('activities.unknownUser'));
  const isBackdated =
    date !== null && date !== getLocalDate(new Date(createdAt));
  const timeText = isBackdated
    ? formatRelativeDate(date)
    : formatTimestamp(createdAt);
  return (
    <RecordCard
      record={record}
      leading={<Avatar name={name} />}
      title={t(`activities.timeline.${recordType}`, {
        duration: formatDuration(minutes ?? 0),
      })}
      text={record.text}
      caption={`${isOwn ? t('activities.timeline.you') : name} · ${timeText}`}
      hasSyncBadge={isOwn}
    >
      {attachmentCount > 0 && (
        <IconText icon="paperclip">
          {t('activities.timeline.attachmentCount', { count: attachmentCount })}
        </IconText>
      )}
    </RecordCard>
  );
}

export const TimelineRow = memo(TimelineRowView);
