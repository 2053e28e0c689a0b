import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { organisations } from '../../database/schema';

function selectOrganisation(executor: Executor, id: string) {
  return executor.select().from(organisations).where(eq(organisations.id, id));
}

export async function getOrganisation(executor: Executor, id: string) {
  return getOnlyRow(await selectOrganisation(executor, id));
}

export async function lockOrganisation(executor: Executor, id: string) {
  return getOnlyRow(
    await selectOrganisation(executor, id).for('no key update'),
  );
}

export async function updateOrganisation(
  executor: Executor,
  id: string,
  changes: Partial<typeof organisations.$inferInsert>,
) {
  return getOnlyRow(
    await executor
      .update(organisations)
      .set(changes)
      .where(eq(organisations.id, id))
      .returning(),
  );
}

/** Reports convert instants in SQL, so PostgreSQL's list decides which zones are valid. */
export async function findTimeZones(executor: Executor) {
  const rows = await executor
    .select({ name: sql<string>`name` })
    .from(sql`pg_timezone_names`)
    .where(
      sql`name = 'UTC' or name ~ '^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/'`,
    )
    .orderBy(sql`name`);
  return rows.map(({ name }) => name);
}
