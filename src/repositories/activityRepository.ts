import type { Database } from '../database/connection';
import { selectJsonValues } from '../database/jsonValues';
import {
  getShownStatus,
  selectLoggedMinutes,
  selectOwnMinutes,
  STATUS_COLUMNS,
} from './activityColumns';

export type Activity = NonNullable<Awaited<ReturnType<typeof findActivity>>>;

function listMembers(database: Database, memberIdsJson: string | null) {
  return database
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('id', 'in', selectJsonValues(JSON.parse(memberIdsJson ?? '[]')))
    .orderBy('displayName')
    .execute();
}

/** Also finds an activity that has left the user's scope, for the sake of their own records. */
export async function findActivity(
  database: Database,
  userId: string,
  activityId: string,
) {
  const row = await database
    .selectFrom('activities')
    .leftJoin('projects', 'projects.id', 'activities.projectId')
    .leftJoin('teams', 'teams.id', 'activities.teamId')
    .leftJoin('users as leaders', 'leaders.id', 'teams.leaderId')
    .leftJoin('activityTotals', 'activityTotals.activityId', 'activities.id')
    .selectAll('activities')
    .select(STATUS_COLUMNS)
    .select([
      'projects.name as projectName',
      'teams.name as teamName',
      'leaderId',
      'leaders.displayName as leaderName',
      'memberIdsJson',
      'otherUserResultCount',
      selectOwnMinutes(userId).as('ownMinutes'),
      selectLoggedMinutes(userId).as('loggedMinutes'),
    ])
    .where('activities.id', '=', activityId)
    .executeTakeFirst();
  if (!row) {
    return null;
  }
  return {
    ...row,
    status: getShownStatus(row),
    otherUserResultCount: row.otherUserResultCount ?? 0,
    members: await listMembers(database, row.memberIdsJson),
    isLeader: row.leaderId === userId,
    isReadOnly: row.status === 'completed' || !row.isVisible,
  };
}

export async function getActivityStartDate(
  database: Database,
  activityId: string,
) {
  const { startDate } = await database
    .selectFrom('activities')
    .select('startDate')
    .where('id', '=', activityId)
    .executeTakeFirstOrThrow();
  return startDate;
}
