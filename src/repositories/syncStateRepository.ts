import type { Database } from '../database/connection';

const SYNC_STATE_KEYS = [
  'cursor',
  'pageToken',
  'scopeHash',
  'databaseEpoch',
  'lastSyncAt',
  'serverTime',
] as const;

type SyncStateKey = (typeof SYNC_STATE_KEYS)[number];

export type SyncState = Partial<Record<SyncStateKey, string>>;

export async function getSyncState(database: Database): Promise<SyncState> {
  const rows = await database
    .selectFrom('syncState')
    .selectAll()
    .where('key', 'in', SYNC_STATE_KEYS)
    .execute();
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}

/** Leaves the keys whose value is undefined unchanged. */
export async function saveSyncState(
  database: Database,
  state: SyncState & { visibleActivityIdsJson?: string },
): Promise<void> {
  const rows = Object.entries(state).flatMap(([key, value]) =>
    value === undefined ? [] : [{ key, value }],
  );
  await database.replaceInto('syncState').values(rows).execute();
}

export async function deleteSyncState(
  database: Database,
  keys: SyncStateKey[],
): Promise<void> {
  await database.deleteFrom('syncState').where('key', 'in', keys).execute();
}
