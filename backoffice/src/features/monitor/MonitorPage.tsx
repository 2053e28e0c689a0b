import { Grid, Stack } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { ProjectSelect, TeamSelect } from '../../components/EntitySelects';
import { getFilterProps } from '../../components/OptionSelect';
import { PageHeader } from '../../components/PageHeader';
import { ExportMenu } from '../reports/ExportMenu';
import { DailyTimeCard } from './DailyTimeCard';
import { MapCard } from './MapCard';
import { MonitorTable } from './MonitorTable';
import { RefusalNotice } from './RefusalNotice';
import { ReviewDrawer } from './review/ReviewDrawer';
import { SummaryTiles } from './SummaryTiles';
import { TableFilters } from './TableFilters';
import { useMonitorFilters } from './useMonitorFilters';

export function MonitorPage() {
  const { t } = useTranslation();
  const monitor = useMonitorFilters();
  const { scope, setFilters, openActivityId, setOpenActivityId } = monitor;
  const listQuery = api.useQuery(
    'get',
    '/admin/monitor',
    { params: { query: monitor.listQuery } },
    { placeholderData: keepPreviousData },
  );
  const isEmpty =
    listQuery.data?.totalCount === 0 &&
    !listQuery.isPlaceholderData &&
    !monitor.paging.isFiltered;
  const hasOverview = !isEmpty && !listQuery.isLoadingError;

  return (
    <>
      <PageHeader
        title={t('monitor.title')}
        description={t('monitor.description')}
      >
        <ProjectSelect
          {...getFilterProps(t('common.project'), t('common.allProjects'))}
          value={scope.projectId ?? null}
          onChange={projectId => setFilters({ projectId, teamId: null })}
        />
        <TeamSelect
          {...getFilterProps(t('common.team'), t('common.allTeams'))}
          projectId={scope.projectId}
          value={scope.teamId ?? null}
          onChange={teamId => setFilters({ teamId })}
        />
        <ExportMenu
          filters={{
            ...monitor.filters,
            status: monitor.listQuery.status,
            screen: 'monitor',
          }}
        />
      </PageHeader>
      <Stack gap="lg">
        <RefusalNotice />
        {hasOverview && (
          <>
            <SummaryTiles scope={scope} />
            <Grid gap="lg">
              <Grid.Col span={{ base: 12, md: 7 }}>
                <DailyTimeCard monitor={monitor} />
              </Grid.Col>
              <Grid.Col span={{ base: 12, md: 5 }}>
                <MapCard
                  key={JSON.stringify(scope)}
                  scope={scope}
                  onActivityOpen={setOpenActivityId}
                />
              </Grid.Col>
            </Grid>
            <TableFilters monitor={monitor} />
          </>
        )}
        <MonitorTable monitor={monitor} query={listQuery} />
      </Stack>
      {openActivityId && (
        <ReviewDrawer
          activityId={openActivityId}
          monitor={monitor}
          page={listQuery.isPlaceholderData ? undefined : listQuery.data}
        />
      )}
    </>
  );
}
