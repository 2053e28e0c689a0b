import { useTranslation } from 'react-i18next';
import { ProjectCard } from '../../components/activities/progress/ProjectCard';
import { RecentDaysCard } from '../../components/activities/progress/RecentDaysCard';
import { SyncedList } from '../../components/activities/SyncedList';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { TopBar } from '../../components/ui/TopBar';
import { useProgress } from '../../hooks/useProgress';

export function ProgressScreen() {
  const { t } = useTranslation();
  const query = useProgress();
  return (
    <Screen header={<TopBar variant="tab" title={t('common.tabs.Progress')} />}>
      {query.data ? (
        <SyncedList
          ListHeaderComponent={<RecentDaysCard days={query.data.recentDays} />}
          ListEmptyComponent={
            <EmptyState
              icon="chart-donut"
              title={t('progress.empty.title')}
              message={t('progress.empty.message')}
            />
          }
          data={query.data.projects}
          keyExtractor={project => project.id}
          renderItem={({ item }) => <ProjectCard project={item} />}
        />
      ) : (
        <ScrollContent>
          <QueryView query={query}>{() => null}</QueryView>
        </ScrollContent>
      )}
    </Screen>
  );
}
