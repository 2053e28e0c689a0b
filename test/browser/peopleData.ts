import {
  createProject,
  createUser,
  signInPhone,
} from '../../server/test/support/factories';

const HOUR_MS = 3_600_000;

const TEAM_MEMBER_NAMES = {
  'Pump team': ['Grace Mwende', 'Amina Yusuf', 'Joseph Kilonzo', 'Peter Mutua'],
  'Survey team': ['Daniel Otieno', 'Éloïse Diallo', 'فاطمة الزهراء'],
  'Building team': ['Mary Wanjiru', 'Samuel Kiprop'],
};

async function createSyncedPhone(server, user, { ageHours, unsentCount }) {
  await signInPhone(server, user);
  await server.context.database.$client.query(
    `update sessions set device_name = 'Tecno Spark 10', app_version = '1.0.0', last_sync_at = $2, unsent_count = $3 where user_id = $1`,
    [user.id, new Date(Date.now() - ageHours * HOUR_MS), unsentCount],
  );
}

/** Three teams, a deactivated user, and two phones, of which Amina Yusuf's has 3 unsent items. */
export async function createPeople(server, coordinator) {
  const postEntity = async (path, body) =>
    (await coordinator.client.post(path).send(body).expect(201)).body;
  const project = await createProject(server, coordinator, {
    name: 'Kitui Clean Water',
  });
  const teams = [];
  const users = [];
  for (const [name, displayNames] of Object.entries(TEAM_MEMBER_NAMES)) {
    const members = await Promise.all(
      displayNames.map(displayName =>
        postEntity('/admin/users', { displayName }),
      ),
    );
    users.push(...members);
    teams.push(
      await postEntity('/admin/teams', {
        projectId: project.id,
        name,
        leaderId: members[0].id,
        memberIds: members.map(({ id }) => id),
      }),
    );
  }
  await createUser(server, coordinator, {
    displayName: 'Brian Omondi',
    active: false,
  });
  await createSyncedPhone(server, users[0], { ageHours: 0.2, unsentCount: 0 });
  await createSyncedPhone(server, users[1], { ageHours: 30, unsentCount: 3 });
  return { project, teams, users };
}
