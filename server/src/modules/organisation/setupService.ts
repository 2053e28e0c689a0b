import type { AppContext } from '../../context';
import { translateViolations } from '../../database/constraints';
import { issuePasswordLink } from '../auth/passwordService';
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
