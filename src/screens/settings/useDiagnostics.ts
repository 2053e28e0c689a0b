import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useNetworkState } from '../../hooks/useNetworkState';
import { usePreferences } from '../../hooks/usePreferences';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useUnsentCount } from '../../hooks/useUnsentCount';
import { useUserContext } from '../../hooks/useUserContext';
import { useUserQuery } from '../../hooks/useUserQuery';
import { getServerHost } from '../../usecases/session/checkServer';

/** What support asks for. It holds no record text, position or token. */
export function useDiagnostics() {
  const { t } = useTranslation();
  const { formatBytes, formatNumber, formatTimestamp } = useFormatters();
  const { user, services } = useUserContext();
  const { serverUrl } = usePreferences().preferences;
  const { isOnline, isWifi } = useNetworkState();
  const lastSyncAt = useSyncStatus(status => status.lastSyncAt);
  const unsentCount = useUnsentCount();
  const { data: freeBytes } = useUserQuery(['freeBytes'], () =>
    services.files.getFreeBytes(),
  );
  const onlineConnection = isWifi ? 'wifi' : 'cellular';
  return [
    { label: t('settings.about.server'), value: getServerHost(serverUrl) },
    { label: t('settings.about.email'), value: user.email },
    {
      label: t('settings.about.connection'),
      value: t(`settings.about.${isOnline ? onlineConnection : 'offline'}`),
    },
    {
      label: t('settings.about.lastSync'),
      value: lastSyncAt
        ? formatTimestamp(lastSyncAt)
        : t('settings.about.never'),
    },
    { label: t('settings.about.unsent'), value: formatNumber(unsentCount) },
    {
      label: t('settings.about.freeSpace'),
      value: freeBytes === undefined ? '…' : formatBytes(freeBytes),
    },
    { label: t('settings.about.device'), value: services.appInfo.deviceName },
  ];
}
