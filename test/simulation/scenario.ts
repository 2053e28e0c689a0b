import { addDays, getLocalDate } from '@waypost/domain';
import {
  createActivity,
  createCoordinator,
  createProject,
  createTeam,
  createTemplate,
  createUser,
} from '../../server/test/support/factories';
import { createFaultyLink } from './faultyLink';
import { createRandom } from './random';
import { createSimulatedPhone } from './simulatedPhone';

const TEMPLATE_FIELDS = [
  {
    key: 'marker',
    label: { en: 'Marker' },
    type: 'text',
    required: true,
    options: [],
  },
  {
    key: 'photo',
    label: { en: 'Photo' },
    type: 'photo',
    required: false,
    options: [],
  },
];

async function createOffice(environment) {
  const coordinator = await createCoordinator(environment);
  const users = [];
  for (const role of ['leader', 'leader', 'worker']) {
    users.push(await createUser(environment, coordinator, { role }));
  }
  const project = await createProject(environment, coordinator);
  const template = await createTemplate(environment, coordinator, {
    fields: TEMPLATE_FIELDS,
  });
  const teams = [
    await createTeam(environment, project, {
      name: 'North',
      leader: users[0],
      members: [users[1], users[2]],
    }),
    await createTeam(environment, project, {
      name: 'South',
      leader: users[1],
      members: [users[2]],
    }),
  ];
  const startDate = addDays(getLocalDate(new Date()), -10);
  const activities = [];
  for (const [index, status] of [
    'released',
    'released',
    'released',
    'released',
    'draft',
    'draft',
  ].entries()) {
    activities.push(
      await createActivity(environment, teams[index % 2], {
        startDate,
        status,
        templateId: template.id,
      }),
    );
  }
  // No step changes this team or reports on its activities, so nothing makes up for a skipped row.
  const unchangingTeam = await createTeam(environment, project, {
    name: 'East',
    leader: users[0],
    members: users.slice(1),
  });
  return {
    coordinator,
    users,
    project,
    template,
    teams,
    activities,
    unchangingTeam,
  };
}

/** An organisation of its own with three phones. The third is shared, and one of its users also has the second. */
export async function createScenario(environment, seed, countEvent) {
  const office = await createOffice(environment);
  const link = createFaultyLink({ environment, countEvent });
  const [firstUser, secondUser, thirdUser] = office.users;
  const phones = [[firstUser], [secondUser], [thirdUser, secondUser]].map(
    (users, index) =>
      createSimulatedPhone(
        { environment, link, countEvent },
        {
          name: `phone ${index}`,
          users,
          random: createRandom(seed, `phone ${index}`),
        },
      ),
  );
  const { request } = await office.coordinator.client.get('/auth/session');
  return {
    ...office,
    environment,
    link,
    phones,
    countEvent,
    random: createRandom(seed, 'steps'),
    /** What users tried to save, by the unique text in each record. */
    savesByMarker: new Map(),
    /** A refusal is a normal outcome of a random action. */
    async sendAdminRequest(method, path, body = undefined) {
      const response = await fetch(`${environment.url}/admin${path}`, {
        method,
        headers: {
          Cookie: request.cookies,
          'Content-Type': 'application/json',
        },
        body: body && JSON.stringify(body),
      });
      const text = await response.text();
      if (!response.ok && ![404, 409, 422].includes(response.status)) {
        throw new Error(
          `${method} ${path} answered ${response.status}: ${text}`,
        );
      }
      countEvent(response.ok ? 'adminSuccess' : 'adminRefusal');
      return text && JSON.parse(text);
    },
  };
}
