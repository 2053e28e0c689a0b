import type { AppContext } from '../../context';
import { translateViolations } from '../../database/constraints';
import { createFieldError } from '../../errors';
import { issuePasswordLink } from '../auth/passwordService';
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
      {
        users_email_unique: createFieldError(
          'email',
          'is already in use',
          'already_exists',
        ),
      },
    );
    return issuePasswordLink(context, transaction, coordinator);
  });
}
