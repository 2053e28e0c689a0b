import { Button, Menu, useMatches } from '@mantine/core';
import { mdiChartBoxOutline, mdiCheck } from '@mdi/js';
import type { UseQueryResult } from '@tanstack/react-query';
import { isActionAllowed } from '@waypost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api, type Schemas } from '../../api/client';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { PagedTable } from '../../components/PagedTable';
import { RowMenu } from '../../components/RowMenu';
import { SelectionBar } from '../../components/SelectionBar';
import { useNotify } from '../../hooks/useNotify';
import { useSelection } from '../../hooks/useSelection';
import { Onboarding } from '../onboarding/Onboarding';
import { CompleteDialog } from './CompleteDialog';
import { useMonitorColumns } from './useMonitorColumns';
import type { MonitorFilters } from './useMonitorFilters';

type Activity = Schemas['MonitoredActivity'];

export interface MonitorListPage {
  items: Activity[];
  totalCount: number;
}

interface MonitorTableProps {
  monitor: MonitorFilters;
  query: UseQueryResult<MonitorListPage, unknown>;
}

export function MonitorTable({ monitor, query }: MonitorTableProps) {
  const { t } = useTranslation();
  const { setOpenActivityId } = monitor;
  const columns = useMonitorColumns(setOpenActivityId);
  const hasRoomForButton = useMatches(
    { base: false, md: true },
    { getInitialValueInEffect: false },
  );
  const selection = useSelection(monitor.filters);
  const { notifySuccess, notifyError } = useNotify();
  const reopen = api.useMutation('post', '/admin/activities/{id}/reopen', {
    onSuccess: () =>
      notifySuccess(t('monitor.reopen.done'), t('monitor.reopen.detail')),
    onError: notifyError,
  });
  const [completion, setCompletion] = useState<{
    activityIds: string[];
    title?: string;
  }>();

  function renderActions({ id, title, status }: Activity) {
    const openCompleteDialog = () =>
      setCompletion({ activityIds: [id], title });
    if (status === 'completion_requested' && hasRoomForButton) {
      return (
        <Button
          size="xs"
          leftSection={<Icon path={mdiCheck} size="sm" />}
          onClick={openCompleteDialog}
        >
          {t('monitor.complete.action')}
        </Button>
      );
    }
    return (
      <RowMenu name={title}>
        <Menu.Item onClick={() => setOpenActivityId(id)}>
          {t('monitor.review.open')}
        </Menu.Item>
        {isActionAllowed(status, 'complete') && (
          <Menu.Item onClick={openCompleteDialog}>
            {t('monitor.complete.action')}
          </Menu.Item>
        )}
        {isActionAllowed(status, 'reopen') && (
          <Menu.Item
            onClick={() => reopen.mutate({ params: { path: { id } } })}
          >
            {t('monitor.reopen.action')}
          </Menu.Item>
        )}
      </RowMenu>
    );
  }

  return (
    <>
      <PagedTable
        label={t('monitor.tableLabel')}
        query={query}
        columns={columns}
        paging={monitor.paging}
        selection={{ ...selection, getRowName: activity => activity.title }}
        onRowClick={activity => setOpenActivityId(activity.id)}
        renderActions={renderActions}
        toolbar={
          <SelectionBar selection={selection}>
            <Button
              size="xs"
              leftSection={<Icon path={mdiCheck} size="sm" />}
              onClick={() => setCompletion({ activityIds: [...selection.ids] })}
            >
              {t('monitor.complete.action')}
            </Button>
          </SelectionBar>
        }
        emptyState={
          <Onboarding
            fallback={
              <EmptyState
                icon={mdiChartBoxOutline}
                title={t('monitor.empty.title')}
                description={t('monitor.empty.description')}
              >
                <Button component={Link} to="/activities">
                  {t('monitor.empty.action')}
                </Button>
              </EmptyState>
            }
          />
        }
      />
      {completion && (
        <CompleteDialog
          {...completion}
          onCompleted={() => selection.replacePage(completion.activityIds, [])}
          onClose={() => setCompletion(undefined)}
        />
      )}
    </>
  );
}
