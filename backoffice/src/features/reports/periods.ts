import { getLocalDate, isCalendarDate } from '@waypost/domain';
import dayjs from 'dayjs';

const QUARTER_MONTH_COUNT = 3;

/** Both dates are inclusive. An absent one leaves that end open. */
export interface Period {
  from?: string;
  to?: string;
}

/** A month is `YYYY-MM`. */
export function getCurrentMonth(): string {
  return getLocalDate(new Date()).slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

function getMonthsPeriod(firstMonth: string, monthCount: number): Period {
  const from = `${firstMonth}-01`;
  const end = dayjs(from).add(monthCount, 'month').subtract(1, 'day');
  return { from, to: end.format('YYYY-MM-DD') };
}

export function listPeriodPresets() {
  const month = getCurrentMonth();
  const monthIndex = dayjs(`${month}-01`).month();
  const quarter = addMonths(month, -(monthIndex % QUARTER_MONTH_COUNT));
  const year = addMonths(month, -monthIndex);
  const periods = {
    allTime: {} as Period,
    thisMonth: getMonthsPeriod(month, 1),
    lastMonth: getMonthsPeriod(addMonths(month, -1), 1),
    thisQuarter: getMonthsPeriod(quarter, QUARTER_MONTH_COUNT),
    lastQuarter: getMonthsPeriod(
      addMonths(quarter, -QUARTER_MONTH_COUNT),
      QUARTER_MONTH_COUNT,
    ),
    thisYear: getMonthsPeriod(year, 12),
    lastYear: getMonthsPeriod(addMonths(year, -12), 12),
  };
  return Object.entries(periods) as [keyof typeof periods, Period][];
}

/** Drops what is not a date, such as a year that is still being typed. */
export function parsePeriod({ from, to }: Period): Period {
  return {
    from: from && isCalendarDate(from) ? from : undefined,
    to: to && isCalendarDate(to) ? to : undefined,
  };
}

export function isPeriodOrdered({ from, to }: Period): boolean {
  return !from || !to || from <= to;
}
