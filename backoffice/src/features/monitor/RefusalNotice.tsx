import { Alert, Button, Group, Text } from '@mantine/core';
import { mdiCloudAlertOutline } from '@mdi/js';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { Icon } from '../../components/Icon';
import { RefusalDialog } from './RefusalDialog';

const PAGE_SIZE = 20;

/** Announces the open refusals of one activity, or of the organisation without `activityId`. */
export function RefusalNotice({ activityId }: { activityId?: string }) {
  const { t } = useTranslation();
  const [page, setPage] = useState<number | null>(null);
  const { data } = api.useQuery(
    'get',
    '/admin/monitor/refusals',
    { params: { query: { activityId, page: page ?? 1, pageSize: PAGE_SIZE } } },
    { placeholderData: keepPreviousData },
  );
  const totalCount = data?.totalCount ?? 0;
  const lastPage = Math.ceil(totalCount / PAGE_SIZE);
  if (page !== null && page > lastPage) {
    setPage(lastPage || null);
  }
  if (!data || totalCount === 0) {
    return null;
  }
  return (
    <>
      <Alert color="error" px="md" py="sm" role="status">
        <Group gap="sm" wrap="nowrap">
          <Icon path={mdiCloudAlertOutline} />
          <Text flex={1}>
            <b>{t('monitor.refusals.notice', { count: totalCount })}</b>{' '}
            {t('monitor.refusals.kept')}
          </Text>
          <Button size="xs" variant="default" onClick={() => setPage(1)}>
            {t('monitor.refusals.show')}
          </Button>
        </Group>
      </Alert>
      {page !== null && (
        <RefusalDialog
          refusals={data.items}
          pager={{
            page,
            pageSize: PAGE_SIZE,
            totalCount,
            onPageChange: setPage,
          }}
          onClose={() => setPage(null)}
        />
      )}
    </>
  );
}
