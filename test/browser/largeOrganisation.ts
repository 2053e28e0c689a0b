import { addDays, getLocalDate, normalizeSearchText } from '@waypost/domain';
import { activities, users } from '../../server/src/database/schema';
import {
  createEmail,
  createProject,
  createTeam,
  createTemplate,
} from '../../server/test/support/factories';

const USER_COUNT = 500;
const TEAM_SIZE = 20;
const ACTIVITIES_PER_TEAM = 200;
const STATUSES = [
  'draft',
  'released',
  'in_progress',
  'completion_requested',
  'completed',
];

function createUserRow(orgId, index) {
  const displayName = `Worker ${index + 1}`;
  return {
    orgId,
    displayName,
    searchText: normalizeSearchText(displayName),
    email: createEmail(),
    role: index % TEAM_SIZE === 0 ? 'leader' : 'worker',
  };
}

function createActivityRow(team, index) {
  const title = `Visit ${index + 1}`;
  return {
    orgId: team.orgId,
    projectId: team.projectId,
    teamId: team.id,
    title,
    searchText: normalizeSearchText(title),
    status: STATUSES[index % STATUSES.length],
    startDate: addDays(getLocalDate(new Date()), (index % 56) - 28),
    plannedHours: 8,
    lat: -Math.floor(index / 70) / 20,
    lng: 35 + (index % 70) / 20,
  };
}

/** Adds one project with 500 users in 25 teams and 5,000 activities, 1,000 in each status. */
export async function createLargeOrganisation(server, coordinator) {
  const { database } = server.context;
  const project = await createProject(server, coordinator);
  await createTemplate(server, coordinator, { fields: [] });
  const userRows = await database
    .insert(users)
    .values(
      Array.from({ length: USER_COUNT }, (_, index) =>
        createUserRow(coordinator.orgId, index),
      ),
    )
    .returning();
  for (let teamIndex = 0; teamIndex < USER_COUNT / TEAM_SIZE; teamIndex++) {
    const [leader, ...members] = userRows.splice(0, TEAM_SIZE);
    const team = await createTeam(server, project, {
      leader,
      members,
      name: `Team ${teamIndex + 1}`,
    });
    await database
      .insert(activities)
      .values(
        Array.from({ length: ACTIVITIES_PER_TEAM }, (_, index) =>
          createActivityRow(team, teamIndex * ACTIVITIES_PER_TEAM + index),
        ),
      );
  }
  return { project };
}
