import {
  getLocalDate,
  validateTimeEntry,
  type CalendarDate,
  type TimeEntryContext,
  type TimeEntryError,
} from '@waypost/domain';
import type { Database } from '../database/connection';
import { getActivityStartDate } from '../repositories/activityRepository';
import { deleteDraft } from '../repositories/draftRepository';
import { enqueueRecord } from '../repositories/outboxRepository';
import { deleteRejectedRecord } from '../repositories/rejectedRecordRepository';
import {
  getMinutesByDate,
  insertTimeEntry,
} from '../repositories/timeEntryRepository';
import {
  deleteTimer,
  findTimer,
  updateTimer,
} from '../repositories/timerRepository';
import { createRecordColumns } from './recordColumns';
import { getFirstSegment, type TimerSegment } from './timerSegment';
import type { UserContext } from './userContext';

export interface LogTimeInput {
  activityId: string;
  date: CalendarDate;
  minutes: number;
  note: string;
  /** The draft that the entry replaces. */
  draftId?: string;
  /** The rejected entry that this one replaces. */
  correctedRecordId?: string;
  /** The entry stands for the first segment of the stopped timer. */
  isFromTimer?: boolean;
}

export type LogTimeOutcome =
  | { error: TimeEntryError | 'no_longer_rejected' }
  | { error: null; nextSegment: TimerSegment | null };

export async function getTimeEntryContext(
  { database, user, services }: UserContext,
  activityId: string,
  date: CalendarDate,
): Promise<TimeEntryContext> {
  const minutesByDate = await getMinutesByDate(database, user.id, {
    firstDate: date,
    lastDate: date,
  });
  return {
    today: getLocalDate(services.clock.getNow()),
    activityStartDate: await getActivityStartDate(database, activityId),
    loggedMinutesOnDate: minutesByDate[date] ?? 0,
  };
}

/** Removes the first segment from the stopped timer, and returns the segment after it. */
async function consumeTimerSegment(
  transaction: Database,
): Promise<TimerSegment | null> {
  const timer = await findTimer(transaction);
  if (!timer?.stoppedAt) {
    return null;
  }
  const { nextStartedAt } = getFirstSegment(timer.startedAt, timer.stoppedAt);
  if (!nextStartedAt) {
    await deleteTimer(transaction);
    return null;
  }
  await updateTimer(transaction, { startedAt: nextStartedAt });
  return getFirstSegment(nextStartedAt, timer.stoppedAt);
}

async function storeEntry(
  context: UserContext,
  {
    activityId,
    date,
    minutes,
    note,
    draftId,
    correctedRecordId,
    isFromTimer,
  }: LogTimeInput,
): Promise<LogTimeOutcome> {
  const { database: transaction } = context;
  const error = validateTimeEntry(
    { date, minutes },
    await getTimeEntryContext(context, activityId, date),
  );
  if (error) {
    return { error };
  }
  // A requeued entry may already be on the server, where its replacement would count twice.
  if (
    correctedRecordId &&
    !(await deleteRejectedRecord(transaction, correctedRecordId))
  ) {
    return { error: 'no_longer_rejected' };
  }
  const entry = {
    ...createRecordColumns(context, activityId),
    date,
    minutes,
    note: note.trim(),
    enteredById: null,
    entryReason: null,
    voidedAt: null,
    voidReason: null,
  };
  await insertTimeEntry(transaction, entry);
  await enqueueRecord(transaction, 'time_entry', entry);
  if (draftId) {
    await deleteDraft(transaction, draftId);
  }
  return {
    error: null,
    nextSegment: isFromTimer ? await consumeTimerSegment(transaction) : null,
  };
}

export async function logTime(
  context: UserContext,
  input: LogTimeInput,
): Promise<LogTimeOutcome> {
  const outcome = await context.database
    .transaction()
    .execute(transaction =>
      storeEntry({ ...context, database: transaction }, input),
    );
  context.synchronizer.requestSync();
  return outcome;
}
