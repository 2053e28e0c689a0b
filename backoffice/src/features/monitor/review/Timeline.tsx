import { Stack } from '@mantine/core';
import {
  mdiClipboardTextOutline,
  mdiClockOutline,
  mdiTimelineTextOutline,
} from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '../../../api/client';
import { EmptyState } from '../../../components/EmptyState';
import { PagedContent } from './PagedContent';
import { ReasonDialog } from './ReasonDialog';
import { TimelineEntry, type FieldRecord } from './TimelineEntry';

const PAGE_SIZE = 30;

const EMPTY_ICONS = {
  all: mdiTimelineTextOutline,
  time_entry: mdiClockOutline,
  result: mdiClipboardTextOutline,
};

interface TimelineProps {
  activity: Schemas['ActivityReview'];
  type?: 'time_entry' | 'result';
}

export function Timeline({ activity, type }: TimelineProps) {
  const { t } = useTranslation();
  const [page, setPage] = useState(1);
  const [recordToVoid, setRecordToVoid] = useState<FieldRecord>();
  const query = api.useQuery('get', '/admin/activities/{id}/timeline', {
    params: {
      path: { id: activity.id },
      query: { type, page, pageSize: PAGE_SIZE },
    },
  });
  const voiding = api.useMutation('post', '/admin/records/{id}/void');
  const emptyKey = type ?? 'all';

  return (
    <>
      <PagedContent
        query={query}
        page={page}
        pageSize={PAGE_SIZE}
        onPageChange={setPage}
        emptyState={
          <EmptyState
            icon={EMPTY_ICONS[emptyKey]}
            title={t(`monitor.review.empty.${emptyKey}`)}
            description={t('monitor.review.empty.hint')}
          />
        }
      >
        {items => (
          <Stack gap="lg">
            {items.map(item => (
              <TimelineEntry
                key={item.type + item.id}
                item={item}
                organisationLocale={activity.organisationLocale}
                onVoid={setRecordToVoid}
              />
            ))}
          </Stack>
        )}
      </PagedContent>
      {recordToVoid && (
        <ReasonDialog
          action="void"
          onSubmit={({ reason }) =>
            voiding.mutateAsync({
              params: { path: { id: recordToVoid.id } },
              body: { recordType: recordToVoid.type, reason },
            })
          }
          onClose={() => setRecordToVoid(undefined)}
        />
      )}
    </>
  );
}
