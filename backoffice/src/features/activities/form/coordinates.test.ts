import { describe, expect, it } from 'vitest';
import { formatCoordinates, parseCoordinates } from './coordinates';

describe('parseCoordinates', () => {
  it.each([
    '-1.29, 36.82',
    '-1.29,36.82',
    ' (−1.29 36.82) ',
    '-1,29 36,82',
    '-1,29; 36,82',
    '-1,29, 36,82',
    '1.29° S, 36.82° E',
    '-١٫٢٩، ٣٦٫٨٢',
  ])('reads %s', text => {
    expect(parseCoordinates(text)).toEqual({ lat: -1.29, lng: 36.82 });
  });

  it.each([
    '',
    'Mutomo',
    '1,29',
    '91, 0',
    '0, 181',
    '1, 2, 3',
    '36.82 E, 1.29 S',
    '-1.29 S, 36.82 E',
  ])('refuses "%s"', text => {
    expect(parseCoordinates(text)).toBeNull();
  });
});

describe('formatCoordinates', () => {
  it('writes no exponent', () => {
    expect(formatCoordinates({ lat: 1e-7, lng: 0 })).toBe('0.0000001, 0');
  });
});
