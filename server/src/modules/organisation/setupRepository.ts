import { normalizeSearchText } from '@waypost/domain';
import type { Executor } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { organisations, users } from '../../database/schema';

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
  const searchText = normalizeSearchText(`${displayName} ${email}`);
  return getOnlyRow(
    await executor
      .insert(users)
      .values({
        orgId: organisation.id,
        email,
        displayName,
        role: 'coordinator',
        searchText,
      })
      .returning(),
  );
}
