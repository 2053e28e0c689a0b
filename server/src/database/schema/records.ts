import type { ErrorCode, ResultValues } from '@waypost/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { activities } from './activities';
import {
  checkPosition,
  defineTimestamp,
  defineUpdatedAt,
  referenceWithinOrganisation,
} from './columns';
import { templateVersions } from './templates';

export const statusRequestType = pgEnum('status_request_type', [
  'activity_start',
  'completion_request',
]);

function defineRecordColumns() {
  return {
    /** Made by the phone, which makes a repeated push harmless. */
    id: uuid().primaryKey(),
    orgId: uuid().notNull(),
    activityId: uuid().notNull(),
    userId: uuid().notNull(),
    /** By the phone's clock. */
    createdAt: defineTimestamp().notNull(),
    receivedAt: defineTimestamp().notNull().defaultNow(),
    updatedAt: defineUpdatedAt(),
  };
}

function defineVoidColumns() {
  return {
    voidedAt: defineTimestamp(),
    voidedById: uuid(),
    voidReason: text(),
  };
}

function defineRecordConstraints(
  tableName: string,
  table: Record<'orgId' | 'activityId' | 'userId' | 'updatedAt', AnyPgColumn>,
) {
  return [
    referenceWithinOrganisation(
      `${tableName}_activity_fk`,
      [table.orgId, table.activityId],
      activities,
    ),
    referenceWithinOrganisation(
      `${tableName}_user_fk`,
      [table.orgId, table.userId],
      users,
    ),
    index(`${tableName}_activity_index`).on(table.activityId, table.updatedAt),
    index(`${tableName}_user_index`).on(table.userId, table.updatedAt),
  ];
}

export const timeEntries = pgTable(
  'time_entries',
  {
    ...defineRecordColumns(),
    ...defineVoidColumns(),
    date: date().notNull(),
    minutes: integer().notNull(),
    note: text().notNull().default(''),
    /** The coordinator who entered the time for the user, and why. */
    enteredById: uuid(),
    entryReason: text(),
  },
  table => [
    ...defineRecordConstraints('time_entries', table),
    check(
      'time_entries_minutes_check',
      sql`${table.minutes} between 1 and 1440`,
    ),
    index('time_entries_user_date_index').on(table.userId, table.date),
    index('time_entries_org_date_index').on(table.orgId, table.date),
  ],
);

export const updates = pgTable(
  'updates',
  {
    ...defineRecordColumns(),
    ...defineVoidColumns(),
    body: text().notNull(),
    attachmentIds: uuid().array().notNull(),
    declarationAccepted: boolean().notNull(),
    declarationText: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
  },
  table => [
    ...defineRecordConstraints('updates', table),
    checkPosition('updates_position_check', table),
    index('updates_org_created_index').on(table.orgId, table.createdAt),
  ],
);

/** Submitted results only: drafts stay on the phone. */
export const results = pgTable(
  'results',
  {
    ...defineRecordColumns(),
    ...defineVoidColumns(),
    templateId: uuid().notNull(),
    templateVersion: integer().notNull(),
    values: jsonb().$type<ResultValues>().notNull(),
  },
  table => [
    ...defineRecordConstraints('results', table),
    foreignKey({
      name: 'results_template_version_fk',
      columns: [table.templateId, table.templateVersion],
      foreignColumns: [templateVersions.templateId, templateVersions.version],
    }),
    index('results_template_index').on(table.templateId, table.createdAt),
  ],
);

export const attachments = pgTable(
  'attachments',
  {
    ...defineRecordColumns(),
    updateId: uuid().references(() => updates.id),
    resultId: uuid().references(() => results.id),
    fileName: text().notNull(),
    mime: text().notNull(),
    bytes: integer().notNull(),
    sha256: text().notNull(),
    /** Null until the file has been stored and verified. */
    remoteKey: text(),
  },
  table => [
    ...defineRecordConstraints('attachments', table),
    check(
      'attachments_parent_check',
      sql`num_nonnulls(${table.updateId}, ${table.resultId}) = 1`,
    ),
    index('attachments_update_index').on(table.updateId),
    index('attachments_result_index').on(table.resultId),
  ],
);

export const statusRequests = pgTable(
  'status_requests',
  {
    ...defineRecordColumns(),
    type: statusRequestType().notNull(),
    note: text().notNull().default(''),
  },
  table => defineRecordConstraints('status_requests', table),
);

/** Pushed items that the server refused. A row is deleted when its item is accepted later. */
export const recordRefusals = pgTable(
  'record_refusals',
  {
    recordId: uuid().notNull(),
    orgId: uuid().notNull(),
    userId: uuid().notNull(),
    /** Null when the item named no activity of the organisation. */
    activityId: uuid(),
    recordType: text().notNull(),
    code: text().$type<ErrorCode>().notNull(),
    /** The highest `rejectionCounts` value with which the record was refused. */
    rejectionCount: integer().notNull().default(0),
    refusedAt: defineTimestamp().notNull(),
    dismissedAt: defineTimestamp(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.recordId] }),
    referenceWithinOrganisation(
      'record_refusals_user_fk',
      [table.orgId, table.userId],
      users,
    ),
    referenceWithinOrganisation(
      'record_refusals_activity_fk',
      [table.orgId, table.activityId],
      activities,
    ).onDelete('cascade'),
    index('record_refusals_org_index').on(table.orgId, table.refusedAt),
    index('record_refusals_activity_index').on(table.activityId),
  ],
);
