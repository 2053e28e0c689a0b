import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseNumber } from './numbers';

it.each([
  ['1,23', 'fr', 1.23],
  ['1.23', 'fr', 1.23],
  ['1,234', 'fr', 1.234],
  ['1.234', 'en', 1.234],
  ['0,125', 'en', 0.125],
  [' -4 ', 'en', -4],
  ['0', 'en', 0],
  ['٩٠', 'ar', 90],
  ['١٫٥', 'ar', 1.5],
  ['१२', 'en', 12],
])('parses %j in %s as %d', (text, locale, expected) => {
  expect(parseNumber(text, locale)).toBe(expected);
});

it.each([
  ['1,2,3', 'fr'],
  ['', 'en'],
  ['12 kg', 'en'],
  ['1e3', 'en'],
  ['0x10', 'en'],
  ['1,234', 'en'],
  ['1.234', 'es'],
])('refuses %j in %s', (text, locale) => {
  expect(parseNumber(text, locale)).toBeNull();
});

it('reads back any amount written in French', () => {
  const property = fc.property(fc.integer(), hundredths => {
    const text = (hundredths / 100).toLocaleString('fr', {
      useGrouping: false,
    });
    expect(parseNumber(text, 'fr')).toBe(hundredths / 100);
  });
  fc.assert(property, { seed: 1 });
});
