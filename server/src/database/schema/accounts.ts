import { USER_ROLES, type Locale } from '@waypost/domain';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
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

export const userRole = pgEnum('user_role', USER_ROLES);
export const sessionKind = pgEnum('session_kind', ['phone', 'browser']);

export const users = pgTable(
  'users',
  {
    id: defineId(),
    orgId: defineOrgId(),
    displayName: text().notNull(),
    /** Stored as `normalizeEmail` returns it. */
    email: text().notNull().unique('users_email_unique'),
    role: userRole().notNull(),
    locale: text().$type<Locale>(),
    active: boolean().notNull().default(true),
    passwordHash: text(),
    searchText: text().notNull(),
    version: defineVersion(),
    updatedAt: defineUpdatedAt(),
  },
  table => [
    unique('users_org_id_unique').on(table.orgId, table.id),
    index('users_name_index').on(table.orgId, table.searchText, table.id),
  ],
);

/** One row per user, so issuing a code replaces the previous one. */
export const accessCodes = pgTable(
  'access_codes',
  {
    id: defineId(),
    orgId: uuid().notNull(),
    userId: uuid().notNull().unique('access_codes_user_unique'),
    codeHash: text().notNull(),
    qrTokenHash: text().notNull().unique('access_codes_qr_token_unique'),
    failedAttemptCount: integer().notNull().default(0),
    expiresAt: defineTimestamp().notNull(),
    usedAt: defineTimestamp(),
  },
  table => [
    referenceWithinOrganisation(
      'access_codes_user_fk',
      [table.orgId, table.userId],
      users,
    ).onDelete('cascade'),
  ],
);

export const passwordLinks = pgTable(
  'password_links',
  {
    userId: uuid().primaryKey(),
    orgId: uuid().notNull(),
    tokenHash: text().notNull().unique('password_links_token_unique'),
    expiresAt: defineTimestamp().notNull(),
  },
  table => [
    referenceWithinOrganisation(
      'password_links_user_fk',
      [table.orgId, table.userId],
      users,
    ).onDelete('cascade'),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: defineId(),
    orgId: uuid().notNull(),
    userId: uuid().notNull(),
    kind: sessionKind().notNull(),
    /** A phone's bearer token, or a browser's cookie. */
    accessTokenHash: text().notNull().unique('sessions_access_token_unique'),
    accessExpiresAt: defineTimestamp().notNull(),
    refreshTokenHash: text().unique('sessions_refresh_token_unique'),
    refreshExpiresAt: defineTimestamp(),
    revokedAt: defineTimestamp(),
    createdAt: defineTimestamp().notNull(),
    /** The remaining columns hold what a phone reported in its last sync. */
    deviceName: text(),
    appVersion: text(),
    lastSyncAt: defineTimestamp(),
    unsentCount: integer().notNull().default(0),
  },
  table => [
    referenceWithinOrganisation(
      'sessions_user_fk',
      [table.orgId, table.userId],
      users,
    ),
    index('sessions_user_index').on(table.userId),
  ],
);
