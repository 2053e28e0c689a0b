import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { getPageOffset } from '../../database/queries';
import { templateVersions } from '../../database/schema';

const { orgId: orgIdColumn, ...versionColumns } =
  getTableColumns(templateVersions);

function matchVersions(orgId: string, templateId: string) {
  return and(
    eq(orgIdColumn, orgId),
    eq(templateVersions.templateId, templateId),
  );
}

export async function insertTemplateVersion(
  executor: Executor,
  version: typeof templateVersions.$inferInsert,
) {
  await executor.insert(templateVersions).values(version);
}

export async function findTemplateVersion(
  executor: Executor,
  orgId: string,
  { id, version }: { id: string; version: number },
) {
  const [row] = await executor
    .select(versionColumns)
    .from(templateVersions)
    .where(
      and(matchVersions(orgId, id), eq(templateVersions.version, version)),
    );
  return row;
}

export function findTemplateVersions(
  executor: Executor,
  orgId: string,
  templateId: string,
  query: { page: number; pageSize: number },
) {
  return executor
    .select({
      version: templateVersions.version,
      fieldCount: sql<number>`jsonb_array_length(${templateVersions.fields})`,
      createdAt: templateVersions.createdAt,
    })
    .from(templateVersions)
    .where(matchVersions(orgId, templateId))
    .orderBy(desc(templateVersions.version))
    .limit(query.pageSize)
    .offset(getPageOffset(query));
}
