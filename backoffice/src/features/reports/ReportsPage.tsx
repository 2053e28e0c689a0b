import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/PageHeader';
import { UrlTabs, useUrlTab } from '../../components/UrlTabs';
import { ProjectReportTab } from './projectReport/ProjectReportTab';
import { ResultsTab } from './results/ResultsTab';
import { TimesheetTab } from './timesheet/TimesheetTab';

const TAB_NAMES = ['timesheet', 'results', 'project'] as const;
const TAB_COMPONENTS = {
  timesheet: TimesheetTab,
  results: ResultsTab,
  project: ProjectReportTab,
};

export function ReportsPage() {
  const { t } = useTranslation();
  const activeTab = useUrlTab(TAB_NAMES);
  const Tab = TAB_COMPONENTS[activeTab];
  return (
    <>
      <PageHeader
        title={t('reports.title')}
        description={t('reports.description')}
      />
      <UrlTabs
        activeTab={activeTab}
        tabs={TAB_NAMES.map(value => ({
          value,
          label: t(`reports.tabs.${value}`),
        }))}
      >
        <Tab />
      </UrlTabs>
    </>
  );
}
