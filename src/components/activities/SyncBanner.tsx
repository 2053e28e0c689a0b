import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useNetworkState } from '../../hooks/useNetworkState';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useUserQuery } from '../../hooks/useUserQuery';
import { countQueuedRecords } from '../../repositories/timelineRepository';
import { BannerRow, type BannerRowProps } from './BannerRow';

/** Only the most urgent problem is shown, so that the list keeps its room. */
function useProblem(
  failedCount: number,
  openSyncTab: () => void,
): BannerRowProps | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSessionExpired = useSyncStatus(status => status.isSessionExpired);
  const isStorageFull = useSyncStatus(status => status.isStorageFull);
  const isClockWrong = useSyncStatus(status => status.isClockWrong);
  const getTexts = (
    problem: 'sessionExpired' | 'storageFull' | 'clockWrong',
  ) => ({
    title: t(`activities.banner.${problem}.title`),
    message: t(`activities.banner.${problem}.message`),
  });
  if (isSessionExpired) {
    const onPress = () => navigation.navigate('Reauthenticate');
    return {
      tone: 'warning',
      icon: 'account-lock-outline',
      onPress,
      ...getTexts('sessionExpired'),
    };
  }
  if (isStorageFull) {
    return {
      tone: 'error',
      icon: 'harddisk',
      onPress: () => navigation.navigate('Storage'),
      ...getTexts('storageFull'),
    };
  }
  if (isClockWrong) {
    return {
      tone: 'warning',
      icon: 'clock-alert-outline',
      ...getTexts('clockWrong'),
    };
  }
  if (failedCount > 0) {
    const title = t('activities.banner.failed', { count: failedCount });
    return {
      tone: 'error',
      icon: 'alert-circle-outline',
      title,
      onPress: openSyncTab,
    };
  }
  return null;
}

export function SyncBanner() {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const navigation = useNavigation();
  const { isOnline } = useNetworkState();
  const lastSyncAt = useSyncStatus(status => status.lastSyncAt);
  const { pendingCount = 0, failedCount = 0 } =
    useUserQuery(['queuedRecordCounts'], ({ database }) =>
      countQueuedRecords(database),
    ).data ?? {};
  const openSyncTab = () => navigation.navigate('Tabs', { screen: 'Sync' });
  const problem = useProblem(failedCount, openSyncTab);
  const pendingText = t('activities.banner.pending', { count: pendingCount });
  const offlineText = t('activities.banner.offline');
  return (
    <View aria-live="polite">
      {!isOnline && (
        <BannerRow
          tone="offline"
          icon="cloud-off-outline"
          title={
            pendingCount > 0 ? `${offlineText} · ${pendingText}` : offlineText
          }
          message={
            lastSyncAt
              ? t('activities.banner.lastSync', {
                  time: formatTimestamp(lastSyncAt),
                })
              : undefined
          }
          onPress={openSyncTab}
        />
      )}
      {isOnline && pendingCount > 0 && (
        <BannerRow
          tone="neutral"
          icon="cloud-upload-outline"
          title={pendingText}
          onPress={openSyncTab}
        />
      )}
      {problem && <BannerRow {...problem} />}
    </View>
  );
}
