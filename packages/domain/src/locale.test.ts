import { expect, it } from 'vitest';
import { getLocalizedText, resolveLocale } from './locale';

it.each([
  [['fr-CA', 'es'], 'fr'],
  [[null, 'sw-KE', 'pt'], 'pt'],
  [['sw-KE'], 'en'],
])('resolves %j to %s', (languageTags, expected) => {
  expect(resolveLocale(languageTags)).toBe(expected);
});

it.each([
  [{ en: 'Well', fr: 'Puits', es: 'Pozo' }, 'Puits'],
  [{ en: 'Well', fr: ' ', es: 'Pozo' }, 'Pozo'],
  [{ pt: 'Poço', en: 'Well' }, 'Well'],
  [{ pt: 'Poço' }, 'Poço'],
])(
  'shows %j to a French user of a Spanish organisation as %s',
  (text, expected) => {
    expect(getLocalizedText(text, 'fr', 'es')).toBe(expected);
  },
);
