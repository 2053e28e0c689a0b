import { describe, expect, it } from 'vitest';
import {
  createActivity,
  createTeam,
  createTemplate,
  createUser,
  signInPhone,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';
import {
  createPhoneFixture,
  createTimeEntryItem,
  pullPage,
  pushItems,
  queryRows,
} from '../support/syncItems';

const server = await setUpServer();

/** Pulls everything, and returns a function that pulls what changed afterwards. */
async function startPulling(phone) {
  const { cursor, scopeHash } = await pullPage(phone);
  return () => pullPage(phone, { since: cursor, scopeHash });
}

async function createLoggedFixture() {
  const fixture = await createPhoneFixture(server);
  const leaderPhone = await signInPhone(server, fixture.leader);
  await pushItems(fixture.phone, [
    createTimeEntryItem(fixture.activity, { minutes: 120 }),
  ]);
  await pushItems(leaderPhone, [
    createTimeEntryItem(fixture.activity, { minutes: 30 }),
  ]);
  return { ...fixture, leaderPhone };
}

describe('GET /sync/pull', () => {
  it("sends the released activities of the user's teams with what they refer to", async () => {
    const { phone, leader, project, team, activity } =
      await createPhoneFixture(server);
    await createActivity(server, team, { status: 'draft' });
    await createActivity(server, await createTeam(server, project, { leader }));
    const page = await pullPage(phone);
    expect(page).toMatchObject({
      activities: [{ id: activity.id, startDate: '2026-03-01' }],
      projects: [{ name: 'Clean Water', startDate: '2026-01-01' }],
      teams: [{ leaderId: leader.id }],
      visibleActivityIds: [activity.id],
      organisation: { name: 'Test Trust', defaultLocale: 'en' },
      nextPageToken: null,
    });
    expect(page.users).toHaveLength(2);
  });

  it("gives a worker their own records and the others' total", async () => {
    const { phone } = await createLoggedFixture();
    expect(await pullPage(phone)).toMatchObject({
      timeEntries: [{ minutes: 120 }],
      activityTotals: [{ otherUserMinutes: 30, otherUserResultCount: 0 }],
    });
  });

  it("gives a leader the team's records", async () => {
    const { leaderPhone } = await createLoggedFixture();
    expect((await pullPage(leaderPhone)).timeEntries).toHaveLength(2);
  });

  it('sends earlier records to a member who becomes the leader', async () => {
    const { phone, team, worker } = await createLoggedFixture();
    const pullChanges = await startPulling(phone);
    await queryRows(server, 'update teams set leader_id = $2 where id = $1', [
      team.id,
      worker.id,
    ]);
    expect((await pullChanges()).timeEntries).toMatchObject([{ minutes: 30 }]);
  });

  it('sends only the total after a teammate logs time', async () => {
    const { phone, leaderPhone, activity } = await createLoggedFixture();
    const pullChanges = await startPulling(phone);
    await pushItems(leaderPhone, [
      createTimeEntryItem(activity, { minutes: 5 }),
    ]);
    const page = await pullChanges();
    expect(page).toMatchObject({
      activities: [],
      projects: [],
      teams: [],
      users: [],
      timeEntries: [],
      activityTotals: [{ otherUserMinutes: 35 }],
    });
    expect(page.visibleActivityIds).toBeUndefined();
  });

  it('sends earlier activities to a user who joins the team', async () => {
    const { team, activity } = await createPhoneFixture(server);
    const user = await createUser(server, team);
    const pullChanges = await startPulling(await signInPhone(server, user));
    await queryRows(
      server,
      'insert into team_members (org_id, team_id, user_id) values ($1, $2, $3)',
      [team.orgId, team.id, user.id],
    );
    expect((await pullChanges()).activities).toMatchObject([
      { id: activity.id },
    ]);
  });

  it('withdraws the activities of a removed member, and acknowledges their late entry', async () => {
    const { phone, worker, activity } = await createPhoneFixture(server);
    const pullChanges = await startPulling(phone);
    await queryRows(
      server,
      'update team_members set left_at = now() where user_id = $1',
      [worker.id],
    );
    await pushItems(phone, [createTimeEntryItem(activity, { minutes: 120 })]);
    expect(await pullChanges()).toMatchObject({
      activities: [],
      visibleActivityIds: [],
      timeEntries: [{ minutes: 120 }],
    });
  });

  it('sends the activities of a project again when it is restored', async () => {
    const { phone, project, activity } = await createPhoneFixture(server);
    await queryRows(
      server,
      'update projects set archived_at = now() where id = $1',
      [project.id],
    );
    const pullChanges = await startPulling(phone);
    await queryRows(
      server,
      'update projects set archived_at = null where id = $1',
      [project.id],
    );
    expect(await pullChanges()).toMatchObject({
      activities: [{ id: activity.id }],
      visibleActivityIds: [activity.id],
    });
  });

  it('sends an old template when an activity starts to use it', async () => {
    const { phone, project, activity } = await createPhoneFixture(server);
    const template = await createTemplate(server, project, { fields: [] });
    const pullChanges = await startPulling(phone);
    await queryRows(
      server,
      'update activities set template_id = $2 where id = $1',
      [activity.id, template.id],
    );
    expect((await pullChanges()).templates).toMatchObject([
      { id: template.id, version: 1 },
    ]);
  });

  it('pages through 250 activities that share one timestamp, and their records', async () => {
    const { phone, team, activity } = await createPhoneFixture(server);
    await Promise.all(
      Array.from({ length: 249 }, () =>
        createActivity(server, team, { status: 'draft' }),
      ),
    );
    await queryRows(
      server,
      "update activities set status = 'released' where team_id = $1",
      [team.id],
    );
    await pushItems(
      phone,
      Array.from({ length: 60 }, () =>
        createTimeEntryItem(activity, { minutes: 1 }),
      ),
    );
    const pages = [];
    do {
      pages.push(
        await pullPage(phone, {
          pageSize: 100,
          pageToken: pages.at(-1)?.nextPageToken,
        }),
      );
    } while (pages.at(-1).nextPageToken);
    const ids = pages
      .flatMap(page => [...page.activities, ...page.timeEntries])
      .map(({ id }) => id);
    expect(new Set(ids).size).toBe(310);
    expect(pages.map(page => 'cursor' in page)).toEqual([
      false,
      false,
      false,
      true,
    ]);
  });

  it('names an invalid page token', async () => {
    const { phone } = await createPhoneFixture(server);
    const { body } = await phone.client
      .get('/sync/pull?pageToken=abc')
      .expect(422);
    expect(body.details).toMatchObject([{ field: 'pageToken' }]);
  });

  it("stores the phone's report in its session", async () => {
    const { phone, worker } = await createPhoneFixture(server);
    await phone.client
      .get('/sync/pull?unsentCount=3&deviceName=Pixel')
      .set('X-App-Version', '1.2.0')
      .expect(200);
    expect(
      await queryRows(
        server,
        'select app_version, device_name, unsent_count, last_sync_at from sessions where user_id = $1',
        [worker.id],
      ),
    ).toEqual([
      {
        app_version: '1.2.0',
        device_name: 'Pixel',
        unsent_count: 3,
        last_sync_at: expect.any(Date),
      },
    ]);
  });
});
