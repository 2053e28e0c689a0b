import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { ApiError, requireFound } from '../../errors';
import {
  issueAccessCodes,
  type CodeRecipient,
} from '../auth/accessCodeService';
import { issuePasswordLink } from '../auth/passwordService';
import type { Actor } from '../auth/sessionService';
import { logUserAction } from './audit';
import { findPhones, revokePhone } from './phoneRepository';
import { getUser, requireLockedUser } from './service';

export async function issueAuditedAccessCodes(
  context: AppContext,
  transaction: Executor,
  actor: Actor,
  users: CodeRecipient[],
) {
  if (users.length === 0) {
    return [];
  }
  await logUserAction(
    transaction,
    actor,
    { action: 'issue_access_code' },
    users,
  );
  return issueAccessCodes(context, transaction, users);
}

export function issueUserAccessCode(
  context: AppContext,
  actor: Actor,
  id: string,
) {
  return context.database.transaction(async transaction => {
    const user = await requireLockedUser(transaction, actor, id);
    return getOnlyRow(
      await issueAuditedAccessCodes(context, transaction, actor, [user]),
    );
  });
}

export function issueUserPasswordLink(
  context: AppContext,
  actor: Actor,
  id: string,
) {
  return context.database.transaction(async transaction => {
    const user = await requireLockedUser(transaction, actor, id);
    if (user.role !== 'coordinator' || !user.active) {
      throw new ApiError(
        'invalid_status',
        'Only an active coordinator can have a password',
      );
    }
    await logUserAction(transaction, actor, { action: 'issue_password_link' }, [
      user,
    ]);
    return issuePasswordLink(context, transaction, user);
  });
}

export async function listPhones(
  context: AppContext,
  actor: Actor,
  id: string,
) {
  const user = await getUser(context, actor, id);
  const items = await findPhones(context.database, user.id, context.getNow());
  return { items, totalCount: items.length };
}

export function signOutPhone(
  context: AppContext,
  actor: Actor,
  { id, phoneId }: { id: string; phoneId: string },
) {
  return context.database.transaction(async transaction => {
    const user = await requireLockedUser(transaction, actor, id);
    requireFound(
      await revokePhone(transaction, id, phoneId, context.getNow()),
      'Phone',
    );
    await logUserAction(transaction, actor, { action: 'sign_out_phone' }, [
      user,
    ]);
  });
}
