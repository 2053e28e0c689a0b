import { mdiImageMultipleOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { EmptyState } from '../../../components/EmptyState';
import { AttachmentGrid } from './AttachmentGrid';
import { PagedContent } from './PagedContent';

const PAGE_SIZE = 48;

export function MediaTab({ activityId }: { activityId: string }) {
  const { t } = useTranslation();
  const [page, setPage] = useState(1);
  const query = api.useQuery('get', '/admin/activities/{id}/attachments', {
    params: {
      path: { id: activityId },
      query: { page, pageSize: PAGE_SIZE },
    },
  });
  return (
    <PagedContent
      query={query}
      page={page}
      pageSize={PAGE_SIZE}
      onPageChange={setPage}
      emptyState={
        <EmptyState
          icon={mdiImageMultipleOutline}
          title={t('monitor.review.empty.media')}
          description={t('monitor.review.empty.hint')}
        />
      }
    >
      {attachments => <AttachmentGrid attachments={attachments} />}
    </PagedContent>
  );
}
