import { randomUUID } from 'node:crypto';
import {
  getLatestDateOnEarth,
  MAX_MINUTES_PER_DAY,
  validateTimeEntry,
  type TimeEntryError,
} from '@waypost/domain';
import type { AppContext } from '../../context';
import { ApiError, createFieldError, requireFound } from '../../errors';
import { lockActivity } from '../activities/service';
import { insertAuditLogs } from '../audit/repository';
import type { Actor } from '../auth/sessionService';
import type { NewTimeEntry, VoidRequest } from './actionSchemas';
import {
  findRecordActivityId,
  hasWorkedOnActivity,
  insertTimeEntry,
  lockUser,
  markRecordVoid,
  sumMinutesOnDate,
} from './recordRepository';
import { applyStatusChange } from './statusService';

const TIME_ENTRY_ERRORS: Record<
  TimeEntryError,
  [field: string, message: string]
> = {
  invalid_minutes: [
    'minutes',
    `must be an integer from 1 to ${MAX_MINUTES_PER_DAY}`,
  ],
  daily_limit_exceeded: [
    'minutes',
    `would take the user's total for date above ${MAX_MINUTES_PER_DAY}`,
  ],
  date_in_future: ['date', 'must not be in the future'],
  date_before_start: ['date', "must not be before the activity's startDate"],
};

/** Locks the user and then the activity, in the order that a push does. */
export function enterTime(
  context: AppContext,
  actor: Actor,
  activityId: string,
  input: NewTimeEntry,
) {
  return context.database.transaction(async transaction => {
    const { reason, ...entry } = input;
    const { userId, date } = entry;
    requireFound(await lockUser(transaction, actor.orgId, userId), 'User');
    const activity = await lockActivity(transaction, actor, activityId);
    const { status, teamId } = activity;
    if (status === 'completed') {
      throw new ApiError('activity_closed', 'Activity closed');
    }
    if (status === 'draft' || teamId === null) {
      throw new ApiError('invalid_status', 'Status draft accepts no time');
    }
    const assignment = { id: activityId, teamId };
    if (!(await hasWorkedOnActivity(transaction, userId, assignment))) {
      throw createFieldError('userId', "must belong to the activity's team");
    }
    const errorCode = validateTimeEntry(entry, {
      today: getLatestDateOnEarth(context.getNow()),
      activityStartDate: activity.startDate,
      loggedMinutesOnDate: await sumMinutesOnDate(transaction, userId, date),
    });
    if (errorCode) {
      throw createFieldError(...TIME_ENTRY_ERRORS[errorCode], errorCode);
    }

    const id = randomUUID();
    await insertTimeEntry(transaction, {
      ...entry,
      id,
      activityId,
      orgId: actor.orgId,
      createdAt: context.getNow(),
      enteredById: actor.userId,
      entryReason: reason,
    });
    await applyStatusChange(context, transaction, actor, [activity], {
      action: 'start',
    });
    await insertAuditLogs(
      transaction,
      actor,
      { action: 'create', entityType: 'time_entry', details: { reason } },
      [{ id, name: activity.title }],
    );
    return { ...input, id, activityId };
  });
}

/** Voiding a void record changes nothing, so the first reason stands. */
export function voidRecord(
  context: AppContext,
  actor: Actor,
  id: string,
  { recordType, reason }: VoidRequest,
) {
  return context.database.transaction(async transaction => {
    const activityId = requireFound(
      await findRecordActivityId(transaction, actor.orgId, recordType, id),
      'Record',
    );
    const activity = await lockActivity(transaction, actor, activityId);
    const isChanged = await markRecordVoid(transaction, recordType, id, {
      voidedAt: context.getNow(),
      voidedById: actor.userId,
      voidReason: reason,
    });
    if (isChanged) {
      await insertAuditLogs(
        transaction,
        actor,
        { action: 'void', entityType: recordType, details: { reason } },
        [{ id, name: activity.title }],
      );
    }
  });
}
