import { Text } from '@mantine/core';
import { mdiAccountOffOutline } from '@mdi/js';
import type { DataTableColumn } from 'mantine-datatable';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/client';
import { ToneChip } from '../../components/ToneChip';
import { useFormatters } from '../../hooks/useFormatters';
import { PersonLabel } from './PersonLabel';
import { SyncStatus } from './SyncStatus';

type User = Schemas['UserSummary'];

function PhoneCell({ user }: { user: User }) {
  const { t } = useTranslation();
  if (!user.active) {
    return (
      <ToneChip tone="neutral" icon={mdiAccountOffOutline}>
        {t('teams.user.inactive')}
      </ToneChip>
    );
  }
  return user.phoneCount > 0 ? (
    <SyncStatus lastSyncAt={user.lastSyncAt} unsentCount={user.unsentCount} />
  ) : (
    <Text c="dimmed">{t('teams.phones.none')}</Text>
  );
}

export function useUserColumns(): DataTableColumn<User>[] {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  return [
    {
      accessor: 'displayName',
      title: t('teams.user.name'),
      render: user => <PersonLabel person={user} />,
    },
    {
      accessor: 'role',
      title: t('teams.user.role'),
      noWrap: true,
      visibleMediaQuery: ({ breakpoints }) => `(min-width: ${breakpoints.md})`,
      render: ({ role }) => t(`teams.roles.${role}`),
    },
    {
      accessor: 'teamNames',
      title: t('teams.tabs.teams'),
      visibleMediaQuery: ({ breakpoints }) => `(min-width: ${breakpoints.lg})`,
      render: ({ teamNames }) => (
        <Text
          truncate
          maw="14vw"
          c={teamNames.length > 0 ? undefined : 'dimmed'}
          title={formatList(teamNames)}
        >
          {formatList(teamNames) || t('teams.user.noTeam')}
        </Text>
      ),
    },
    {
      accessor: 'lastSyncAt',
      title: t('teams.phones.phone'),
      render: user => <PhoneCell user={user} />,
    },
  ];
}
