import { LOCALE_NAMES, LOCALES } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { PreferenceSheet } from './PreferenceSheet';

export function useLanguageOptions() {
  const { t } = useTranslation();
  const { automaticLocale } = useLocale();
  return [
    {
      value: 'auto' as const,
      label: t('settings.automaticLanguage', {
        language: LOCALE_NAMES[automaticLocale],
      }),
    },
    ...LOCALES.map(locale => ({ value: locale, label: LOCALE_NAMES[locale] })),
  ];
}

interface LanguageSheetProps {
  onDismiss: () => void;
}

export function LanguageSheet({ onDismiss }: LanguageSheetProps) {
  return (
    <PreferenceSheet
      name="language"
      options={useLanguageOptions()}
      onDismiss={onDismiss}
    />
  );
}
