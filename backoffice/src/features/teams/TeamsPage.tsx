import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { Icon } from '../../components/Icon';
import { PageHeader } from '../../components/PageHeader';
import { UrlTabs, useUrlTab } from '../../components/UrlTabs';
import { TeamDialog } from './TeamDialog';
import { TeamList } from './TeamList';
import { UserDialog } from './UserDialog';
import { UserList } from './UserList';

const TABS = ['teams', 'people'] as const;

export function TeamsPage() {
  const { t } = useTranslation();
  const [params] = useSearchParams();
  const tab = useUrlTab(TABS);
  const [isCreating, { open, close }] = useDisclosure();
  const isTeamsTab = tab === 'teams';
  return (
    <>
      <PageHeader
        title={t('shell.sections.teams')}
        description={t('teams.description')}
      >
        <Button leftSection={<Icon path={mdiPlus} />} onClick={open}>
          {t(isTeamsTab ? 'teams.newTeam' : 'teams.user.new')}
        </Button>
      </PageHeader>
      <UrlTabs
        activeTab={tab}
        tabs={TABS.map(value => ({ value, label: t(`teams.tabs.${value}`) }))}
      >
        {isTeamsTab ? <TeamList onCreate={open} /> : <UserList />}
      </UrlTabs>
      {isCreating && isTeamsTab && (
        <TeamDialog
          defaultProjectId={params.get('projectId') ?? undefined}
          onClose={close}
        />
      )}
      {isCreating && !isTeamsTab && <UserDialog onClose={close} />}
    </>
  );
}
