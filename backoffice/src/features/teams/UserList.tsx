import { Group } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { USER_ROLES } from '@waypost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '../../api/client';
import { TeamSelect } from '../../components/EntitySelects';
import { getFilterProps, OptionSelect } from '../../components/OptionSelect';
import { PagedTable } from '../../components/PagedTable';
import { SearchInput } from '../../components/SearchInput';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { PasswordLinkDialog } from './PasswordLinkDialog';
import { PhonesDialog } from './PhonesDialog';
import { useAccessCodeDialog } from './useAccessCodeDialog';
import { ActivationDialog, DeleteUserDialog } from './userActionDialogs';
import { useUserColumns } from './userColumns';
import { UserRowActions, type UserActionType } from './UserRowActions';

const DIALOGS = {
  phones: PhonesDialog,
  passwordLink: PasswordLinkDialog,
  activation: ActivationDialog,
  delete: DeleteUserDialog,
};

export function UserList({ onEdit }: { onEdit: (id: string) => void }) {
  const { t } = useTranslation();
  const { filters, setFilters, paging } = useUrlFilters([
    'search',
    'teamId',
    'role',
    'active',
  ]);
  const [action, setAction] = useState<{
    type: UserActionType;
    user: Schemas['UserSummary'];
  }>();
  const accessCode = useAccessCodeDialog();
  const columns = useUserColumns();
  const role = USER_ROLES.find(candidate => candidate === filters.role);
  const query = api.useQuery(
    'get',
    '/admin/users',
    {
      params: {
        query: {
          ...filters,
          role,
          page: paging.page,
          pageSize: paging.pageSize,
        },
      },
    },
    { placeholderData: keepPreviousData },
  );
  const ActionDialog = action && DIALOGS[action.type];

  return (
    <>
      <Group gap="sm" mb="lg">
        <SearchInput
          label={t('teams.searchPeople')}
          value={filters.search}
          onChange={search => setFilters({ search })}
        />
        <TeamSelect
          {...getFilterProps(t('common.team'), t('common.allTeams'))}
          value={filters.teamId ?? null}
          onChange={teamId => setFilters({ teamId })}
        />
        <OptionSelect
          {...getFilterProps(t('teams.user.role'), t('teams.anyRole'))}
          data={USER_ROLES.map(value => ({
            value,
            label: t(`teams.roles.${value}`),
          }))}
          value={role ?? null}
          onChange={value => setFilters({ role: value })}
        />
        <OptionSelect
          {...getFilterProps(t('common.statusLabel'), t('common.anyStatus'))}
          data={[
            { value: 'true', label: t('teams.user.active') },
            { value: 'false', label: t('teams.user.inactive') },
          ]}
          value={filters.active ?? null}
          onChange={active => setFilters({ active })}
        />
      </Group>
      <PagedTable
        label={t('teams.tabs.people')}
        query={query}
        columns={columns}
        paging={paging}
        // The unfiltered list always contains the signed-in user.
        emptyState={null}
        onRowClick={user => onEdit(user.id)}
        renderActions={user => (
          <UserRowActions
            user={user}
            onIssueCode={() => accessCode.issueCode(user.id)}
            onEdit={() => onEdit(user.id)}
            onAction={type => setAction({ type, user })}
          />
        )}
      />
      {ActionDialog && (
        <ActionDialog user={action.user} onClose={() => setAction(undefined)} />
      )}
      {accessCode.dialog}
    </>
  );
}
