import {
  addDays,
  isActionAllowed,
  isCalendarDate,
  STATUS_TRANSITIONS,
} from '@waypost/domain';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { translateViolations } from '../../database/constraints';
import { insertAuditLogs, type AuditEvent } from '../audit/repository';
import type { Actor } from '../auth/sessionService';
import {
  insertDraftCopies,
  reviseActivities,
  shiftStartDates,
} from './bulkRepository';
import type {
  DateShift,
  SkipReason,
  TeamChange,
  TemplateChange,
} from './bulkSchemas';
import { lockEligibleActivities } from './bulkSelection';
import { assertReferences, CONSTRAINT_ERRORS, requireTeam } from './references';
import { deleteActivities } from './repository';
import { updateActivities, type LockedActivity } from './statusRepository';

interface BulkAction {
  auditEvent: Omit<AuditEvent, 'entityType'>;
  getSkipReason: (activity: LockedActivity) => SkipReason | undefined;
  /** Returns the activities to log when they are not the ones that `ids` names. */
  apply: (
    transaction: Executor,
    ids: string[],
  ) => Promise<{ id: string; title: string }[] | void>;
}

function runBulkAction(
  context: AppContext,
  actor: Actor,
  activityIds: readonly string[],
  action: BulkAction,
) {
  return context.database.transaction(async transaction => {
    const { eligible, ...skipReport } = await lockEligibleActivities(
      transaction,
      actor.orgId,
      activityIds,
      action.getSkipReason,
    );
    const ids = eligible.map(({ id }) => id);
    const created = await translateViolations(
      action.apply(transaction, ids),
      CONSTRAINT_ERRORS,
    );
    await insertAuditLogs(
      transaction,
      actor,
      { ...action.auditEvent, entityType: 'activity' },
      (created ?? eligible).map(({ id, title }) => ({ id, name: title })),
    );
    return { changedCount: ids.length, ...skipReport };
  });
}

function createEditEvent(changedField: string): BulkAction['auditEvent'] {
  return { action: 'edit', details: { changedFields: [changedField] } };
}

function skipCompleted({ status }: LockedActivity) {
  return status === 'completed' ? 'completed' : undefined;
}

function skipInvalidDate({ startDate }: LockedActivity, dayCount: number) {
  return isCalendarDate(addDays(startDate, dayCount))
    ? undefined
    : 'date_out_of_range';
}

export async function releaseActivities(
  context: AppContext,
  actor: Actor,
  activityIds: readonly string[],
) {
  const { changedCount, ...skipReport } = await runBulkAction(
    context,
    actor,
    activityIds,
    {
      auditEvent: { action: 'release' },
      getSkipReason({ status, teamId }) {
        if (!isActionAllowed(status, 'release')) {
          return 'not_draft';
        }
        return teamId ? undefined : 'no_team';
      },
      apply: (transaction, ids) =>
        updateActivities(transaction, ids, {
          status: STATUS_TRANSITIONS.release.to,
          releasedAt: context.getNow(),
        }),
    },
  );
  return { releasedCount: changedCount, ...skipReport };
}

export async function changeTeam(
  context: AppContext,
  actor: Actor,
  { activityIds, teamId }: TeamChange,
) {
  const { projectId } = await requireTeam(
    context.database,
    actor.orgId,
    teamId,
  );
  return runBulkAction(context, actor, activityIds, {
    auditEvent: createEditEvent('teamId'),
    getSkipReason: activity =>
      activity.projectId === projectId
        ? skipCompleted(activity)
        : 'other_project',
    apply: (transaction, ids) => reviseActivities(transaction, ids, { teamId }),
  });
}

export async function changeTemplate(
  context: AppContext,
  actor: Actor,
  { activityIds, templateId }: TemplateChange,
) {
  await assertReferences(context.database, actor.orgId, { templateId });
  return runBulkAction(context, actor, activityIds, {
    auditEvent: createEditEvent('templateId'),
    getSkipReason: skipCompleted,
    apply: (transaction, ids) =>
      reviseActivities(transaction, ids, { templateId }),
  });
}

export function moveStartDates(
  context: AppContext,
  actor: Actor,
  { activityIds, dayCount }: DateShift,
) {
  return runBulkAction(context, actor, activityIds, {
    auditEvent: createEditEvent('startDate'),
    getSkipReason: activity =>
      skipCompleted(activity) ?? skipInvalidDate(activity, dayCount),
    apply: (transaction, ids) => shiftStartDates(transaction, ids, dayCount),
  });
}

export function duplicateActivities(
  context: AppContext,
  actor: Actor,
  { activityIds, dayCount }: DateShift,
) {
  return runBulkAction(context, actor, activityIds, {
    auditEvent: { action: 'create' },
    getSkipReason: activity => skipInvalidDate(activity, dayCount),
    apply: (transaction, ids) => insertDraftCopies(transaction, ids, dayCount),
  });
}

export function removeDrafts(
  context: AppContext,
  actor: Actor,
  activityIds: readonly string[],
) {
  return runBulkAction(context, actor, activityIds, {
    auditEvent: { action: 'delete' },
    getSkipReason: ({ status }) =>
      status === 'draft' ? undefined : 'not_draft',
    apply: deleteActivities,
  });
}
