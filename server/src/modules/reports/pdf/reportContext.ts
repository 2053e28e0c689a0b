import {
  formatCalendarDate,
  isRightToLeft,
  type Locale,
} from '@waypost/domain';
import { createContext, useContext } from 'react';
import { createTranslator } from '../../../i18n/createTranslator';

/** Bare `en` and `pt` would format dates and numbers as in the United States and Brazil. */
const FORMAT_LOCALES: Partial<Record<Locale, string>> = {
  en: 'en-GB',
  pt: 'pt-PT',
};

export function createReportTools(
  locale: Locale,
  toPrintableText: (text: string) => string,
) {
  const formatLocale = FORMAT_LOCALES[locale] ?? locale;
  const formatNumber = (value: number, maximumFractionDigits = 2) =>
    value.toLocaleString(formatLocale, { maximumFractionDigits });
  return {
    t: createTranslator(locale),
    isRightToLeft: isRightToLeft(locale),
    toPrintableText,
    formatNumber,
    formatHours: (minutes: number) => formatNumber(minutes / 60, 1),
    formatPercent: (percent: number) =>
      (percent / 100).toLocaleString(formatLocale, { style: 'percent' }),
    formatDate: (
      date: string,
      options: Intl.DateTimeFormatOptions = { dateStyle: 'long' },
    ) => formatCalendarDate(date, formatLocale, options),
  };
}

export const ReportContext = createContext<ReturnType<
  typeof createReportTools
> | null>(null);

export function useReportTools() {
  const tools = useContext(ReportContext);
  if (!tools) {
    throw new Error('useReportTools must be called inside ReportContext');
  }
  return tools;
}
