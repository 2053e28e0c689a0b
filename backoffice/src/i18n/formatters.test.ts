import { describe, expect, it } from 'vitest';
import { createFormatters } from './formatters';

const formatters = createFormatters('en', () => new Date(2026, 2, 10, 12));

describe('createFormatters', () => {
  it.each([
    ['2026-03-01', 'Mar 1'],
    ['2025-12-31', 'Dec 31, 2025'],
  ])('formats the date %s as %s', (date, expectedText) => {
    expect(formatters.formatDate(date)).toBe(expectedText);
  });

  it.each([
    ['2026-03-10T12:05', 'now'],
    ['2026-03-10T11:40', '20 min. ago'],
    ['2026-03-09T09:00', 'yesterday'],
    ['2026-03-08T23:00', '2 days ago'],
    ['2026-03-01T09:00', 'Mar 1'],
  ])('describes %s as "%s"', (timestamp, expectedText) => {
    expect(formatters.formatRelativeTime(timestamp)).toBe(expectedText);
  });

  it('does not round unfinished work up to 100%', () => {
    expect(formatters.formatPercent(99.7)).toBe('99%');
  });
});
