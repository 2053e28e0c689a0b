import type { AppContext } from '../../context';
import { translateViolations } from '../../database/constraints';
import { createFieldError } from '../../errors';
import { findCoordinatorByEmail } from '../auth/passwordRepository';
import { issuePasswordLink } from '../auth/passwordService';
import { logUserAction } from '../users/audit';
import { EMAIL_CONSTRAINT_ERRORS } from '../users/service';
import {
  insertOrganisationWithCoordinator,
  type OrganisationSetup,
} from './setupRepository';

/** Returns the link with which the first coordinator sets a password. */
export function createOrganisation(
  context: AppContext,
  setup: OrganisationSetup,
) {
  return context.database.transaction(async transaction => {
    const coordinator = await translateViolations(
      insertOrganisationWithCoordinator(transaction, setup),
      EMAIL_CONSTRAINT_ERRORS,
    );
    return issuePasswordLink(context, transaction, coordinator);
  });
}

/** For a coordinator who has no colleague to issue the link. */
export function issueOperatorPasswordLink(context: AppContext, email: string) {
  return context.database.transaction(async transaction => {
    const coordinator = await findCoordinatorByEmail(transaction, email);
    if (!coordinator?.active) {
      throw createFieldError(
        'email',
        'names no active coordinator',
        'not_found',
      );
    }
    await logUserAction(
      transaction,
      { orgId: coordinator.orgId, userId: null },
      { action: 'issue_password_link' },
      [coordinator],
    );
    return issuePasswordLink(context, transaction, coordinator);
  });
}
