import { randomUUID } from 'node:crypto';
import { addDays, getLocalDate } from '@waypost/domain';
import * as tables from '../../server/src/database/schema';
import {
  createActivity,
  createProject,
  createTeam,
  createTemplate,
  createUser,
  issueAccessCode,
} from '../../server/test/support/factories';

/** One project with one team, in an organisation that has issued a login code. */
export async function createPlanningTeam(
  server,
  coordinator,
  {
    projectName = 'Kitui Clean Water',
    teamName = 'Pump team',
    leaderName = 'Amina Yusuf',
    description = '',
  } = {},
) {
  const leader = await createUser(server, coordinator, {
    displayName: leaderName,
    role: 'leader',
  });
  const project = await createProject(server, coordinator, {
    name: projectName,
    description,
  });
  await issueAccessCode(server, leader);
  return createTeam(server, project, { leader, name: teamName });
}

const PROJECTS = [
  {
    projectName: 'Kitui Clean Water',
    teamName: 'Pump team',
    leaderName: 'Amina Yusuf',
    description:
      'Repairs hand pumps and protects wells in twelve villages, and trains a water committee in each.',
  },
  {
    projectName: 'Dryland Farming',
    teamName: 'Farm team',
    leaderName: 'Joseph Mutua',
    description: 'Drought-tolerant seed and tree nurseries.',
  },
  {
    projectName: 'Coast Sanitation',
    teamName: 'Building team',
    leaderName: 'Grace Wanjiru',
    description:
      'Latrines and hygiene classes for primary schools along the coast.',
  },
];
const TITLES = [
  'Dig test pit',
  'Chlorinate well',
  'Map grazing routes',
  'Hold hygiene class',
  'Train water committee',
  'Distribute seed kits',
  'Test water quality',
  'Repair hand pump',
  'Survey borehole sites',
  'Clear the intake pipe',
  'Register households',
];
const LOCATIONS = ['Mutomo', 'Ikutha', 'Kibwezi', 'Malindi'];
const STATUSES = [
  'draft',
  'draft',
  'released',
  'draft',
  'released',
  'in_progress',
  'completion_requested',
  'in_progress',
  'completed',
  'completed',
];
const ACTIVITY_COUNT = 45;
const LONG_TITLE =
  'Inspect and disinfect every rainwater tank at the dispensary, the primary school and the market before the long rains';

async function createRecords(server, team, activity) {
  const record = {
    orgId: team.orgId,
    activityId: activity.id,
    userId: team.leaderId,
    createdAt: new Date(activity.startDate),
  };
  await server.context.database.insert(tables.timeEntries).values({
    ...record,
    id: randomUUID(),
    date: activity.startDate,
    minutes: 450,
  });
  await server.context.database.insert(tables.updates).values({
    ...record,
    id: randomUUID(),
    body: 'The committee met us on site. Work went as planned.',
    attachmentIds: [],
    declarationAccepted: false,
  });
}

/** Three projects whose activities span every status over several weeks. Returns their teams. */
export async function createPlanningData(server, coordinator) {
  const teams = await Promise.all(
    PROJECTS.map(project => createPlanningTeam(server, coordinator, project)),
  );
  const template = await createTemplate(server, coordinator, { fields: [] });
  for (let index = 0; index < ACTIVITY_COUNT; index += 1) {
    const team = teams[index % 2 ? 0 : (index / 2) % teams.length];
    const status =
      STATUSES[Math.min(Math.floor(index / 3), STATUSES.length - 1)];
    const activity = await createActivity(server, team, {
      title:
        index === 7
          ? LONG_TITLE
          : `${TITLES[index % TITLES.length]} ${index + 1}`,
      status,
      teamId: index === 3 ? null : team.id,
      templateId: index % 3 ? template.id : null,
      locationName: LOCATIONS[index % LOCATIONS.length],
      lat: -1.85,
      lng: 38.21,
      startDate: addDays(getLocalDate(new Date()), 14 - index),
      plannedHours: index % 9 === 8 ? null : 4 + (index % 5) * 2.5,
    });
    if (status !== 'draft' && status !== 'released') {
      await createRecords(server, team, activity);
    }
  }
  return teams;
}
