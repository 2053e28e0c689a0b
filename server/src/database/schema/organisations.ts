import type { IatiOrganisationType, Locale } from '@waypost/domain';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineId, defineUpdatedAt, defineVersion } from './columns';

export const organisations = pgTable('organisations', {
  id: defineId(),
  name: text().notNull(),
  defaultLocale: text().$type<Locale>().notNull().default('en'),
  timeZone: text().notNull().default('UTC'),
  iatiIdentifier: text(),
  iatiOrganisationType: text().$type<IatiOrganisationType>(),
  version: defineVersion(),
  updatedAt: defineUpdatedAt(),
});

export function defineOrgId() {
  return uuid()
    .notNull()
    .references(() => organisations.id);
}
