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
import { issueAuditedAccessCodes } from '../users/accessService';
import { lockUsers, updateUser } from '../users/repository';
import {
  deleteTeam,
  findTeam,
  findTeamPage,
  insertTeam,
  lockTeam,
  replaceMembers,
  updateTeam,
} from './repository';
import type { NewTeam, TeamChanges, TeamCopy, TeamQuery } from './schemas';

const IN_USE_ERROR = new ApiError('in_use', 'The team has or had activities');

const CONSTRAINT_ERRORS = {
  teams_project_fk: createFieldError(
    'projectId',
    'names no project',
    'not_found',
  ),
  teams_leader_fk: createFieldError('leaderId', 'names no user', 'not_found'),
  activities_team_fk: IN_USE_ERROR,
  former_activity_teams_team_fk: IN_USE_ERROR,
};

async function requireTeam(executor: Executor, actor: Actor, id: string) {
  return requireFound(await findTeam(executor, actor.orgId, id), 'Team');
}

/** Makes the leader a member, and gives a worker who leads the leader role. */
async function saveMembers(
  transaction: Executor,
  team: { id: string; orgId: string; leaderId: string },
  memberIds: readonly string[],
  now: Date,
) {
  const userIds = [...new Set([team.leaderId, ...memberIds])];
  const members = await lockUsers(transaction, team.orgId, userIds);
  if (members.length < userIds.length) {
    throw createFieldError(
      'memberIds',
      'contains an id that names no user',
      'not_found',
    );
  }
  const leader = members.find(({ id }) => id === team.leaderId);
  if (leader?.role === 'worker') {
    await updateUser(transaction, leader.id, {
      role: 'leader',
      version: leader.version + 1,
    });
  }
  await replaceMembers(transaction, team, userIds, now);
}

export function listTeams(context: AppContext, actor: Actor, query: TeamQuery) {
  return findTeamPage(context.database, actor.orgId, query);
}

export function getTeam(context: AppContext, actor: Actor, id: string) {
  return requireTeam(context.database, actor, id);
}

export function createTeam(
  context: AppContext,
  actor: Actor,
  { memberIds = [], ...fields }: NewTeam,
) {
  return context.database.transaction(async transaction => {
    const row = {
      ...fields,
      orgId: actor.orgId,
      searchText: normalizeSearchText(fields.name),
    };
    const team = await translateViolations(
      insertTeam(transaction, row),
      CONSTRAINT_ERRORS,
    );
    await saveMembers(transaction, team, memberIds, context.getNow());
    await insertAuditLogs(
      transaction,
      actor,
      { action: 'create', entityType: 'team' },
      [team],
    );
    return requireTeam(transaction, actor, team.id);
  });
}

export async function copyTeam(
  context: AppContext,
  actor: Actor,
  id: string,
  { projectId, name }: TeamCopy,
) {
  const source = await getTeam(context, actor, id);
  return createTeam(context, actor, {
    projectId,
    name: name ?? source.name,
    leaderId: source.leaderId,
    memberIds: source.members
      .filter(({ active }) => active)
      .map(member => member.id),
  });
}

export function editTeam(
  context: AppContext,
  actor: Actor,
  id: string,
  { expectedVersion, ...input }: TeamChanges,
) {
  return context.database.transaction(async transaction => {
    const stored = requireFound(
      await lockTeam(transaction, actor.orgId, id),
      'Team',
    );
    assertVersion(stored, expectedVersion);
    const { memberIds = stored.memberIds, ...fields } = input;
    const changes = {
      ...fields,
      searchText: normalizeSearchText(fields.name ?? stored.name),
      version: stored.version + 1,
    };
    const team = await translateViolations(
      updateTeam(transaction, id, changes),
      CONSTRAINT_ERRORS,
    );
    await saveMembers(transaction, team, memberIds, context.getNow());
    const edited = await requireTeam(transaction, actor, id);
    const changedFields = listChangedFields(stored, {
      ...fields,
      memberIds: edited.memberIds,
    });
    await insertAuditLogs(
      transaction,
      actor,
      {
        action: 'edit',
        entityType: 'team',
        details: { changedFields },
      },
      [team],
    );
    return edited;
  });
}

export function removeTeam(context: AppContext, actor: Actor, id: string) {
  return context.database.transaction(async transaction => {
    const team = requireFound(
      await lockTeam(transaction, actor.orgId, id),
      'Team',
    );
    await translateViolations(deleteTeam(transaction, id), CONSTRAINT_ERRORS);
    await insertAuditLogs(
      transaction,
      actor,
      { action: 'delete', entityType: 'team' },
      [team],
    );
  });
}

export function issueTeamAccessCodes(
  context: AppContext,
  actor: Actor,
  id: string,
) {
  return context.database.transaction(async transaction => {
    const { members, orgId } = await requireTeam(transaction, actor, id);
    const recipients = members
      .filter(({ active }) => active)
      .map(member => ({ ...member, orgId }));
    const items = await issueAuditedAccessCodes(
      context,
      transaction,
      actor,
      recipients,
    );
    return { items, totalCount: items.length };
  });
}
