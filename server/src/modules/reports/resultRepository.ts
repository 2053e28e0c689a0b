import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { matchAnyId, matchOptional } from '../../database/queries';
import {
  activities,
  projects,
  results,
  templates,
  templateVersions,
} from '../../database/schema';
import { matchActivityFilter } from '../activities/repository';
import type { TemplateVersionFields } from './mergeFields';
import { matchInstantInPeriod, type Period } from './periodRepository';

const GROUP_COLUMNS = {
  organisation: results.orgId,
  project: activities.projectId,
  activity: results.activityId,
};

export type ResultGrouping = keyof typeof GROUP_COLUMNS;

export interface ResultFilter extends Period {
  projectId?: string;
  templateId?: string;
}

/** A row without `key` counts results. The others total one number field, or count one option. */
export type AnswerTotal = {
  groupId: string;
  templateId: string;
  version: number;
  key: string | null;
  option: string | null;
  count: number;
  sum: number | null;
  minimum: number | null;
  maximum: number | null;
};

export function matchResultFilter(
  orgId: string,
  timeZone: string,
  { projectId, templateId, ...period }: ResultFilter,
) {
  return and(
    matchActivityFilter(orgId, { projectId }),
    matchOptional(results.templateId, templateId),
    matchInstantInPeriod(results.createdAt, period, timeZone),
  );
}

/** `condition` may refer to `results`, `activities` and `projects`. Voided results never count. */
export async function findAnswerTotals(
  executor: Executor,
  orgId: string,
  condition: SQL | undefined,
  grouping: ResultGrouping,
) {
  // In `where`, the test for an answer makes PostgreSQL expect a hundredth of the rows and choose nested loops.
  const { rows } = await executor.execute<AnswerTotal>(sql`
    with totalled_fields as materialized (
      select template_id, version, field ->> 'key' as key, field ->> 'type' as type
      from ${templateVersions}, jsonb_array_elements(fields) as field
      where org_id = ${orgId} and field ->> 'type' in ('number', 'choice')
      union all
      select template_id, version, null, null from ${templateVersions} where org_id = ${orgId}
    ), answers as (
      select
        ${GROUP_COLUMNS[grouping]} as group_id, field.template_id, field.version, field.key,
        case when field.type = 'choice' then ${results.values} ->> field.key end as option,
        case when field.type = 'number' then (${results.values} -> field.key)::numeric end as number,
        field.key is null or ${results.values} ? field.key as is_answered
      from ${results}
      join ${activities} on ${eq(activities.id, results.activityId)}
      join ${projects} on ${eq(projects.id, activities.projectId)}
      join totalled_fields as field
        on field.template_id = ${results.templateId} and field.version = ${results.templateVersion}
      where ${and(eq(results.orgId, orgId), isNull(results.voidedAt), condition)}
    )
    select
      group_id as "groupId", template_id as "templateId", version, key, option,
      count(*) filter (where is_answered)::integer as count, sum(number)::float8 as sum,
      min(number)::float8 as minimum, max(number)::float8 as maximum
    from answers
    group by group_id, template_id, version, key, option
    having bool_or(is_answered)
    order by group_id, template_id, version, key, option
  `);
  return rows;
}

export function findTemplateFields(executor: Executor, ids: string[]) {
  return executor
    .select({
      id: templates.id,
      name: templates.name,
      versions: sql<
        TemplateVersionFields[]
      >`json_agg(json_build_object('version', ${templateVersions.version}, 'fields', ${templateVersions.fields}))`,
    })
    .from(templates)
    .innerJoin(templateVersions, eq(templateVersions.templateId, templates.id))
    .where(matchAnyId(templates.id, ids))
    .groupBy(templates.id)
    .orderBy(templates.searchText, templates.id);
}
