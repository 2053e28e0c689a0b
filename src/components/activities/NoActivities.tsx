import { useTranslation } from 'react-i18next';
import { useManualSync } from '../../hooks/useManualSync';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';

/** "No activities" is claimed only after a complete pull. */
export function NoActivities() {
  const { t } = useTranslation();
  const hasSynced = useSyncStatus(status => status.lastSyncAt !== null);
  const isSyncing = useSyncStatus(status => status.isSyncing);
  const { isRefreshing, refreshData } = useManualSync();
  if (!hasSynced && isSyncing) {
    return <Skeleton cardCount={4} />;
  }
  const state = hasSynced ? 'empty' : 'notLoaded';
  return (
    <EmptyState
      icon={hasSynced ? 'sign-direction' : 'cloud-download-outline'}
      title={t(`activities.list.${state}.title`)}
      message={t(`activities.list.${state}.message`)}
      action={{
        label: t('activities.list.checkAgain'),
        icon: 'refresh',
        isLoading: isRefreshing,
        onPress: refreshData,
      }}
    />
  );
}
