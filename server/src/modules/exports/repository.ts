import { and, eq, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import Cursor from 'pg-cursor';
import type { Database, Executor } from '../../database/connection';
import { getOnlyRow, matchOptional } from '../../database/queries';
import {
  activities,
  activityTotals,
  projects,
  results,
  teams,
  templates,
  timeEntries,
  updates,
  users,
} from '../../database/schema';
import { matchActivityFilter } from '../activities/repository';
import { matchMonitorFilter } from '../monitor/repository';
import {
  matchDateInPeriod,
  matchInstantInPeriod,
} from '../reports/periodRepository';
import type { DatasetName, ExportQuery } from './schemas';

const BATCH_ROW_COUNT = 2000;

/** The rows of an export, without their columns. */
export interface RowSource {
  tables: SQL;
  condition: SQL | undefined;
  order: SQLWrapper[];
}

/** A result's template, version and answers, from which its field columns are read. */
export const ANSWER_EXPRESSIONS = [
  results.templateId,
  results.templateVersion,
  results.values,
];

const ACTIVITY_TABLES = sql`${activities}
  join ${projects} on ${eq(projects.id, activities.projectId)}
  left join ${teams} on ${eq(teams.id, activities.teamId)}`;

export function createRowSource(
  executor: Executor,
  dataset: DatasetName,
  { orgId, timeZone }: { orgId: string; timeZone: string },
  query: ExportQuery,
): RowSource {
  // A result keeps its own template when its activity moves to another.
  const templateId = dataset === 'results' ? undefined : query.templateId;
  const activityCondition = and(
    matchActivityFilter(orgId, { ...query, templateId }),
    query.screen === 'monitor'
      ? matchMonitorFilter(executor, orgId, query)
      : undefined,
  );
  const createRecordSource = (
    table: typeof timeEntries | typeof updates | typeof results,
    condition: SQL | undefined,
  ) => ({
    tables: sql`${ACTIVITY_TABLES}
      join ${table} on ${eq(table.activityId, activities.id)}
      join ${users} on ${eq(users.id, table.userId)}`,
    condition: and(
      activityCondition,
      eq(table.orgId, orgId),
      isNull(table.voidedAt),
      condition,
    ),
    order: [table.createdAt, table.id],
  });

  switch (dataset) {
    case 'activities':
      return {
        tables: sql`${ACTIVITY_TABLES}
          join ${activityTotals} on ${eq(activityTotals.activityId, activities.id)}
          left join ${templates} on ${eq(templates.id, activities.templateId)}`,
        condition: and(
          activityCondition,
          matchDateInPeriod(activities.startDate, query),
        ),
        order: [activities.startDate, activities.searchText, activities.id],
      };
    case 'time-entries': {
      const source = createRecordSource(
        timeEntries,
        matchDateInPeriod(timeEntries.date, query),
      );
      return { ...source, order: [timeEntries.date, ...source.order] };
    }
    case 'updates':
      return createRecordSource(
        updates,
        matchInstantInPeriod(updates.createdAt, query, timeZone),
      );
    case 'results': {
      const source = createRecordSource(
        results,
        and(
          matchOptional(results.templateId, query.templateId),
          matchInstantInPeriod(results.createdAt, query, timeZone),
        ),
      );
      return {
        ...source,
        tables: sql`${source.tables} join ${templates} on ${eq(templates.id, results.templateId)}`,
      };
    }
  }
}

/** Stops counting at `limit`. */
export async function countRows(
  executor: Executor,
  { tables, condition }: RowSource,
  limit: number,
) {
  const { rows } = await executor.execute<{ count: number }>(
    sql`select count(*)::integer from (select from ${tables} where ${condition} limit ${limit}) as matches`,
  );
  return getOnlyRow(rows).count;
}

export async function findResultTemplateIds(
  executor: Executor,
  { tables, condition }: RowSource,
) {
  const { rows } = await executor.execute<{ id: string }>(
    sql`select distinct ${results.templateId} as id from ${tables} where ${condition}`,
  );
  return rows.map(({ id }) => id);
}

/** Reads one snapshot through a cursor, at most one batch ahead of the consumer. */
export async function* readRowBatches<Row>(
  database: Database,
  { tables, condition, order }: RowSource,
  expressions: SQLWrapper[],
): AsyncGenerator<Row[]> {
  const statement = new PgDialect({ casing: 'snake_case' }).sqlToQuery(
    sql`select ${sql.join(expressions, sql`, `)} from ${tables} where ${condition} order by ${sql.join(order, sql`, `)}`,
  );
  const connection = await database.$client.connect();
  let isFinished = false;
  try {
    const cursor = connection.query(
      new Cursor<Row>(statement.sql, statement.params, { rowMode: 'array' }),
    );
    let rows = await cursor.read(BATCH_ROW_COUNT);
    while (rows.length > 0) {
      const nextRows = cursor.read(BATCH_ROW_COUNT);
      // The consumer may stop before this batch is awaited.
      nextRows.catch(() => {});
      yield rows;
      rows = await nextRows;
    }
    isFinished = true;
  } finally {
    // Closing the connection ends an unfinished query, also when the connection has failed.
    connection.release(!isFinished);
  }
}
