import type { LocalizedText, TemplateField } from '@waypost/domain';
import {
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  defineId,
  defineTimestamp,
  defineUpdatedAt,
  defineVersion,
  referenceWithinOrganisation,
} from './columns';
import { defineOrgId } from './organisations';

export const templates = pgTable(
  'templates',
  {
    id: defineId(),
    orgId: defineOrgId(),
    name: text().notNull(),
    archivedAt: defineTimestamp(),
    searchText: text().notNull(),
    /** The latest row of `templateVersions`. */
    version: defineVersion(),
    updatedAt: defineUpdatedAt(),
  },
  table => [unique('templates_org_id_unique').on(table.orgId, table.id)],
);

/** Rows never change, so a result is always read against the version that it was written on. */
export const templateVersions = pgTable(
  'template_versions',
  {
    orgId: uuid().notNull(),
    templateId: uuid().notNull(),
    version: integer().notNull(),
    declarationText: text(),
    declarationTranslations: jsonb()
      .$type<LocalizedText>()
      .notNull()
      .default({}),
    fields: jsonb().$type<TemplateField[]>().notNull(),
    createdAt: defineTimestamp().notNull().defaultNow(),
  },
  table => [
    primaryKey({ columns: [table.templateId, table.version] }),
    referenceWithinOrganisation(
      'template_versions_template_fk',
      [table.orgId, table.templateId],
      templates,
    ).onDelete('cascade'),
  ],
);
