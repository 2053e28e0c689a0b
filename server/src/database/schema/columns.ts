import { sql } from 'drizzle-orm';
import {
  check,
  foreignKey,
  integer,
  timestamp,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

export function defineId() {
  return uuid().primaryKey().defaultRandom();
}

export function defineTimestamp() {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** Counts coordinators' edits, for `expectedVersion`. Status changes do not increment it. */
export function defineVersion() {
  return integer().notNull().default(1);
}

/** On tables that phones pull, the `set_updated_at` trigger maintains this column. */
export function defineUpdatedAt() {
  return defineTimestamp().notNull().defaultNow();
}

/** A foreign key that includes `orgId`, so a row cannot refer to another organisation's row. */
export function referenceWithinOrganisation(
  name: string,
  columns: [orgId: AnyPgColumn, id: AnyPgColumn],
  target: { orgId: AnyPgColumn; id: AnyPgColumn },
) {
  return foreignKey({
    name,
    columns,
    foreignColumns: [target.orgId, target.id],
  });
}

export function checkPosition(
  name: string,
  { lat, lng }: { lat: AnyPgColumn; lng: AnyPgColumn },
) {
  return check(
    name,
    sql`(${lat} is null) = (${lng} is null) and ${lat} between -90 and 90 and ${lng} between -180 and 180`,
  );
}
