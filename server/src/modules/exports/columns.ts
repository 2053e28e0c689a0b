import { ACTIVITY_STATUSES } from '@waypost/domain';
import { sql, type Column as TableColumn, type SQLWrapper } from 'drizzle-orm';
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
import type { DocumentSettings } from '../../documents/documentSettings';
import type texts from '../../i18n/locales/en/documents.json';
import type { Column } from '../../spreadsheets/types';
import type { DatasetName } from './schemas';

const WIDE = { width: 32 };

export interface ExportColumn extends Column {
  /** The property's name in GeoJSON, which is the same in every language. */
  key: string;
}

export interface QueryColumn extends ExportColumn {
  /** Yields text, an integer or a float8, which the driver returns as a string or a number. */
  expression: SQLWrapper;
}

type ColumnKey = keyof (typeof texts)['columns'];

function toHours(minutes: TableColumn) {
  return sql`round(${minutes} / 60.0, 4)::float8`;
}

export function listColumns(
  dataset: DatasetName,
  { t, timeZone }: DocumentSettings,
  publicUrl: string,
): QueryColumn[] {
  function defineColumn(
    key: ColumnKey,
    expression: SQLWrapper,
    options?: Partial<Column>,
  ): QueryColumn {
    return { key, expression, header: t(`columns.${key}`), ...options };
  }

  function defineDateColumn(key: ColumnKey, column: TableColumn) {
    return defineColumn(key, sql`${column}::text`, { format: 'date' });
  }

  function defineTimeColumn(key: ColumnKey, column: TableColumn) {
    return defineColumn(
      key,
      sql`to_char(${column} at time zone ${timeZone}, 'YYYY-MM-DD HH24:MI:SS')`,
      {
        header: `${t(`columns.${key}`)} (${timeZone})`,
        format: 'dateTime',
        width: 24,
      },
    );
  }

  const project = defineColumn('project', projects.name, WIDE);
  const team = defineColumn('team', teams.name);
  const template = defineColumn('template', templates.name, WIDE);
  const activityId = defineColumn('activityId', activities.id);
  const location = defineColumn('location', activities.locationName);
  const source = [
    defineColumn('person', users.displayName),
    defineColumn('email', users.email),
    project,
    defineColumn('activity', activities.title, WIDE),
    team,
  ];
  const definePosition = (table: typeof activities | typeof updates) => [
    defineColumn('latitude', table.lat),
    defineColumn('longitude', table.lng),
  ];

  switch (dataset) {
    case 'time-entries':
      return [
        defineDateColumn('date', timeEntries.date),
        ...source,
        defineColumn('minutes', timeEntries.minutes),
        defineColumn('hours', toHours(timeEntries.minutes), {
          format: 'decimal',
        }),
        defineColumn('note', timeEntries.note, WIDE),
        defineColumn(
          'enteredBy',
          sql`case when ${timeEntries.enteredById} is not null then (select display_name from users as coordinator where coordinator.id = ${timeEntries.enteredById}) end`,
        ),
        defineColumn('entryReason', timeEntries.entryReason),
        defineColumn('id', timeEntries.id),
        activityId,
      ];
    case 'activities': {
      const statusLabels = Object.fromEntries(
        ACTIVITY_STATUSES.map(status => [status, t(`status.${status}`)]),
      );
      return [
        project,
        defineColumn('title', activities.title, WIDE),
        defineColumn('description', activities.description, WIDE),
        location,
        ...definePosition(activities),
        defineDateColumn('startDate', activities.startDate),
        defineColumn('plannedHours', sql`${activities.plannedHours}::float8`),
        team,
        template,
        defineColumn(
          'status',
          sql`${JSON.stringify(statusLabels)}::jsonb ->> ${activities.status}::text`,
        ),
        defineColumn('loggedHours', toHours(activityTotals.loggedMinutes), {
          format: 'decimal',
        }),
        defineTimeColumn('releasedAt', activities.releasedAt),
        defineTimeColumn('completedAt', activities.completedAt),
        defineColumn('externalRef', activities.externalRef),
        defineColumn('id', activities.id),
      ];
    }
    case 'updates':
      return [
        defineTimeColumn('createdAt', updates.createdAt),
        ...source,
        defineColumn('body', updates.body, WIDE),
        ...definePosition(updates),
        defineColumn(
          'declaration',
          sql`case when ${updates.declarationAccepted} then coalesce(${updates.declarationText}, ${t('yes')}) end`,
        ),
        defineColumn(
          'attachments',
          sql`(select string_agg(${`${publicUrl}/media/`} || attachment_id, ' ') from unnest(${updates.attachmentIds}) as attachment_id)`,
        ),
        defineTimeColumn('receivedAt', updates.receivedAt),
        defineColumn('id', updates.id),
        activityId,
      ];
    case 'results':
      return [
        defineTimeColumn('createdAt', results.createdAt),
        ...source,
        location,
        ...definePosition(activities),
        template,
        defineColumn('templateVersion', results.templateVersion),
        defineTimeColumn('receivedAt', results.receivedAt),
        defineColumn('id', results.id),
        activityId,
      ];
  }
}
