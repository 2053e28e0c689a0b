import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters } from '../i18n/formatters';
import { resolveLanguageTag } from '../i18n/languageTag';

export function useFormatters() {
  const { t, i18n } = useTranslation();
  return useMemo(() => {
    const languageTag = resolveLanguageTag(i18n.language, navigator.languages);
    return {
      ...createFormatters(languageTag, () => new Date()),
      languageTag,
      formatHours: (hours: number) =>
        t('common.hours', { hours: Math.round(hours * 10) / 10 }),
    };
  }, [t, i18n.language]);
}
