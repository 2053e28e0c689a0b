import { Box } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/PageHeader';
import { UrlTabs, useUrlTab } from '../../components/UrlTabs';
import { AccountSettings } from './AccountSettings';
import { AuditLogList } from './AuditLogList';
import { OrganisationSettings } from './OrganisationSettings';

const TABS = ['organisation', 'account', 'audit'] as const;
const MAX_FORM_WIDTH = '110ch';

export function SettingsPage() {
  const { t } = useTranslation();
  const tab = useUrlTab(TABS);
  return (
    <>
      <PageHeader
        title={t('shell.sections.settings')}
        description={t('settings.description')}
      />
      <UrlTabs
        activeTab={tab}
        tabs={TABS.map(value => ({
          value,
          label: t(`settings.tabs.${value}`),
        }))}
      >
        {tab === 'audit' ? (
          <AuditLogList />
        ) : (
          <Box maw={MAX_FORM_WIDTH}>
            {tab === 'account' ? <AccountSettings /> : <OrganisationSettings />}
          </Box>
        )}
      </UrlTabs>
    </>
  );
}
