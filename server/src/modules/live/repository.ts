import { defineStatement, type Connection } from '../../database/statements';

const selectLeaders = defineStatement<{ id: string }>(`
  select distinct leader_id as id from team_members m join teams t on t.id = m.team_id
  where m.user_id = any($1) and m.left_at is null and t.leader_id <> m.user_id
`);

export async function listLeaderIds(
  connection: Connection,
  memberIds: string[],
) {
  return (await selectLeaders(connection, [memberIds])).map(({ id }) => id);
}

const notifyEachRoom = defineStatement(
  "select pg_notify('waypost_changed', room) from unnest($1::text[]) room",
);

export async function notifyRooms(connection: Connection, rooms: string[]) {
  await notifyEachRoom(connection, [rooms]);
}
