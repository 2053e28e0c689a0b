import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createActivity,
  createTeam,
  createUser,
  signInPhone,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';
import {
  createAttachmentItem,
  createPhoneFixture,
  createResultFixture,
  createResultItem,
  createStatusItem,
  createTimeEntryItem,
  createUpdateWithFile,
  pushForOutcomes,
  pushItems,
  queryRows,
  setActivityStatus,
} from '../support/syncItems';

const server = await setUpServer();
const FILE = Buffer.from('photo');
const DAY_MS = 86_400_000;

describe('time entries', () => {
  it.each([
    [{ date: '2026-03-20' }, 'date_in_future'],
    [{ date: '2026-03-11' }, 201],
    [{ date: '2026-02-28' }, 'date_before_start'],
    [{ minutes: 1.5 }, 'invalid_minutes'],
  ])(
    'on 10 March at noon UTC answers %o with %s',
    async (overrides, expected) => {
      server.clock.setNow('2026-03-10T12:00:00Z');
      const { phone, activity } = await createPhoneFixture(server);
      expect(
        await pushForOutcomes(phone, [
          createTimeEntryItem(activity, overrides),
        ]),
      ).toEqual([expected]);
    },
  );

  it('counts earlier items of the batch towards the daily limit', async () => {
    const { phone, activity } = await createPhoneFixture(server);
    const items = [1400, 60, 40].map(minutes =>
      createTimeEntryItem(activity, { minutes }),
    );
    expect(await pushForOutcomes(phone, items)).toEqual([
      201,
      'daily_limit_exceeded',
      201,
    ]);
  });
});

describe('access', () => {
  it('refuses a draft, and the activity of another team or organisation', async () => {
    const { phone, leader, project, team } = await createPhoneFixture(server);
    const activities = [
      await createActivity(server, team, { status: 'draft' }),
      await createActivity(
        server,
        await createTeam(server, project, { leader }),
      ),
      (await createPhoneFixture(server)).activity,
    ];
    expect(
      await pushForOutcomes(
        phone,
        activities.map(activity => createTimeEntryItem(activity)),
      ),
    ).toEqual(['not_assigned', 'not_assigned', 'not_found']);
  });

  it.each([
    [
      'leaving the team',
      ({ worker }) => [
        'update team_members set left_at = now() where user_id = $1',
        [worker.id],
      ],
    ],
    [
      'archiving the project',
      ({ project }) => [
        'update projects set archived_at = now() where id = $1',
        [project.id],
      ],
    ],
    [
      'a move to another team',
      ({ activity, otherTeam }) => [
        'update activities set team_id = $2 where id = $1',
        [activity.id, otherTeam.id],
      ],
    ],
    [
      'removing the template',
      ({ activity }) => [
        'update activities set template_id = null where id = $1',
        [activity.id],
      ],
    ],
  ])(
    'accepts queued work for 90 days after %s',
    async (_name, createStatement) => {
      const fixture = await createResultFixture(server);
      const otherTeam = await createTeam(server, fixture.project, {
        leader: fixture.leader,
      });
      await queryRows(server, ...createStatement({ ...fixture, otherTeam }));
      const outcomes = [];
      for (const dayCount of [89, 2]) {
        server.clock.advance(dayCount * DAY_MS);
        const phone = await signInPhone(server, fixture.worker);
        outcomes.push(
          ...(await pushForOutcomes(phone, [
            createResultItem(fixture.activity, { count: 1 }),
          ])),
        );
      }
      expect(outcomes).toEqual([201, 'not_assigned']);
    },
  );

  it("refuses a completion request from anyone but the team's leader", async () => {
    const { phone, activity } = await createPhoneFixture(server);
    expect(
      await pushForOutcomes(phone, [
        createStatusItem(activity, 'completion_request'),
      ]),
    ).toEqual(['not_team_leader']);
  });

  it('starts a released activity before requesting its completion, and logs both', async () => {
    const { leader, activity } = await createPhoneFixture(server);
    await pushItems(await signInPhone(server, leader), [
      createStatusItem(activity, 'completion_request'),
    ]);
    expect(
      await queryRows(
        server,
        'select action from audit_logs where entity_id = $1 order by id',
        [activity.id],
      ),
    ).toEqual([{ action: 'start' }, { action: 'request_completion' }]);
  });
});

describe('results and attachments', () => {
  it('names the field of an invalid answer', async () => {
    const { phone, activity } = await createResultFixture(server);
    expect(
      await pushItems(phone, [createResultItem(activity, { photo: 'x' })]),
    ).toMatchObject([
      {
        code: 'invalid_result',
        message:
          'values.count: required; values.photo: must be an attachment id',
      },
    ]);
  });

  it('validates a result against the version that it began on', async () => {
    const { phone, activity, template } = await createResultFixture(server);
    const fields = [
      { key: 'depth', type: 'number', required: true, label: {}, options: [] },
    ];
    await queryRows(
      server,
      'insert into template_versions (org_id, template_id, version, fields) values ($1, $2, 2, $3)',
      [template.orgId, template.id, JSON.stringify(fields)],
    );
    const items = [1, 2].map(templateVersion =>
      createResultItem(activity, { count: 3 }, { templateVersion }),
    );
    expect(await pushForOutcomes(phone, items)).toEqual([
      201,
      'invalid_result',
    ]);
  });

  it('accepts the photo of a stored result after the activity closed', async () => {
    const { phone, activity } = await createResultFixture(server);
    const result = createResultItem(activity, {
      count: 1,
      photo: randomUUID(),
    });
    await pushItems(phone, [result]);
    await setActivityStatus(server, activity, 'completed');
    expect(
      await pushForOutcomes(phone, [
        createAttachmentItem(FILE, {
          id: result.values.photo,
          resultId: result.id,
        }),
      ]),
    ).toEqual([201]);
  });

  it('refuses an oversized attachment and one that its record does not list', async () => {
    const { phone, activity } = await createPhoneFixture(server);
    const items = createUpdateWithFile(activity, FILE, {
      bytes: 26 * 1024 * 1024,
    });
    expect(
      await pushForOutcomes(phone, [
        ...items,
        createAttachmentItem(FILE, { updateId: items[0].id }),
      ]),
    ).toEqual([201, 'file_too_large', 'invalid_item']);
  });

  it("refuses an attachment to another user's record", async () => {
    const { phone, activity, project } = await createPhoneFixture(server);
    const [update, attachment] = createUpdateWithFile(activity, FILE);
    await pushItems(phone, [update]);
    const otherPhone = await signInPhone(
      server,
      await createUser(server, project),
    );
    expect(await pushForOutcomes(otherPhone, [attachment])).toEqual([
      'not_found',
    ]);
  });
});
