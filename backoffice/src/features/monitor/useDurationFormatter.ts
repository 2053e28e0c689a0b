import { useTranslation } from 'react-i18next';

export function useDurationFormatter() {
  const { t } = useTranslation();
  return function formatDuration(totalMinutes: number) {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = Math.round(totalMinutes % 60);
    if (minutes === 0) {
      return t('common.hours', { hours });
    }
    return hours === 0
      ? t('monitor.duration.minutes', { minutes })
      : t('monitor.duration.hoursAndMinutes', { hours, minutes });
  };
}
