import { sql } from 'drizzle-orm';
import { check, date, pgTable, text, unique } from 'drizzle-orm/pg-core';
import {
  defineId,
  defineTimestamp,
  defineUpdatedAt,
  defineVersion,
} from './columns';
import { defineOrgId } from './organisations';

export const projects = pgTable(
  'projects',
  {
    id: defineId(),
    orgId: defineOrgId(),
    name: text().notNull(),
    description: text().notNull().default(''),
    startDate: date().notNull(),
    endDate: date(),
    externalRef: text(),
    /** ISO 3166-1 alpha-2. */
    countryCode: text(),
    /** OECD DAC five-digit purpose code. */
    sectorCode: text(),
    archivedAt: defineTimestamp(),
    searchText: text().notNull(),
    version: defineVersion(),
    updatedAt: defineUpdatedAt(),
  },
  table => [
    unique('projects_org_id_unique').on(table.orgId, table.id),
    unique('projects_external_ref_unique').on(table.orgId, table.externalRef),
    check(
      'projects_name_check',
      sql`char_length(${table.name}) between 1 and 120`,
    ),
    check(
      'projects_end_date_check',
      sql`${table.endDate} >= ${table.startDate}`,
    ),
  ],
);
