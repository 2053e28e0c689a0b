import type { ErrorCode } from '@waypost/domain';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import {
  defineId,
  defineTimestamp,
  referenceWithinOrganisation,
} from './columns';
import { defineOrgId, organisations } from './organisations';

export const apiKeyScope = pgEnum('api_key_scope', ['read', 'write']);
export const exchangeDirection = pgEnum('exchange_direction', ['in', 'out']);

export const apiKeys = pgTable(
  'api_keys',
  {
    id: defineId(),
    orgId: defineOrgId(),
    name: text().notNull(),
    scope: apiKeyScope().notNull(),
    keyHash: text().notNull().unique('api_keys_key_unique'),
    createdAt: defineTimestamp().notNull().defaultNow(),
    revokedAt: defineTimestamp(),
  },
  table => [unique('api_keys_org_id_unique').on(table.orgId, table.id)],
);

export const exchangeLogs = pgTable(
  'exchange_logs',
  {
    id: defineId(),
    /** Null when the call carried no known key. */
    orgId: uuid().references(() => organisations.id),
    apiKeyId: uuid(),
    /** The coordinator, when the call came from the back-office. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    format: text({ enum: ['json', 'iati'] })
      .notNull()
      .default('json'),
    direction: exchangeDirection().notNull(),
    entity: text().notNull(),
    /** Set when the call carried exactly one project. */
    entityId: uuid(),
    status: text().$type<'ok' | ErrorCode>().notNull(),
    /** The error's message, as the caller received it. */
    message: text(),
    projectCount: integer().notNull().default(0),
    activityCount: integer().notNull().default(0),
    at: defineTimestamp().notNull().defaultNow(),
  },
  table => [
    referenceWithinOrganisation(
      'exchange_logs_api_key_fk',
      [table.orgId, table.apiKeyId],
      apiKeys,
    ),
    index('exchange_logs_org_index').on(table.orgId, table.at),
    index('exchange_logs_api_key_index').on(table.apiKeyId, table.at),
  ],
);
