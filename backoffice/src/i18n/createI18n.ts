import { resolveLocale } from '@waypost/domain';
import { createInstance, type BackendModule } from 'i18next';
import { resolveLanguageTag } from './languageTag';

const catalogueLoaders = import.meta.glob<{ default: object }>(
  './locales/*/index.ts',
);

/** Loads one language's catalogue when it is first used. */
const catalogueBackend: BackendModule = {
  type: 'backend',
  init() {},
  read(language, _namespace, callback) {
    catalogueLoaders[`./locales/${language}/index.ts`]?.().then(
      catalogue => callback(null, catalogue.default),
      (error: Error) => callback(error, null),
    );
  },
};

export async function createI18n() {
  const i18n = createInstance().use(catalogueBackend);
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
    document.documentElement.dir = i18n.dir(language);
  });
  // React escapes text itself. A test checks that no catalogue lacks a key, so no fallback is loaded.
  await i18n.init({
    lng: resolveLocale(navigator.languages),
    fallbackLng: false,
    interpolation: { escapeValue: false },
  });
  // The built-in format knows only the language, and the region decides the separators and digits.
  i18n.services.formatter?.addCached(
    'number',
    (language = i18n.language, options) =>
      new Intl.NumberFormat(
        resolveLanguageTag(language, navigator.languages),
        options,
      ).format,
  );
  return i18n;
}
