import { Button, Group, Menu } from '@mantine/core';
import {
  mdiAccountGroupOutline,
  mdiAccountMultipleOutline,
  mdiContentCopy,
  mdiDeleteOutline,
  mdiPencilOutline,
  mdiQrcode,
} from '@mdi/js';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api, type Schemas } from '../../api/client';
import { EmptyState } from '../../components/EmptyState';
import { ProjectSelect } from '../../components/EntitySelects';
import { Icon } from '../../components/Icon';
import { getFilterProps } from '../../components/OptionSelect';
import { PagedTable } from '../../components/PagedTable';
import { RowMenu } from '../../components/RowMenu';
import { SearchInput } from '../../components/SearchInput';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { NextStepBanner } from '../onboarding/NextStepBanner';
import { CopyTeamDialog, DeleteTeamDialog } from './teamActionDialogs';
import { useTeamColumns } from './teamColumns';

type Team = Schemas['Team'];

const DIALOGS = {
  copy: CopyTeamDialog,
  delete: DeleteTeamDialog,
};

interface TeamListProps {
  onCreate: () => void;
  onEdit: (id: string) => void;
}

export function TeamList({ onCreate, onEdit }: TeamListProps) {
  const { t } = useTranslation();
  const { filters, setFilters, paging } = useUrlFilters([
    'search',
    'projectId',
  ]);
  const [action, setAction] = useState<{
    type: keyof typeof DIALOGS;
    team: Team;
  }>();
  const columns = useTeamColumns();
  const query = api.useQuery(
    'get',
    '/admin/teams',
    {
      params: {
        query: { ...filters, page: paging.page, pageSize: paging.pageSize },
      },
    },
    { placeholderData: keepPreviousData },
  );
  const ActionDialog = action && DIALOGS[action.type];

  function renderActions(team: Team) {
    return (
      <>
        <Button
          component={Link}
          to={`/teams/${team.id}/codes`}
          size="xs"
          variant="default"
          leftSection={<Icon path={mdiQrcode} size="sm" />}
        >
          {t('teams.sheet.action')}
        </Button>
        <RowMenu name={team.name}>
          <Menu.Item
            leftSection={<Icon path={mdiPencilOutline} />}
            onClick={() => onEdit(team.id)}
          >
            {t('common.edit')}
          </Menu.Item>
          <Menu.Item
            component={Link}
            to={`/teams?tab=people&teamId=${team.id}`}
            leftSection={<Icon path={mdiAccountMultipleOutline} />}
          >
            {t('teams.showMembers')}
          </Menu.Item>
          <Menu.Item
            leftSection={<Icon path={mdiContentCopy} />}
            onClick={() => setAction({ type: 'copy', team })}
          >
            {t('teams.copy.action')}
          </Menu.Item>
          <Menu.Item
            color="error"
            leftSection={<Icon path={mdiDeleteOutline} />}
            onClick={() => setAction({ type: 'delete', team })}
          >
            {t('common.delete')}
          </Menu.Item>
        </RowMenu>
      </>
    );
  }

  return (
    <>
      <NextStepBanner />
      <Group gap="sm" mb="lg">
        <SearchInput
          label={t('teams.searchTeams')}
          value={filters.search}
          onChange={search => setFilters({ search })}
        />
        <ProjectSelect
          {...getFilterProps(t('common.project'), t('common.allProjects'))}
          value={filters.projectId ?? null}
          onChange={projectId => setFilters({ projectId })}
        />
      </Group>
      <PagedTable
        label={t('teams.tabs.teams')}
        query={query}
        columns={columns}
        paging={paging}
        renderActions={renderActions}
        onRowClick={team => onEdit(team.id)}
        emptyState={
          <EmptyState
            icon={mdiAccountGroupOutline}
            title={t('teams.emptyTitle')}
            description={t('teams.emptyDescription')}
          >
            <Button variant="light" onClick={onCreate}>
              {t('teams.createFirstTeam')}
            </Button>
          </EmptyState>
        }
      />
      {ActionDialog && (
        <ActionDialog team={action.team} onClose={() => setAction(undefined)} />
      )}
    </>
  );
}
