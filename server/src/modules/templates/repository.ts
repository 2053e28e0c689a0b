import { and, eq, getTableColumns, isNotNull, isNull } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { getOnlyRow, getPageOffset, matchSearch } from '../../database/queries';
import { activities, templates, templateVersions } from '../../database/schema';
import type { TemplateQuery } from './schemas';

type TemplateRow = typeof templates.$inferInsert;

const { searchText, ...templateColumns } = getTableColumns(templates);

function selectTemplates(executor: Executor) {
  return executor
    .select({
      ...templateColumns,
      declarationText: templateVersions.declarationText,
      declarationTranslations: templateVersions.declarationTranslations,
      fields: templateVersions.fields,
      activityCount: executor.$count(
        activities,
        eq(activities.templateId, templates.id),
      ),
    })
    .from(templates)
    .innerJoin(
      templateVersions,
      and(
        eq(templateVersions.templateId, templates.id),
        eq(templateVersions.version, templates.version),
      ),
    );
}

function matchTemplate(orgId: string, id: string) {
  return and(eq(templates.orgId, orgId), eq(templates.id, id));
}

export async function findTemplate(
  executor: Executor,
  orgId: string,
  id: string,
) {
  const [template] = await selectTemplates(executor).where(
    matchTemplate(orgId, id),
  );
  return template;
}

/** Locks before it joins, because a join that waited for the lock would miss the newest version. */
export async function lockTemplate(
  executor: Executor,
  orgId: string,
  id: string,
) {
  await executor
    .select({ id: templates.id })
    .from(templates)
    .where(matchTemplate(orgId, id))
    .for('no key update');
  return findTemplate(executor, orgId, id);
}

export async function findTemplatePage(
  executor: Executor,
  orgId: string,
  query: TemplateQuery,
) {
  const filter = and(
    eq(templates.orgId, orgId),
    matchSearch(searchText, query.search),
    query.archived
      ? isNotNull(templates.archivedAt)
      : isNull(templates.archivedAt),
  );
  const [items, totalCount] = await Promise.all([
    selectTemplates(executor)
      .where(filter)
      .orderBy(searchText, templates.id)
      .limit(query.pageSize)
      .offset(getPageOffset(query)),
    executor.$count(templates, filter),
  ]);
  return { items, totalCount };
}

export async function insertTemplate(
  executor: Executor,
  template: TemplateRow,
) {
  return getOnlyRow(
    await executor
      .insert(templates)
      .values(template)
      .returning(templateColumns),
  );
}

export async function updateTemplate(
  executor: Executor,
  id: string,
  changes: Partial<TemplateRow>,
) {
  await executor.update(templates).set(changes).where(eq(templates.id, id));
}

export async function deleteTemplate(executor: Executor, id: string) {
  await executor.delete(templates).where(eq(templates.id, id));
}
