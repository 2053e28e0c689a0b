import { bigint, integer, pgTable, uuid, varchar } from 'drizzle-orm/pg-core';

/** Holds one row. A restore changes `databaseEpoch`, which makes phones resend their records. */
export const installation = pgTable('installation', {
  databaseEpoch: uuid().primaryKey().defaultRandom(),
});

/** The table layout that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
