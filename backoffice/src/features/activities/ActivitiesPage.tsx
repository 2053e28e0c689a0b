import { Button } from '@mantine/core';
import { mdiClipboardTextOutline, mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/client';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { PagedTable } from '../../components/PagedTable';
import { PageHeader } from '../../components/PageHeader';
import { useUrlParams } from '../../hooks/useUrlFilters';
import { ImportButton } from '../imports/ImportButton';
import { NextStepBanner } from '../onboarding/NextStepBanner';
import { Onboarding } from '../onboarding/Onboarding';
import { ExportMenu } from '../reports/ExportMenu';
import { ActivityFilters } from './ActivityFilters';
import { ActivityRowMenu } from './ActivityRowMenu';
import { BulkActionBar } from './bulk/BulkActionBar';
import { BULK_DIALOGS, type BulkAction } from './bulk/bulkDialogs';
import { EditActivityDialog } from './form/EditActivityDialog';
import { NewActivityDialog } from './form/NewActivityDialog';
import { useActivityColumns } from './useActivityColumns';
import { useActivityList } from './useActivityList';

type Activity = Schemas['Activity'];

export function ActivitiesPage() {
  const { t } = useTranslation();
  const list = useActivityList();
  const { query, filters, selection } = list;
  const { params, setParams } = useUrlParams();
  const [bulkRequest, setBulkRequest] = useState<{
    action: BulkAction;
    activityIds: string[];
  }>();
  const BulkDialog = bulkRequest && BULK_DIALOGS[bulkRequest.action];
  const openId = params.get('activity');
  const rows = query.data?.items ?? [];

  const openActivity = ({ id }: Pick<Activity, 'id'>) =>
    setParams({ activity: id });
  const closeActivity = () => setParams({ activity: null });
  const columns = useActivityColumns(openActivity);

  function findSharedProjectId(activityIds: string[]) {
    const projectIds = new Set(
      activityIds.map(id => rows.find(row => row.id === id)?.projectId),
    );
    return projectIds.size === 1 ? [...projectIds][0] : undefined;
  }

  const createButton = (
    <Button
      leftSection={<Icon path={mdiPlus} />}
      onClick={() => openActivity({ id: 'new' })}
    >
      {t('activities.new')}
    </Button>
  );

  return (
    <>
      <PageHeader
        title={t('activities.title')}
        description={t('activities.description')}
      >
        <ExportMenu filters={filters} />
        <ImportButton kind="activities" projectId={filters.projectId} />
        {createButton}
      </PageHeader>
      {rows.length > 0 && <NextStepBanner />}
      <ActivityFilters filters={filters} setFilters={list.setFilters} />
      <PagedTable
        label={t('activities.title')}
        query={query}
        columns={columns}
        paging={list.paging}
        sort={list.sort}
        selection={{ ...selection, getRowName: ({ title }) => title }}
        toolbar={
          <BulkActionBar
            list={list}
            onAction={action =>
              setBulkRequest({ action, activityIds: [...selection.ids] })
            }
          />
        }
        renderActions={activity => (
          <ActivityRowMenu
            activity={activity}
            onEdit={() => openActivity(activity)}
            onAction={action =>
              setBulkRequest({ action, activityIds: [activity.id] })
            }
          />
        )}
        emptyState={
          <Onboarding
            fallback={
              <EmptyState
                icon={mdiClipboardTextOutline}
                title={t('activities.empty')}
                description={t('activities.emptyHint')}
              >
                {createButton}
              </EmptyState>
            }
          />
        }
      />
      {openId === 'new' && (
        <NewActivityDialog filters={filters} onClose={closeActivity} />
      )}
      {openId && openId !== 'new' && (
        <EditActivityDialog
          key={openId}
          id={openId}
          listedActivity={rows.find(({ id }) => id === openId)}
          onClose={closeActivity}
        />
      )}
      {BulkDialog && (
        <BulkDialog
          activityIds={bulkRequest.activityIds}
          projectId={
            filters.projectId ?? findSharedProjectId(bulkRequest.activityIds)
          }
          onDone={selection.clear}
          onClose={() => setBulkRequest(undefined)}
        />
      )}
    </>
  );
}
