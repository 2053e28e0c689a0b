import { createI18n } from './createI18n';
import { createFormatters } from './formatters';

function createTestFormatters(locale, languageTag) {
  return createFormatters(
    createI18n(locale).t,
    languageTag,
    () => new Date('2026-03-10T09:00:00'),
  );
}

it('adds the year only to a date of another year', () => {
  const { formatDate } = createTestFormatters('en', 'en-GB');
  expect([formatDate('2026-03-01'), formatDate('2025-03-01')]).toEqual([
    '1 Mar',
    '1 Mar 2025',
  ]);
});

it('names Gregorian months on a Saudi phone', () => {
  const { formatDate } = createTestFormatters('ar', 'ar-SA');
  expect(formatDate('2026-03-01', 'month')).toBe('مارس ٢٠٢٦');
});
