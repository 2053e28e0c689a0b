import { Box, Button, Group, Text, Title } from '@mantine/core';
import { mdiMessageImageOutline } from '@mdi/js';
import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { EmptyState } from '../../../components/EmptyState';
import { Pager } from '../../../components/Pager';
import { QueryContent } from '../../../components/QueryContent';
import { usePageClamp } from '../../../hooks/usePageClamp';
import type { Paging } from '../../../hooks/useUrlFilters';
import type { Period } from '../periods';
import classes from './projectReport.module.css';
import { UpdateChoice } from './UpdateChoice';
import type { ReportDraft } from './useReportDraft';

interface UpdatePickerProps {
  scope: Period & { projectId: string };
  paging: Paging;
  draft: ReportDraft;
}

export function UpdatePicker({ scope, paging, draft }: UpdatePickerProps) {
  const { t } = useTranslation();
  const { page, pageSize } = paging;
  const query = api.useQuery(
    'get',
    '/admin/reports/updates',
    { params: { query: { ...scope, page, pageSize } } },
    { placeholderData: keepPreviousData },
  );
  usePageClamp(paging, query.data?.totalCount);
  return (
    <QueryContent query={query}>
      {({ items, totalCount, ...limits }) => (
        <>
          <Group justify="space-between" gap="sm" p="lg">
            <Box>
              <Title order={2}>{t('reports.project.updates')}</Title>
              <Text c="dimmed" aria-live="polite">
                {t('reports.project.selection', {
                  updateCount: draft.updateIds.length,
                  photoCount: draft.photoIds.length,
                  ...limits,
                })}
              </Text>
            </Box>
            {draft.updateIds.length > 0 && (
              <Button variant="subtle" size="xs" onClick={draft.clearSelection}>
                {t('common.clearSelection')}
              </Button>
            )}
          </Group>
          {totalCount === 0 ? (
            <EmptyState
              icon={mdiMessageImageOutline}
              tone="neutral"
              title={t('reports.project.noUpdates')}
              description={t('reports.project.noUpdatesHint')}
            />
          ) : (
            <>
              <ul key={page} className={classes.list}>
                {items.map(update => (
                  <UpdateChoice
                    key={update.id}
                    update={update}
                    draft={draft}
                    limits={limits}
                  />
                ))}
              </ul>
              <Pager
                page={page}
                pageSize={pageSize}
                totalCount={totalCount}
                onPageChange={paging.setPage}
              />
            </>
          )}
        </>
      )}
    </QueryContent>
  );
}
