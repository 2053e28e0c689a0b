import type { Locale } from '@waypost/domain';
import { createInstance, type TFunction } from 'i18next';
import ar from './locales/ar/documents.json' with { type: 'json' };
import en from './locales/en/documents.json' with { type: 'json' };
import es from './locales/es/documents.json' with { type: 'json' };
import fr from './locales/fr/documents.json' with { type: 'json' };
import pt from './locales/pt/documents.json' with { type: 'json' };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The type makes a key that a language lacks a compile error. */
const TEXTS: Record<Locale, typeof en> = { en, fr, es, pt, ar };

/** Translates the text of the files that the server writes. API errors are translated by clients. */
export function createTranslator(locale: Locale): TFunction {
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    resources: { [locale]: { translation: TEXTS[locale] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}
