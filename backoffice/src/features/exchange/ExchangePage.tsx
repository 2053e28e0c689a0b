import { Button } from '@mantine/core';
import { mdiOpenInNew } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { PageHeader } from '../../components/PageHeader';
import { UrlTabs, useUrlTab } from '../../components/UrlTabs';
import { ApiKeysTab } from './ApiKeysTab';
import { ExchangeLogTab } from './ExchangeLogTab';
import { IatiTab } from './IatiTab';

const TABS = ['keys', 'iati', 'log'] as const;

export function ExchangePage() {
  const { t } = useTranslation();
  const tab = useUrlTab(TABS);
  return (
    <>
      <PageHeader
        title={t('shell.sections.exchange')}
        description={t('exchange.description')}
      >
        <Button
          component="a"
          href="/openapi.json"
          target="_blank"
          variant="default"
          leftSection={<Icon path={mdiOpenInNew} size="sm" />}
        >
          {t('exchange.openApi')}
        </Button>
      </PageHeader>
      <UrlTabs
        activeTab={tab}
        tabs={TABS.map(value => ({
          value,
          label: t(`exchange.tabs.${value}`),
        }))}
      >
        {tab === 'keys' && <ApiKeysTab />}
        {tab === 'iati' && <IatiTab />}
        {tab === 'log' && <ExchangeLogTab />}
      </UrlTabs>
    </>
  );
}
