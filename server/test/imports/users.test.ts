import { describe, expect, it } from 'vitest';
import { createCoordinator, createEmail } from '../support/factories';
import { setUpServer } from '../support/setUpServer';
import { listErrors, postFile } from './importRequests';

const server = await setUpServer();
const postUsers = (coordinator, content) =>
  postFile(coordinator, 'users', content);

async function searchUsers({ client }, search) {
  return (await client.get('/admin/users').query({ search }).expect(200)).body
    .items;
}

describe('POST /admin/imports/users', () => {
  it('reads headers, roles and languages in French', async () => {
    const coordinator = await createCoordinator(server);
    const email = createEmail();
    await postUsers(
      coordinator,
      `Nom;E-mail;Rôle;Langue\nJosé;${email.toUpperCase()};chef d'équipe;portugais`,
    ).expect(200);
    expect(await searchUsers(coordinator, 'jose')).toMatchObject([
      {
        displayName: 'José',
        email,
        role: 'leader',
        locale: 'pt',
        active: true,
      },
    ]);
  });

  it('makes a worker with a generated address from a name alone', async () => {
    const coordinator = await createCoordinator(server);
    await postUsers(coordinator, 'Staff list\nName\nAmina Yusuf').expect(200);
    expect(await searchUsers(coordinator, 'amina')).toMatchObject([
      {
        role: 'worker',
        email: expect.stringMatching(/^amina\d+@wp\.invalid$/),
      },
    ]);
  });

  it('creates each user once when a file is imported twice at the same time', async () => {
    const coordinator = await createCoordinator(server);
    const content = `Name,E-mail\nAmina,\nOmar,${createEmail()}\nOmar,${createEmail()}`;
    const responses = await Promise.all(
      [1, 2].map(() => postUsers(coordinator, content).expect(200)),
    );
    expect(
      responses
        .map(({ body }) => [body.createdCount, body.skippedCount])
        .sort(),
    ).toEqual([
      [0, 3],
      [3, 0],
    ]);
  });

  it("leaves an existing user's role unchanged", async () => {
    const coordinator = await createCoordinator(server);
    await postUsers(
      coordinator,
      `Name,E-mail,Role\nSomeone,${coordinator.email},worker`,
    ).expect(200);
    expect(await searchUsers(coordinator, coordinator.email)).toMatchObject([
      { displayName: 'Test Coordinator', role: 'coordinator' },
    ]);
  });

  it('prefers a header to a title row of the same width', async () => {
    const { body } = await postUsers(
      await createCoordinator(server),
      'Staff,2026\nName,Phone\nAmina,0712',
    ).expect(200);
    expect(body.previewRows).toMatchObject([
      { row: 3, values: { name: 'Amina' } },
    ]);
  });

  it.each(['Total', '---', '12'])('refuses the footer row %s', async footer => {
    const errors = await listErrors(
      postUsers(await createCoordinator(server), `Name\nAmina\n${footer}`),
    );
    expect(errors).toMatchObject([{ row: 3, code: 'not_a_name' }]);
  });

  it('reports every invalid row and stores nothing', async () => {
    const coordinator = await createCoordinator(server);
    const outsider = await createCoordinator(server);
    const email = createEmail();
    const content = [
      'Name,E-mail,Role,Language',
      `Amina,${email},,`,
      `Omar,${email},,`,
      `Grace,${outsider.email},,`,
      'Ana,ana,chief,Klingon',
    ].join('\n');
    const errors = await listErrors(postUsers(coordinator, content));
    expect(errors.map(({ row, code }) => [row, code])).toEqual([
      [3, 'duplicate_email'],
      [4, 'email_in_use'],
      [5, 'invalid_email'],
      [5, 'unknown_role'],
      [5, 'unknown_language'],
    ]);
    expect(await searchUsers(coordinator, 'amina')).toEqual([]);
  });
});
