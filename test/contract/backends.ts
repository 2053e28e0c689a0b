import {
  createFieldFixture,
  createActivity,
  createTemplate,
  createUser,
  issueAccessCode,
} from '../../server/test/support/factories';
import { createFakeServer } from '../fakeServer/createFakeServer';

export const TEMPLATE_FIELDS = [
  {
    key: 'households',
    label: { en: 'Households' },
    type: 'number',
    required: true,
    options: [],
  },
];

/** Both backends hold a team of a leader and a worker, an outsider, and two released activities. */
export async function createFakeBackend() {
  const server = createFakeServer({ clock: { getNow: () => new Date() } });
  const [leader, worker, outsider] = [
    server.addUser({ role: 'leader' }),
    server.addUser(),
    server.addUser(),
  ];
  const team = server.addTeam(server.addProject(), {
    leader,
    members: [worker],
  });
  const template = server.addTemplate({ fields: TEMPLATE_FIELDS });
  const activity = server.addActivity(team);
  return {
    url: server.url,
    fetch: server.fetch,
    leader,
    worker,
    outsider,
    template,
    activity,
    templateActivity: server.addActivity(team, { templateId: template.id }),
    issueCode: async user => server.issueCode(user),
    completeActivity: async () => server.completeActivity(activity),
    reopenActivity: async () => server.reopenActivity(activity),
    removeWorker: async () => server.removeMember(team, worker),
    deactivateWorker: async () => server.deactivateUser(worker),
  };
}

export async function createRealBackend(server) {
  const { coordinator, leader, worker, team, activity } =
    await createFieldFixture(server);
  const { client } = coordinator;
  const template = await createTemplate(server, coordinator, {
    fields: TEMPLATE_FIELDS,
  });
  return {
    url: server.url,
    fetch: request => fetch(request),
    leader,
    worker,
    template,
    activity,
    outsider: await createUser(server, coordinator),
    templateActivity: await createActivity(server, team, {
      templateId: template.id,
    }),
    issueCode: user => issueAccessCode(server, user),
    completeActivity: () =>
      client.post(`/admin/activities/${activity.id}/complete`).expect(200),
    reopenActivity: () =>
      client.post(`/admin/activities/${activity.id}/reopen`).expect(200),
    removeWorker: () =>
      client
        .patch(`/admin/teams/${team.id}`)
        .send({ memberIds: [] })
        .expect(200),
    deactivateWorker: () =>
      client
        .patch(`/admin/users/${worker.id}`)
        .send({ active: false })
        .expect(200),
  };
}
