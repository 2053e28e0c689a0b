import { useTranslation } from 'react-i18next';
import { SyncBadge } from '../../components/activities/SyncBadge';
import { AttachmentList } from '../../components/media/AttachmentList';
import { Avatar } from '../../components/ui/Avatar';
import { ListCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { QueryView } from '../../components/ui/QueryView';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { TopBar } from '../../components/ui/TopBar';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserContext } from '../../hooks/useUserContext';
import { useUserQuery } from '../../hooks/useUserQuery';
import {
  getRecordDetail,
  type RecordDetail,
} from '../../usecases/getRecordDetail';
import type { StackScreenProps } from '../routeTypes';
import { FailureNotice } from '../sync/FailureNotice';
import { RecordContent } from './RecordContent';

function RecordView({
  record,
  onOpenSyncCenter,
}: {
  record: RecordDetail;
  onOpenSyncCenter: () => void;
}) {
  const { t } = useTranslation();
  const { user } = useUserContext();
  const { formatNumber, formatTimestamp } = useFormatters();
  const { content, attachments, outboxRow } = record;
  const isOwn = record.userId === user.id;
  const authorName = isOwn
    ? user.displayName
    : (record.userName ?? t('reporting.record.formerMember'));
  return (
    <>
      <ListCard>
        <ListRow
          leading={<Avatar name={authorName} />}
          title={authorName}
          subtitle={formatTimestamp(record.createdAt)}
          trailing={isOwn && <SyncBadge state={record.syncState} />}
        />
      </ListCard>
      {outboxRow?.failureCause && (
        <FailureNotice
          errorCode={outboxRow.errorCode}
          action={{
            label: t('reporting.record.openSyncCenter'),
            onPress: onOpenSyncCenter,
          }}
        />
      )}
      {content.voidedAt && (
        <Notice
          tone="warning"
          icon="cancel"
          title={t('reporting.record.voided')}
          message={content.voidReason ?? ''}
        />
      )}
      {content.type === 'result' && content.template && (
        <SectionTitle title={content.template.name} />
      )}
      <RecordContent record={record} />
      {attachments.length > 0 && (
        <>
          <SectionTitle
            title={t('reporting.update.attachments')}
            detail={formatNumber(attachments.length)}
          />
          <AttachmentList attachments={attachments} />
        </>
      )}
    </>
  );
}

export function RecordDetailScreen({
  navigation,
  route,
}: StackScreenProps<'RecordDetail'>) {
  const { t } = useTranslation();
  const { recordId, recordType } = route.params;
  const query = useUserQuery(['record', recordId], context =>
    getRecordDetail(context, recordType, recordId),
  );
  return (
    <Screen
      header={
        <TopBar
          title={t(`reporting.recordTypes.${recordType}`)}
          subtitle={query.data?.activityTitle ?? undefined}
        />
      }
    >
      <ScrollContent>
        <QueryView query={query}>
          {record =>
            record ? (
              <RecordView
                record={record}
                onOpenSyncCenter={() =>
                  navigation.popTo('Tabs', { screen: 'Sync' })
                }
              />
            ) : (
              <EmptyState
                icon="file-hidden"
                title={t('reporting.record.missingTitle')}
                message={t('reporting.record.missingMessage')}
              />
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
