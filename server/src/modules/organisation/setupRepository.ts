import type { Executor } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { organisations } from '../../database/schema';
import { insertUser } from '../users/repository';

export interface OrganisationSetup {
  name: string;
  email: string;
  displayName: string;
}

export async function insertOrganisationWithCoordinator(
  executor: Executor,
  { name, email, displayName }: OrganisationSetup,
) {
  const organisation = getOnlyRow(
    await executor.insert(organisations).values({ name }).returning(),
  );
  return insertUser(executor, {
    orgId: organisation.id,
    email,
    displayName,
    role: 'coordinator',
  });
}
