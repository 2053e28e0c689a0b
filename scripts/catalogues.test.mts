import { LOCALES } from '@waypost/domain';
import { describe, expect, it } from 'vitest';

const catalogueLoaders = import.meta.glob([
  '../src/i18n/locales/*/index.ts',
  '../backoffice/src/i18n/locales/*/index.ts',
]);

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

async function loadTexts(directory, locale) {
  const { default: catalogue } =
    await catalogueLoaders[`../${directory}/i18n/locales/${locale}/index.ts`]();
  return new Map(listEntries(catalogue));
}

function listExpectedKeys(englishTexts, locale) {
  const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
  const keys = [...englishTexts.keys()].flatMap(key =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map(category =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        )
      : key,
  );
  return [...new Set(keys)];
}

/** Leaves out `count`, which some plural forms spell as a word. */
function formatPlaceholders(text = '') {
  const names = [...text.matchAll(/{{\s*(\w+)/g)].map(match => match[1]);
  return [...new Set(names)]
    .filter(name => name !== 'count')
    .sort()
    .join();
}

describe.each(['src', 'backoffice/src'])('translations in %s', directory => {
  it.each(LOCALES)('%s has every key and plural form', async locale => {
    const texts = await loadTexts(directory, locale);
    const expectedKeys = listExpectedKeys(
      await loadTexts(directory, 'en'),
      locale,
    );
    expect(expectedKeys.filter(key => !texts.get(key))).toEqual([]);
  });

  it.each(LOCALES)('%s has no key that English lacks', async locale => {
    const texts = await loadTexts(directory, locale);
    const expectedKeys = listExpectedKeys(
      await loadTexts(directory, 'en'),
      locale,
    );
    expect(
      [...texts.keys()].filter(key => !expectedKeys.includes(key)),
    ).toEqual([]);
  });

  it.each(LOCALES)(
    '%s uses the placeholders of the English text',
    async locale => {
      const englishTexts = await loadTexts(directory, 'en');
      const mismatches = [...(await loadTexts(directory, locale))].filter(
        ([key, text]) =>
          formatPlaceholders(text) !==
          formatPlaceholders(
            englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')),
          ),
      );
      expect(mismatches).toEqual([]);
    },
  );
});
