import { Button } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { PageHeader } from '../../components/PageHeader';
import { UrlTabs, useUrlTab } from '../../components/UrlTabs';
import { useUrlParams } from '../../hooks/useUrlFilters';
import { ImportButton } from '../imports/ImportButton';
import { LinkedDialogs, NEW_ENTITY } from './LinkedDialogs';
import { TeamList } from './TeamList';
import { UserList } from './UserList';

const TABS = ['teams', 'people'] as const;

export function TeamsPage() {
  const { t } = useTranslation();
  const { setParams } = useUrlParams();
  const tab = useUrlTab(TABS);
  const isTeamsTab = tab === 'teams';
  const openForm = (id: string) =>
    setParams(isTeamsTab ? { team: id } : { person: id });
  return (
    <>
      <PageHeader
        title={t('shell.sections.teams')}
        description={t('teams.description')}
      >
        <ImportButton kind="users" />
        <Button
          leftSection={<Icon path={mdiPlus} />}
          onClick={() => openForm(NEW_ENTITY)}
        >
          {t(isTeamsTab ? 'teams.newTeam' : 'teams.user.new')}
        </Button>
      </PageHeader>
      <UrlTabs
        activeTab={tab}
        tabs={TABS.map(value => ({ value, label: t(`teams.tabs.${value}`) }))}
      >
        {isTeamsTab ? (
          <TeamList onCreate={() => openForm(NEW_ENTITY)} onEdit={openForm} />
        ) : (
          <UserList onEdit={openForm} />
        )}
      </UrlTabs>
      <LinkedDialogs />
    </>
  );
}
