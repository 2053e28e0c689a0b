import { and, eq, getTableColumns, isNotNull, isNull } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { getOnlyRow, getPageOffset, matchSearch } from '../../database/queries';
import { projects } from '../../database/schema';
import type { ProjectQuery } from './schemas';

type ProjectRow = typeof projects.$inferInsert;

const { searchText, ...projectColumns } = getTableColumns(projects);

function selectProject(executor: Executor, orgId: string, id: string) {
  return executor
    .select(projectColumns)
    .from(projects)
    .where(and(eq(projects.orgId, orgId), eq(projects.id, id)));
}

export async function findProject(
  executor: Executor,
  orgId: string,
  id: string,
) {
  const [project] = await selectProject(executor, orgId, id);
  return project;
}

export async function lockProject(
  executor: Executor,
  orgId: string,
  id: string,
) {
  const [project] = await selectProject(executor, orgId, id).for(
    'no key update',
  );
  return project;
}

export async function findProjectPage(
  executor: Executor,
  orgId: string,
  query: ProjectQuery,
) {
  const filter = and(
    eq(projects.orgId, orgId),
    matchSearch(searchText, query.search),
    query.archived
      ? isNotNull(projects.archivedAt)
      : isNull(projects.archivedAt),
  );
  const [items, totalCount] = await Promise.all([
    executor
      .select(projectColumns)
      .from(projects)
      .where(filter)
      .orderBy(searchText, projects.id)
      .limit(query.pageSize)
      .offset(getPageOffset(query)),
    executor.$count(projects, filter),
  ]);
  return { items, totalCount };
}

export async function insertProject(executor: Executor, project: ProjectRow) {
  return getOnlyRow(
    await executor.insert(projects).values(project).returning(projectColumns),
  );
}

export async function updateProject(
  executor: Executor,
  id: string,
  changes: Partial<ProjectRow>,
) {
  return getOnlyRow(
    await executor
      .update(projects)
      .set(changes)
      .where(eq(projects.id, id))
      .returning(projectColumns),
  );
}

export async function deleteProject(executor: Executor, id: string) {
  await executor.delete(projects).where(eq(projects.id, id));
}
