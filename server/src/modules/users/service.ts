import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { translateViolations } from '../../database/constraints';
import { getOnlyRow } from '../../database/queries';
import {
  ApiError,
  assertVersion,
  createFieldError,
  requireFound,
} from '../../errors';
import { listChangedFields } from '../audit/changedFields';
import { deletePasswordLink } from '../auth/passwordRepository';
import { revokeUserSessions } from '../auth/sessionRepository';
import type { Actor } from '../auth/sessionService';
import { lockOrganisation } from '../organisation/repository';
import { logUserAction } from './audit';
import { assignMissingEmails } from './generatedEmail';
import {
  countLedTeams,
  countOtherActiveCoordinators,
  createUserSearchText,
  deleteUser,
  findUser,
  findUserPage,
  insertUser,
  lockUsers,
  updateUser,
} from './repository';
import type { NewUser, UserChanges, UserQuery } from './schemas';

type User = Awaited<ReturnType<typeof insertUser>>;

export const EMAIL_CONSTRAINT_ERRORS = {
  users_email_unique: createFieldError(
    'email',
    'is already in use',
    'already_exists',
  ),
};

const REFERENCE_CONSTRAINT_ERRORS = Object.fromEntries(
  [
    'sessions_user_fk',
    'team_members_user_fk',
    'teams_leader_fk',
    'audit_logs_actor_fk',
    'time_entries_user_fk',
    'updates_user_fk',
    'results_user_fk',
    'attachments_user_fk',
    'status_requests_user_fk',
    'record_refusals_user_fk',
  ].map(constraint => [
    constraint,
    new ApiError(
      'in_use',
      'The user has signed in, is in a team or has records; deactivate the user instead',
    ),
  ]),
);

function isActiveCoordinator(user: Pick<User, 'role' | 'active'>): boolean {
  return user.role === 'coordinator' && user.active;
}

export async function requireLockedUser(
  transaction: Executor,
  actor: Actor,
  id: string,
) {
  const [user] = await lockUsers(transaction, actor.orgId, [id]);
  return requireFound(user, 'User');
}

/** The caller holds the organisation's row lock, so two coordinators cannot remove each other at once. */
async function assertAnotherCoordinatorRemains(
  transaction: Executor,
  user: User,
) {
  if (
    isActiveCoordinator(user) &&
    (await countOtherActiveCoordinators(transaction, user)) === 0
  ) {
    throw new ApiError(
      'last_coordinator',
      'The organisation needs at least one active coordinator',
    );
  }
}

export function listUsers(context: AppContext, actor: Actor, query: UserQuery) {
  return findUserPage(context.database, actor.orgId, query, context.getNow());
}

export async function getUser(context: AppContext, actor: Actor, id: string) {
  return requireFound(
    await findUser(context.database, actor.orgId, id),
    'User',
  );
}

export function createUser(context: AppContext, actor: Actor, input: NewUser) {
  return context.database.transaction(async transaction => {
    const fields = getOnlyRow(await assignMissingEmails(transaction, [input]));
    const user = await translateViolations(
      insertUser(transaction, { ...fields, orgId: actor.orgId }),
      EMAIL_CONSTRAINT_ERRORS,
    );
    await logUserAction(transaction, actor, { action: 'create' }, [user]);
    return user;
  });
}

function getAuditAction(stored: User, edited: User) {
  if (stored.active === edited.active) {
    return 'edit';
  }
  return edited.active ? 'activate' : 'deactivate';
}

/** Keeps a later reactivation or promotion from reviving old sessions and links. */
async function revokeLostAccess(transaction: Executor, user: User, now: Date) {
  if (!isActiveCoordinator(user)) {
    await deletePasswordLink(transaction, user.id);
    await revokeUserSessions(
      transaction,
      { userId: user.id, kind: user.active ? 'browser' : undefined },
      now,
    );
  }
}

export function editUser(
  context: AppContext,
  actor: Actor,
  id: string,
  { expectedVersion, ...fields }: UserChanges,
) {
  return context.database.transaction(async transaction => {
    await lockOrganisation(transaction, actor.orgId);
    const stored = await requireLockedUser(transaction, actor, id);
    assertVersion(stored, expectedVersion);
    const edited = { ...stored, ...fields };
    if (!isActiveCoordinator(edited)) {
      await assertAnotherCoordinatorRemains(transaction, stored);
    }
    if (
      fields.role === 'worker' &&
      (await countLedTeams(transaction, id)) > 0
    ) {
      throw createFieldError(
        'role',
        'must not be worker while the user leads a team',
        'in_use',
      );
    }
    const changes = {
      ...fields,
      searchText: createUserSearchText(edited),
      version: stored.version + 1,
    };
    const user = await translateViolations(
      updateUser(transaction, id, changes),
      EMAIL_CONSTRAINT_ERRORS,
    );
    await revokeLostAccess(transaction, user, context.getNow());
    await logUserAction(
      transaction,
      actor,
      {
        action: getAuditAction(stored, user),
        details: { changedFields: listChangedFields(stored, fields) },
      },
      [user],
    );
    return user;
  });
}

export function removeUser(context: AppContext, actor: Actor, id: string) {
  return context.database.transaction(async transaction => {
    await lockOrganisation(transaction, actor.orgId);
    const user = await requireLockedUser(transaction, actor, id);
    await assertAnotherCoordinatorRemains(transaction, user);
    await translateViolations(
      deleteUser(transaction, id),
      REFERENCE_CONSTRAINT_ERRORS,
    );
    await logUserAction(transaction, actor, { action: 'delete' }, [user]);
  });
}
