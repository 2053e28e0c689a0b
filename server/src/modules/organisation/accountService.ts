import type { AppContext } from '../../context';
import { createFieldError } from '../../errors';
import {
  deletePasswordLink,
  getPasswordHash,
} from '../auth/passwordRepository';
import { isPasswordCorrect, replacePassword } from '../auth/passwordService';
import { getSessionUser, type Actor } from '../auth/sessionService';
import { logUserAction } from '../users/audit';
import { updateUser } from '../users/repository';
import { requireLockedUser } from '../users/service';
import type { AccountChanges, PasswordChange } from './schemas';

export async function editAccount(
  context: AppContext,
  actor: Actor,
  changes: AccountChanges,
) {
  await updateUser(context.database, actor.userId, changes);
  return getSessionUser(context, actor);
}

/** Ends the user's other browser sessions, and revokes an unused password link. */
export function changePassword(
  context: AppContext,
  actor: Actor,
  { currentPassword, newPassword }: PasswordChange,
) {
  return context.database.transaction(async transaction => {
    const user = await requireLockedUser(transaction, actor, actor.userId);
    if (
      !(await isPasswordCorrect(
        await getPasswordHash(transaction, user.id),
        currentPassword,
      ))
    ) {
      throw createFieldError('currentPassword', 'is incorrect');
    }
    await replacePassword(
      transaction,
      {
        userId: user.id,
        password: newPassword,
        keptSessionId: actor.sessionId,
      },
      context.getNow(),
    );
    await deletePasswordLink(transaction, user.id);
    await logUserAction(transaction, actor, { action: 'change_password' }, [
      user,
    ]);
  });
}
