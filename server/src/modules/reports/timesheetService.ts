import { addDays } from '@waypost/domain';
import type { AppContext } from '../../context';
import { getPageOffset } from '../../database/queries';
import { createLocalClock } from '../../documents/localClock';
import type { Actor } from '../auth/sessionService';
import { getOrganisation } from '../organisation/repository';
import { groupBy, sumBy } from './collections';
import type { TimesheetFilter, TimesheetQuery } from './schemas';
import { findLoggedTime, findPeople } from './timesheetRepository';

const MAX_MONTH_DAY_COUNT = 31;
const STALE_SYNC_DAY_COUNT = 3;

type LoggedTime = Awaited<ReturnType<typeof findLoggedTime>>;

export type Timesheet = Awaited<ReturnType<typeof getTimesheet>>;

function listMonthDates(month: string): string[] {
  return Array.from({ length: MAX_MONTH_DAY_COUNT }, (_, index) =>
    addDays(`${month}-01`, index),
  ).filter(date => date.startsWith(month));
}

function totalTime(rows: LoggedTime, dates: string[]) {
  const dailyMinutes = dates.map(date =>
    sumBy(rows, row => row.minutesByDate[date] ?? 0),
  );
  return {
    dailyMinutes,
    totalMinutes: sumBy(dailyMinutes, minutes => minutes),
    enteredMinutes: sumBy(rows, row => row.enteredMinutes),
  };
}

function totalTimeByProject(rows: LoggedTime, dates: string[]) {
  const projects = [...groupBy(rows, row => row.projectId)].map(
    ([id, projectRows]) => ({
      id,
      name: projectRows[0]?.projectName ?? '',
      ...totalTime(projectRows, dates),
    }),
  );
  return { ...totalTime(rows, dates), projects };
}

/** Lists everyone who logged time in the month, deactivated people too, and everyone who is expected to. */
async function readTimesheet(
  { database, getNow }: AppContext,
  { orgId }: Actor,
  filter: TimesheetFilter,
) {
  const now = getNow();
  const dates = listMonthDates(filter.month);
  const from = `${filter.month}-01`;
  const to = addDays(from, dates.length - 1);
  const [{ timeZone }, loggedTime] = await Promise.all([
    getOrganisation(database, orgId),
    findLoggedTime(database, orgId, { from, to }, filter.projectId),
  ]);

  // A month that has ended is complete only once each phone has synced after its last day.
  const clock = createLocalClock(timeZone);
  const today = clock.formatDate(now);
  const staleUntil = today > to ? to : addDays(today, -STALE_SYNC_DAY_COUNT);
  const timeByUser = groupBy(loggedTime, row => row.userId);
  const people = (
    await findPeople(database, orgId, filter, [...timeByUser.keys()], now)
  ).map(({ oldestContactAt, ...person }) => ({
    ...person,
    isIncomplete:
      person.unsentCount > 0 ||
      (oldestContactAt !== null &&
        clock.formatDate(oldestContactAt) <= staleUntil),
  }));

  const listedIds = new Set(people.map(({ id }) => id));
  const totals = totalTimeByProject(
    loggedTime.filter(({ userId }) => listedIds.has(userId)),
    dates,
  );
  const addTime = (person: (typeof people)[number]) => ({
    ...person,
    ...totalTimeByProject(timeByUser.get(person.id) ?? [], dates),
  });
  return { dates, people, totals, addTime };
}

export async function getTimesheet(
  context: AppContext,
  actor: Actor,
  filter: TimesheetFilter,
) {
  const { people, addTime, ...timesheet } = await readTimesheet(
    context,
    actor,
    filter,
  );
  return { ...timesheet, people: people.map(addTime) };
}

export async function getTimesheetPage(
  context: AppContext,
  actor: Actor,
  query: TimesheetQuery,
) {
  const { people, addTime, ...timesheet } = await readTimesheet(
    context,
    actor,
    query,
  );
  const offset = getPageOffset(query);
  return {
    ...timesheet,
    items: people.slice(offset, offset + query.pageSize).map(addTime),
    totalCount: people.length,
    incompleteCount: people.filter(({ isIncomplete }) => isIncomplete).length,
  };
}
