import { useTranslation } from 'react-i18next';
import { ActivityContent } from '../../components/activities/detail/ActivityContent';
import { ActivityFooter } from '../../components/activities/detail/ActivityFooter';
import { MissingActivity } from '../../components/activities/MissingActivity';
import { Screen } from '../../components/ui/Screen';
import { TopBar } from '../../components/ui/TopBar';
import { useActivity } from '../../hooks/useActivity';
import { useTimer } from '../../hooks/useTimer';
import type { StackScreenProps } from '../routeTypes';

export function ActivityDetailScreen({
  route,
}: StackScreenProps<'ActivityDetail'>) {
  const { t } = useTranslation();
  const { activityId } = route.params;
  const query = useActivity(activityId);
  const timer = useTimer();
  const activity = query.data;
  const ownTimer = timer?.activityId === activityId ? timer : null;
  const hasFooter = activity && (!activity.isReadOnly || ownTimer);
  return (
    <Screen
      header={<TopBar title={t('activities.detail.title')} />}
      footer={
        hasFooter && <ActivityFooter activity={activity} timer={ownTimer} />
      }
    >
      {activity ? (
        <ActivityContent activity={activity} />
      ) : (
        <MissingActivity query={query} />
      )}
    </Screen>
  );
}
