import type { AppContext } from '../../context';
import { assertVersion, createFieldError } from '../../errors';
import { listChangedFields } from '../audit/changedFields';
import { insertAuditLogs } from '../audit/repository';
import type { Actor } from '../auth/sessionService';
import {
  findTimeZones,
  getOrganisation,
  lockOrganisation,
  updateOrganisation,
} from './repository';
import type { OrganisationChanges } from './schemas';

export function getOwnOrganisation(context: AppContext, actor: Actor) {
  return getOrganisation(context.database, actor.orgId);
}

export async function listTimeZones(context: AppContext) {
  return { timeZones: await findTimeZones(context.database) };
}

export async function editOrganisation(
  context: AppContext,
  actor: Actor,
  { expectedVersion, ...fields }: OrganisationChanges,
) {
  if (
    fields.timeZone &&
    !(await findTimeZones(context.database)).includes(fields.timeZone)
  ) {
    throw createFieldError(
      'timeZone',
      'must be an IANA time zone such as Africa/Nairobi',
    );
  }
  return context.database.transaction(async transaction => {
    const stored = await lockOrganisation(transaction, actor.orgId);
    assertVersion(stored, expectedVersion);
    const organisation = await updateOrganisation(transaction, actor.orgId, {
      ...fields,
      version: stored.version + 1,
    });
    await insertAuditLogs(
      transaction,
      actor,
      {
        action: 'edit',
        entityType: 'organisation',
        details: { changedFields: listChangedFields(stored, fields) },
      },
      [organisation],
    );
    return organisation;
  });
}
