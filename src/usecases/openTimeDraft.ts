import { getLocalDate, type CalendarDate } from '@waypost/domain';
import { v4 as createUuid } from 'uuid';
import {
  findDraft,
  type Draft,
  type TimeContent,
} from '../repositories/draftRepository';
import { findTimeEntry } from '../repositories/timeEntryRepository';
import type { LogTimeInput } from './logTime';
import type { UserContext } from './userContext';

export type TimeFormTarget = Pick<
  LogTimeInput,
  'activityId' | 'draftId' | 'correctedRecordId' | 'isFromTimer'
> & { date?: CalendarDate; minutes?: number };

export function formatDurationFields(totalMinutes: number) {
  return {
    hours: String(Math.floor(totalMinutes / 60)),
    minutes: String(totalMinutes % 60),
  };
}

/** A timer or a rejected entry is stored already. A draft of it could log the same time twice. */
export function isDraftAllowed(target: TimeFormTarget): boolean {
  return !target.isFromTimer && !target.correctedRecordId;
}

/** Resolves to the stored draft, else a copy of the corrected entry or of `target`. Writes nothing. */
export async function openTimeDraft(
  { database, services }: UserContext,
  target: TimeFormTarget,
): Promise<Draft<TimeContent>> {
  const { activityId, draftId, correctedRecordId } = target;
  const type = 'time_entry';
  const storedDraft =
    isDraftAllowed(target) &&
    (await findDraft<TimeContent>(database, { id: draftId, activityId, type }));
  if (storedDraft) {
    return storedDraft;
  }
  const original = correctedRecordId
    ? await findTimeEntry(database, correctedRecordId)
    : undefined;
  const { date, minutes } = original ?? target;
  return {
    id: createUuid(),
    activityId,
    type,
    updatedAt: null,
    content: {
      date: date ?? getLocalDate(services.clock.getNow()),
      note: original?.note ?? '',
      ...(minutes ? formatDurationFields(minutes) : { hours: '', minutes: '' }),
    },
  };
}
