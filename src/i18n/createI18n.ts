import 'intl-pluralrules';
import { FALLBACK_LOCALE, type Locale } from '@waypost/domain';
import { createInstance } from 'i18next';
import { CATALOGUES } from './catalogues';

export function createI18n(locale: Locale) {
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    fallbackLng: FALLBACK_LOCALE,
    resources: {
      [locale]: { translation: CATALOGUES[locale] },
      [FALLBACK_LOCALE]: { translation: CATALOGUES[FALLBACK_LOCALE] },
    },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
