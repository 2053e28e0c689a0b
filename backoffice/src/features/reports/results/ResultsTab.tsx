import { Box, Group, Paper, Stack } from '@mantine/core';
import { mdiChartBoxOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { EmptyState } from '../../../components/EmptyState';
import {
  ProjectSelect,
  TemplateSelect,
} from '../../../components/EntitySelects';
import { NoMatches } from '../../../components/NoMatches';
import { QueryContent } from '../../../components/QueryContent';
import { CardsSkeleton } from '../../../components/Skeletons';
import { ExportMenu } from '../ExportMenu';
import { PeriodFields } from '../PeriodFields';
import { useReportScope } from '../useReportScope';
import { TemplateTotalsCard } from './TemplateTotalsCard';

export function ResultsTab() {
  const { t } = useTranslation();
  const { filters, setFilters, paging, period, isValid } = useReportScope();
  const scope = { ...filters, ...period };
  const query = api.useQuery(
    'get',
    '/admin/reports/results',
    { params: { query: scope } },
    { enabled: isValid },
  );
  const emptyState = paging.isFiltered ? (
    <NoMatches onClearFilters={paging.clearFilters} />
  ) : (
    <EmptyState
      icon={mdiChartBoxOutline}
      title={t('reports.results.empty')}
      description={t('reports.results.emptyHint')}
    />
  );
  return (
    <Stack gap="lg">
      <Group gap="sm" align="flex-end">
        <Group gap="sm" align="flex-start" flex={1}>
          <ProjectSelect
            label={t('common.project')}
            placeholder={t('common.allProjects')}
            className="filter-select"
            clearable
            value={filters.projectId ?? null}
            onChange={projectId => setFilters({ projectId })}
          />
          <TemplateSelect
            label={t('common.template')}
            placeholder={t('reports.results.allTemplates')}
            className="filter-select"
            clearable
            value={filters.templateId ?? null}
            onChange={templateId => setFilters({ templateId })}
          />
          <PeriodFields value={period} onChange={setFilters} />
        </Group>
        <Box>
          <ExportMenu dataset="results" filters={scope} />
        </Box>
      </Group>
      {isValid && (
        <QueryContent
          query={query}
          skeleton={<CardsSkeleton cardCount={3} cols={1} />}
        >
          {({ templates }) =>
            templates.length === 0 ? (
              <Paper withBorder>{emptyState}</Paper>
            ) : (
              templates.map(totals => (
                <TemplateTotalsCard key={totals.templateId} totals={totals} />
              ))
            )
          }
        </QueryContent>
      )}
    </Stack>
  );
}
