import {
  Button,
  Group,
  Paper,
  SegmentedControl,
  SimpleGrid,
} from '@mantine/core';
import { mdiArchiveOutline, mdiFolderOutline, mdiPlus } from '@mdi/js';
import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { NoMatches } from '../../components/NoMatches';
import { PageHeader } from '../../components/PageHeader';
import { Pager } from '../../components/Pager';
import { QueryContent } from '../../components/QueryContent';
import { SearchInput } from '../../components/SearchInput';
import { CardsSkeleton } from '../../components/Skeletons';
import { usePageClamp } from '../../hooks/usePageClamp';
import { useUrlFilters, useUrlParams } from '../../hooks/useUrlFilters';
import { NextStepBanner } from '../onboarding/NextStepBanner';
import { Onboarding } from '../onboarding/Onboarding';
import { ProjectCard } from './ProjectCard';
import { ProjectDialog } from './ProjectDialog';
import { ProjectMenu } from './ProjectMenu';
import { useProjectActions } from './useProjectActions';

const PAGE_SIZE = 24;
const GRID_COLUMNS = { base: 1, sm: 2, lg: 3 };

export function ProjectsPage() {
  const { t } = useTranslation();
  const { params, setParams } = useUrlParams();
  const { filters, setFilters, paging } = useUrlFilters(['search'], PAGE_SIZE);
  const { page, pageSize } = paging;
  const isArchived = params.get('archived') === 'true';
  const { startAction, actionDialog } = useProjectActions();
  const query = api.useQuery(
    'get',
    '/admin/project-progress',
    {
      params: {
        query: { ...filters, archived: String(isArchived), page, pageSize },
      },
    },
    { placeholderData: keepPreviousData },
  );
  usePageClamp(paging, query.data?.totalCount);

  const createButton = (
    <Button
      leftSection={<Icon path={mdiPlus} />}
      onClick={() => setParams({ project: 'new' })}
    >
      {t('projects.new')}
    </Button>
  );

  function renderEmptyState() {
    if (paging.isFiltered) {
      return <NoMatches onClearFilters={paging.clearFilters} />;
    }
    return isArchived ? (
      <EmptyState
        icon={mdiArchiveOutline}
        tone="neutral"
        title={t('projects.noArchived')}
        description={t('projects.archive.hint')}
      />
    ) : (
      <Onboarding
        fallback={
          <EmptyState
            icon={mdiFolderOutline}
            title={t('projects.empty')}
            description={t('onboarding.project.hint')}
          >
            {createButton}
          </EmptyState>
        }
      />
    );
  }

  return (
    <>
      <PageHeader
        title={t('projects.title')}
        description={t('projects.description')}
      >
        {createButton}
      </PageHeader>
      {Boolean(query.data?.totalCount) && <NextStepBanner />}
      <Group gap="sm" mb="lg" role="search">
        <SearchInput
          label={t('projects.search')}
          value={filters.search}
          onChange={search => setFilters({ search })}
        />
        <SegmentedControl
          aria-label={t('common.statusLabel')}
          data={[
            { value: 'false', label: t('projects.activeFilter') },
            { value: 'true', label: t('projects.archivedFilter') },
          ]}
          value={String(isArchived)}
          onChange={archived => setParams({ archived, page: null })}
        />
      </Group>
      <QueryContent
        query={query}
        skeleton={<CardsSkeleton cardCount={6} cols={GRID_COLUMNS} />}
      >
        {({ items, totalCount }) =>
          totalCount === 0 ? (
            <Paper withBorder>{renderEmptyState()}</Paper>
          ) : (
            <>
              <SimpleGrid cols={GRID_COLUMNS} spacing="lg" mb="sm">
                {items.map(project => (
                  <ProjectCard
                    key={project.id}
                    project={project}
                    menu={
                      <ProjectMenu project={project} onAction={startAction} />
                    }
                  />
                ))}
              </SimpleGrid>
              {totalCount > pageSize && (
                <Pager
                  page={page}
                  pageSize={pageSize}
                  totalCount={totalCount}
                  onPageChange={paging.setPage}
                />
              )}
            </>
          )
        }
      </QueryContent>
      {params.get('project') === 'new' && (
        <ProjectDialog onClose={() => setParams({ project: null })} />
      )}
      {actionDialog}
    </>
  );
}
