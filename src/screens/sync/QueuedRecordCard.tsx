import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SyncBadge } from '../../components/activities/SyncBadge';
import { FORM_ROUTES } from '../../hooks/formRoutes';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserAction } from '../../hooks/useUserAction';
import type { QueuedRecord } from '../../repositories/queueRepository';
import { FailureNotice } from './FailureNotice';
import { IconTile, QueueCard } from './QueueCard';

const RECORD_ICONS = {
  time_entry: 'clock-outline',
  update: 'message-text-outline',
  result: 'clipboard-check-outline',
  activity_start: 'play-outline',
  completion_request: 'flag-checkered',
} as const;

interface QueuedRecordCardProps {
  record: QueuedRecord;
  onDiscard: () => void;
}

export function QueuedRecordCard({ record, onDiscard }: QueuedRecordCardProps) {
  const { t } = useTranslation();
  const { formatDuration, formatTimestamp } = useFormatters();
  const navigation = useNavigation();
  const { id, recordType, activityId, failureCause, errorCode, minutes } =
    record;
  const retry = useUserAction(({ synchronizer }) =>
    synchronizer.retryRecord(id),
  );
  const typeName = t(`reporting.recordTypes.${recordType}`);
  const correctionRoute = FORM_ROUTES[recordType];
  const viewRecord = () =>
    navigation.navigate('RecordDetail', { recordId: id, recordType });

  // The server may have a record that ran out of retries, so that one cannot be replaced or discarded.
  const actions = failureCause
    ? [{ label: t('sync.view'), onPress: viewRecord }]
    : [];
  if (failureCause === 'rejected') {
    actions.push({ label: t('sync.discard'), onPress: onDiscard });
    if (correctionRoute && record.isActivityOpen) {
      actions.push({
        label: t('sync.correct'),
        onPress: () =>
          navigation.navigate(correctionRoute, {
            activityId,
            correctedRecordId: id,
          }),
      });
    }
  }
  if (failureCause) {
    actions.push({ label: t('common.retry'), onPress: retry.runAction });
  }

  return (
    <QueueCard
      leading={<IconTile icon={RECORD_ICONS[recordType]} />}
      title={
        minutes === null ? typeName : `${typeName} · ${formatDuration(minutes)}`
      }
      subtitle={record.activityTitle ?? t('sync.unknownActivity')}
      caption={formatTimestamp(record.createdAt)}
      trailing={<SyncBadge state={failureCause ? 'failed' : 'pending'} />}
      onPress={viewRecord}
      actions={actions}
    >
      {failureCause && <FailureNotice errorCode={errorCode} />}
    </QueueCard>
  );
}
