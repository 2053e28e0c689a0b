import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters } from '../i18n/formatters';

export function useFormatters() {
  const { t, i18n } = useTranslation();
  return useMemo(
    () => ({
      ...createFormatters(i18n.language, () => new Date()),
      formatHours: (hours: number) =>
        t('common.hours', { hours: Math.round(hours * 10) / 10 }),
    }),
    [t, i18n.language],
  );
}
