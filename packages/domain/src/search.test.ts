import { expect, it } from 'vitest';
import { createSearchPattern, normalizeSearchText } from './search';

it.each([
  ['École  Nord', 'ecole nord'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['Ёлка', 'елка'],
  ['مِضَخَّة', 'مضخة'],
  ['İzmir', 'izmir'],
])('normalises %s to %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it('escapes the wildcards of LIKE', () => {
  expect(createSearchPattern('50%_\\')).toBe('%50\\%\\_\\\\%');
});
