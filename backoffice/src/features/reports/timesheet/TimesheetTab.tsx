import { Alert, Button, Group, Paper, Stack, Text } from '@mantine/core';
import {
  mdiCalendarClockOutline,
  mdiCloudAlertOutline,
  mdiDownload,
} from '@mdi/js';
import { keepPreviousData } from '@tanstack/react-query';
import { isCalendarDate, resolveLocale } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api, fetchClient } from '../../../api/client';
import { EmptyState } from '../../../components/EmptyState';
import { ProjectSelect } from '../../../components/EntitySelects';
import { Icon } from '../../../components/Icon';
import { NoMatches } from '../../../components/NoMatches';
import { getFilterProps } from '../../../components/OptionSelect';
import { Pager } from '../../../components/Pager';
import { QueryContent } from '../../../components/QueryContent';
import { SearchInput } from '../../../components/SearchInput';
import { usePageClamp } from '../../../hooks/usePageClamp';
import { useUrlFilters, useUrlParams } from '../../../hooks/useUrlFilters';
import { DownloadStatus } from '../download/DownloadStatus';
import { useDownload } from '../download/useDownload';
import { getCurrentMonth } from '../periods';
import { MonthStepper } from './MonthStepper';
import { TimesheetTable } from './TimesheetTable';

function NoPeople() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={mdiCalendarClockOutline}
      title={t('reports.timesheet.empty')}
      description={t('reports.timesheet.emptyHint')}
    >
      <Button component={Link} to="/teams">
        {t('reports.timesheet.openTeams')}
      </Button>
    </EmptyState>
  );
}

export function TimesheetTab() {
  const { t, i18n } = useTranslation();
  const { params, setParams } = useUrlParams();
  const { filters, setFilters, paging } = useUrlFilters([
    'projectId',
    'search',
  ]);
  const urlMonth = params.get('month') ?? '';
  const month = isCalendarDate(`${urlMonth}-01`) ? urlMonth : getCurrentMonth();
  const { page, pageSize } = paging;
  const query = api.useQuery(
    'get',
    '/admin/reports/timesheet',
    { params: { query: { ...filters, month, page, pageSize } } },
    { placeholderData: keepPreviousData },
  );
  usePageClamp(paging, query.data?.totalCount);
  const download = useDownload();
  const incompleteCount = query.data?.incompleteCount ?? 0;

  function handleDownload() {
    const locale = resolveLocale([i18n.language]);
    download.startDownload(options =>
      fetchClient.GET('/admin/reports/timesheet/file', {
        ...options,
        params: { query: { ...filters, month, locale } },
      }),
    );
  }

  return (
    <Stack gap="md">
      <Group gap="sm">
        <MonthStepper
          month={month}
          onChange={value => setParams({ month: value })}
        />
        <SearchInput
          label={t('reports.timesheet.search')}
          value={filters.search}
          onChange={search => setFilters({ search })}
        />
        <ProjectSelect
          {...getFilterProps(t('common.project'), t('common.allProjects'))}
          value={filters.projectId ?? null}
          onChange={projectId => setFilters({ projectId })}
        />
        <Button
          ms="auto"
          leftSection={<Icon path={mdiDownload} />}
          loading={download.isPending}
          disabled={!query.data?.totalCount}
          onClick={handleDownload}
        >
          {t('reports.timesheet.download')}
        </Button>
      </Group>
      <DownloadStatus download={download} />
      {incompleteCount > 0 && (
        <Alert
          color="warning"
          p="md"
          role="status"
          icon={<Icon path={mdiCloudAlertOutline} />}
        >
          {t('reports.timesheet.incompleteCount', { count: incompleteCount })}
        </Alert>
      )}
      <Paper withBorder style={{ overflow: 'hidden' }}>
        <QueryContent query={query}>
          {timesheet => {
            if (timesheet.totalCount === 0) {
              return paging.isFiltered ? (
                <NoMatches onClearFilters={paging.clearFilters} />
              ) : (
                <NoPeople />
              );
            }
            return (
              <>
                <TimesheetTable
                  timesheet={timesheet}
                  isStale={query.isPlaceholderData}
                />
                <Pager
                  page={page}
                  pageSize={pageSize}
                  totalCount={timesheet.totalCount}
                  onPageChange={paging.setPage}
                />
              </>
            );
          }}
        </QueryContent>
      </Paper>
      {Boolean(query.data?.totalCount) && (
        <Text c="dimmed" size="xs">
          {t('reports.timesheet.legend')}
        </Text>
      )}
    </Stack>
  );
}
