import { describe, expect, it } from 'vitest';
import { createActivity, signInPhone } from '../support/factories';
import { setUpServer } from '../support/setUpServer';
import {
  createPhoneFixture,
  createResultFixture,
  createResultItem,
  createStatusItem,
  createTimeEntryItem,
  createUpdateItem,
  createUpdateWithFile,
  pullPage,
  pushForOutcomes,
  pushItems,
  queryRows,
  setActivityStatus,
} from '../support/syncItems';

const server = await setUpServer();
const FILE = Buffer.from('photo');

function listRefusals(user) {
  return queryRows(
    server,
    'select record_type, code, activity_id from record_refusals where user_id = $1',
    [user.id],
  );
}

describe('repeated items', () => {
  it('stores each item type once', async () => {
    const { leader, activity } = await createResultFixture(server);
    const phone = await signInPhone(server, leader);
    const items = [
      createStatusItem(activity, 'activity_start'),
      createTimeEntryItem(activity),
      ...createUpdateWithFile(activity, FILE),
      createUpdateItem(activity, {
        lat: -1.29,
        lng: 36.82,
        declarationText: null,
      }),
      createResultItem(activity, { count: 0, unknown: 'dropped' }),
      createStatusItem(activity, 'completion_request'),
    ];
    expect(await pushForOutcomes(phone, items)).toEqual(Array(7).fill(201));
    expect(await pushForOutcomes(phone, items)).toEqual(Array(7).fill(200));
    expect(await pullPage(phone)).toMatchObject({
      timeEntries: [{ minutes: 90, date: '2026-03-10' }],
      results: [{ values: { count: 0 } }],
    });
  });

  it('acknowledges a stored item after the activity closed', async () => {
    const { phone, activity } = await createPhoneFixture(server);
    const entry = createTimeEntryItem(activity);
    await pushItems(phone, [entry]);
    await setActivityStatus(server, activity, 'completed');
    expect(await pushForOutcomes(phone, [entry])).toEqual([200]);
  });

  it('refuses a stored id with other content', async () => {
    const { phone, activity } = await createPhoneFixture(server);
    const entry = createTimeEntryItem(activity);
    expect(
      await pushForOutcomes(phone, [entry, entry, { ...entry, minutes: 5 }]),
    ).toEqual([201, 200, 'id_conflict']);
  });

  it('does not repeat a completion request that was sent back', async () => {
    const { leader, activity } = await createPhoneFixture(server);
    const phone = await signInPhone(server, leader);
    const request = createStatusItem(activity, 'completion_request');
    await pushItems(phone, [request]);
    await setActivityStatus(server, activity, 'in_progress');
    await pushItems(phone, [request]);
    expect((await pullPage(phone)).activities[0].status).toBe('in_progress');
  });
});

describe('refusals', () => {
  it('fails only the item of a completed activity', async () => {
    const { phone, team, activity } = await createPhoneFixture(server);
    const closed = await createActivity(server, team, { status: 'completed' });
    expect(
      await pushItems(phone, [
        createUpdateItem(closed),
        createTimeEntryItem(activity),
        createTimeEntryItem(activity),
      ]),
    ).toMatchObject([
      { status: 409, message: 'Activity closed' },
      { status: 201 },
      { status: 201 },
    ]);
  });

  it('lists a refused record once, until it is accepted', async () => {
    const { phone, worker, activity } = await createPhoneFixture(server);
    const items = createUpdateWithFile(activity, FILE);
    await setActivityStatus(server, activity, 'completed');
    expect(await pushForOutcomes(phone, items)).toEqual([
      'activity_closed',
      'activity_closed',
    ]);
    expect(await listRefusals(worker)).toEqual([
      {
        record_type: 'update',
        code: 'activity_closed',
        activity_id: activity.id,
      },
    ]);
    await setActivityStatus(server, activity, 'in_progress');
    await pushItems(phone, items);
    expect(await listRefusals(worker)).toEqual([]);
  });

  it.each([
    ['note', { note: 'a\0b' }],
    ['date', { date: '2026-02-30' }],
    ['createdAt', { createdAt: '0000-01-01T00:00:00Z' }],
    ['createdAt', { createdAt: '2026-01-01T00:00:00+23:00' }],
    ['id', { id: 7 }],
    ['type', { type: 'unknown' }],
  ])('fails an item with an invalid %s alone', async (field, overrides) => {
    const { phone, activity } = await createPhoneFixture(server);
    expect(
      await pushItems(phone, [
        createTimeEntryItem(activity, overrides),
        null,
        createTimeEntryItem(activity),
      ]),
    ).toMatchObject([
      { code: 'invalid_item', message: expect.stringContaining(`${field}:`) },
      { id: null, status: 422 },
      { status: 201 },
    ]);
  });

  it('refuses an empty update and half a position', async () => {
    const { phone, activity } = await createPhoneFixture(server);
    expect(
      await pushForOutcomes(phone, [
        createUpdateItem(activity, { body: ' ' }),
        createUpdateItem(activity, { lat: 1 }),
      ]),
    ).toEqual(['invalid_item', 'invalid_item']);
  });

  it('refuses a batch of 501 items', async () => {
    const { phone } = await createPhoneFixture(server);
    await phone.client
      .post('/sync/push')
      .send({ items: Array(501).fill({}) })
      .expect(422);
  });
});
