import { getOnlyRow } from '../../database/queries';
import { defineStatement, type Connection } from '../../database/statements';
import type { PullPage } from './pullSchemas';

/** The teams of user `$1`. A change of the team or of the membership may have made its rows visible. */
export const CURRENT_TEAMS = `(
  select t.id, t.project_id, t.leader_id, greatest(t.updated_at, m.updated_at) as changed_at
  from team_members m join teams t on t.id = m.team_id join projects p on p.id = t.project_id
  where m.user_id = $1 and m.left_at is null and p.archived_at is null
)`;

/** The activities that the phone of user `$1` holds. */
export const VISIBLE_ACTIVITIES = `(
  select a.*, team.leader_id, greatest(a.updated_at, team.changed_at) as changed_at
  from ${CURRENT_TEAMS} team join activities a on a.team_id = team.id
  where a.status <> 'draft'
)`;

// Autovacuum has no role and writes no pulled row. Another role's backend hides its state and xact_start.
const selectCursor = defineStatement<{ cursor: Date | null }>(`
  select case when bool_or(state is null or state = 'disabled') then null
    else date_trunc('milliseconds', least(now(), min(xact_start))) end as cursor
  from pg_stat_activity
  where datname = current_database() and backend_xid is not null and usesysid is not null
`);

/**
 * Returns an instant that precedes the `updated_at` of every row that is not committed yet, or null
 * when PostgreSQL does not tell. It must run before the rows are read.
 */
export async function findCursor(connection: Connection) {
  return getOnlyRow(await selectCursor(connection, [])).cursor;
}

type Scope = Required<
  Pick<PullPage, 'scopeHash' | 'databaseEpoch' | 'organisation'>
> & { activityIds: string[] | null };

// A sum of 64-bit hashes identifies the set without sorting it.
const selectScope = defineStatement<Scope>(`
  with visible as materialized (select id from ${VISIBLE_ACTIVITIES} activity),
  scope as (select count(*) || '.' || coalesce(sum(uuid_hash_extended(id, 0)), 0) as hash from visible)
  select hash as "scopeHash",
    case when hash is distinct from $3 then to_json(array(select id from visible)) end as "activityIds",
    (select database_epoch from installation) as "databaseEpoch",
    (select json_build_object('name', name, 'defaultLocale', default_locale)
      from organisations where id = $2) as organisation
  from scope
`);

export async function getScope(
  connection: Connection,
  { orgId, userId }: { orgId: string; userId: string },
  knownHash: string | undefined,
) {
  const { activityIds, ...scope } = getOnlyRow(
    await selectScope(connection, [userId, orgId, knownHash]),
  );
  return { ...scope, visibleActivityIds: activityIds ?? undefined };
}

export interface PhoneReport {
  appVersion?: string;
  deviceName?: string;
  unsentCount?: number;
}

const updateSessionReport = defineStatement(`
  update sessions set last_sync_at = $2, app_version = coalesce($3, app_version),
    device_name = coalesce($4, device_name), unsent_count = coalesce($5, unsent_count)
  where id = $1
`);

export async function savePhoneReport(
  connection: Connection,
  sessionId: string,
  report: PhoneReport,
  syncedAt: Date,
) {
  await updateSessionReport(connection, [
    sessionId,
    syncedAt,
    report.appVersion,
    report.deviceName,
    report.unsentCount,
  ]);
}
