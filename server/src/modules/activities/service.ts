import { normalizeSearchText } from '@waypost/domain';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { translateViolations } from '../../database/constraints';
import {
  ApiError,
  assertVersion,
  createFieldError,
  requireFound,
} from '../../errors';
import { listChangedFields } from '../audit/changedFields';
import { insertAuditLogs } from '../audit/repository';
import type { Actor } from '../auth/sessionService';
import { reviseActivities } from './bulkRepository';
import { assertReferences, CONSTRAINT_ERRORS } from './references';
import {
  deleteActivities,
  findActivity,
  findActivityIds,
  findActivityPage,
  insertActivity,
} from './repository';
import type {
  ActivityChanges,
  ActivityFilter,
  ActivityQuery,
  NewActivity,
} from './schemas';
import { lockActivities } from './statusRepository';

export function createActivitySearchText({
  title,
  locationName = '',
}: Pick<NewActivity, 'title' | 'locationName'>) {
  return normalizeSearchText(`${title} ${locationName}`);
}

function assertCompletePosition({
  lat = null,
  lng = null,
}: Pick<NewActivity, 'lat' | 'lng'>) {
  if ((lat === null) !== (lng === null)) {
    throw createFieldError(
      lat === null ? 'lat' : 'lng',
      'lat and lng must be given together',
    );
  }
}

async function requireActivity(executor: Executor, actor: Actor, id: string) {
  return requireFound(
    await findActivity(executor, actor.orgId, id),
    'Activity',
  );
}

export async function lockActivity(
  executor: Executor,
  actor: Actor,
  id: string,
) {
  const [activity] = await lockActivities(executor, actor.orgId, [id]);
  return requireFound(activity, 'Activity');
}

export function listActivities(
  context: AppContext,
  actor: Actor,
  query: ActivityQuery,
) {
  return findActivityPage(context.database, actor.orgId, query);
}

export async function listActivityIds(
  context: AppContext,
  actor: Actor,
  filter: ActivityFilter,
) {
  return {
    activityIds: await findActivityIds(context.database, actor.orgId, filter),
  };
}

export function getActivity(context: AppContext, actor: Actor, id: string) {
  return requireActivity(context.database, actor, id);
}

export function createActivity(
  context: AppContext,
  actor: Actor,
  input: NewActivity,
) {
  assertCompletePosition(input);
  return context.database.transaction(async transaction => {
    await assertReferences(transaction, actor.orgId, input);
    const row = {
      ...input,
      orgId: actor.orgId,
      searchText: createActivitySearchText(input),
    };
    const activity = await translateViolations(
      insertActivity(transaction, row),
      CONSTRAINT_ERRORS,
    );
    await insertAuditLogs(
      transaction,
      actor,
      { action: 'create', entityType: 'activity' },
      [activity],
    );
    return requireActivity(transaction, actor, activity.id);
  });
}

export function editActivity(
  context: AppContext,
  actor: Actor,
  id: string,
  { expectedVersion, ...fields }: ActivityChanges,
) {
  return context.database.transaction(async transaction => {
    const stored = await lockActivity(transaction, actor, id);
    assertVersion(stored, expectedVersion);
    await assertReferences(transaction, actor.orgId, fields, stored);
    const edited = { ...stored, ...fields };
    assertCompletePosition(edited);
    if (edited.projectId !== stored.projectId && stored.status !== 'draft') {
      throw createFieldError(
        'projectId',
        'can change only while status is draft',
        'invalid_status',
      );
    }
    await translateViolations(
      reviseActivities(transaction, [id], {
        ...fields,
        searchText: createActivitySearchText(edited),
      }),
      CONSTRAINT_ERRORS,
    );
    const changedFields = listChangedFields(stored, fields);
    await insertAuditLogs(
      transaction,
      actor,
      { action: 'edit', entityType: 'activity', details: { changedFields } },
      [{ id, name: edited.title }],
    );
    return requireActivity(transaction, actor, id);
  });
}

export function removeActivity(context: AppContext, actor: Actor, id: string) {
  return context.database.transaction(async transaction => {
    const { status, title } = await lockActivity(transaction, actor, id);
    if (status !== 'draft') {
      throw new ApiError(
        'invalid_status',
        `Only a draft can be deleted, but status is ${status}`,
      );
    }
    await deleteActivities(transaction, [id]);
    await insertAuditLogs(
      transaction,
      actor,
      { action: 'delete', entityType: 'activity' },
      [{ id, name: title }],
    );
  });
}
