import {
  index,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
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
    direction: exchangeDirection().notNull(),
    entity: text().notNull(),
    entityId: uuid(),
    status: text().notNull(),
    at: defineTimestamp().notNull().defaultNow(),
  },
  table => [
    referenceWithinOrganisation(
      'exchange_logs_api_key_fk',
      [table.orgId, table.apiKeyId],
      apiKeys,
    ),
    index('exchange_logs_org_index').on(table.orgId, table.at),
  ],
);
