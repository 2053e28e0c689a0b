import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import { useNetworkState } from '../../hooks/useNetworkState';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { IconTile, QueueCard } from './QueueCard';

const APPEARANCES = {
  offline: { icon: 'cloud-off-outline' },
  paused: { icon: 'pause-circle-outline' },
  syncing: { icon: 'sync', color: 'primary' },
  failed: { icon: 'alert-circle-outline', color: 'error' },
  waiting: { icon: 'clock-outline' },
  synced: { icon: 'cloud-check-outline', color: 'success' },
} as const;

interface SyncSummaryProps {
  hasFailedItems: boolean;
  hasWaitingItems: boolean;
  isSyncRequested: boolean;
  onSync: () => void;
}

function useSummaryState({
  hasFailedItems,
  hasWaitingItems,
}: SyncSummaryProps): keyof typeof APPEARANCES {
  const { isOnline } = useNetworkState();
  return useSyncStatus(
    ({
      isSessionExpired,
      isStorageFull,
      isSyncing,
      activeUpload,
      lastSyncAt,
    }) => {
      if (!isOnline) {
        return 'offline';
      }
      if (isSessionExpired || isStorageFull) {
        return 'paused';
      }
      if (isSyncing || activeUpload) {
        return 'syncing';
      }
      if (hasFailedItems) {
        return 'failed';
      }
      return hasWaitingItems || lastSyncAt === null ? 'waiting' : 'synced';
    },
  );
}

export function SyncSummary(props: SyncSummaryProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const navigation = useNavigation();
  const state = useSummaryState(props);
  const { lastSyncAt, isSessionExpired, isClockWrong, isStorageFull } =
    useSyncStatus(status => status);
  return (
    <>
      <QueueCard
        leading={<IconTile {...APPEARANCES[state]} />}
        title={t(`sync.states.${state}`)}
        subtitle={
          lastSyncAt
            ? t('sync.lastSync', { time: formatTimestamp(lastSyncAt) })
            : t('sync.neverSynced')
        }
      >
        {state === 'offline' && (
          <Notice
            tone="neutral"
            icon="cellphone-check"
            message={t('sync.offlineHint')}
          />
        )}
        {isSessionExpired ? (
          <>
            <Notice
              tone="warning"
              icon="account-clock-outline"
              message={t('sync.sessionExpired')}
            />
            <Button
              label={t('sync.signIn')}
              onPress={() => navigation.navigate('Reauthenticate')}
            />
          </>
        ) : (
          <Button
            variant="tonal"
            label={t('sync.syncNow')}
            isLoading={props.isSyncRequested}
            onPress={props.onSync}
          />
        )}
      </QueueCard>
      {isClockWrong && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          message={t('sync.clockWrong')}
        />
      )}
      {isStorageFull && (
        <Notice
          tone="error"
          icon="harddisk"
          message={t('sync.storageFull')}
          action={{
            label: t('sync.openStorage'),
            onPress: () => navigation.navigate('Storage'),
          }}
        />
      )}
    </>
  );
}
