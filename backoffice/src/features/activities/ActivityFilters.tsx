import { Group } from '@mantine/core';
import { ACTIVITY_STATUSES } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import {
  ProjectSelect,
  TeamSelect,
  TemplateSelect,
} from '../../components/EntitySelects';
import { getFilterProps, OptionSelect } from '../../components/OptionSelect';
import { SearchInput } from '../../components/SearchInput';
import { DateRangeFilter } from './DateRangeFilter';
import type { ActivityList } from './useActivityList';

export function ActivityFilters({
  filters,
  setFilters,
}: Pick<ActivityList, 'filters' | 'setFilters'>) {
  const { t } = useTranslation();
  return (
    <Group gap="sm" mb="lg" role="search">
      <SearchInput
        label={t('activities.search')}
        value={filters.search}
        onChange={search => setFilters({ search })}
      />
      <ProjectSelect
        {...getFilterProps(t('common.project'), t('common.allProjects'))}
        value={filters.projectId ?? null}
        onChange={projectId => setFilters({ projectId, teamId: null })}
      />
      <TeamSelect
        {...getFilterProps(t('common.team'), t('common.allTeams'))}
        projectId={filters.projectId}
        value={filters.teamId ?? null}
        onChange={teamId => setFilters({ teamId })}
      />
      {filters.templateId && (
        <TemplateSelect
          {...getFilterProps(t('common.template'), t('common.template'))}
          value={filters.templateId}
          onChange={templateId => setFilters({ templateId })}
        />
      )}
      <OptionSelect
        {...getFilterProps(t('common.statusLabel'), t('common.anyStatus'))}
        data={ACTIVITY_STATUSES.map(status => ({
          value: status,
          label: t(`common.status.${status}`),
        }))}
        value={filters.status ?? null}
        onChange={status => setFilters({ status })}
      />
      <DateRangeFilter value={filters} onChange={setFilters} />
    </Group>
  );
}
