import { describe, expect, it } from 'vitest';
import { createActivity, signInPhone } from '../support/factories';
import { setUpServer } from '../support/setUpServer';
import {
  createPhoneFixture,
  createTimeEntryItem,
  pullPage,
  pushForOutcomes,
  queryRows,
} from '../support/syncItems';

const server = await setUpServer();

async function beginTransaction() {
  const connection = await server.context.database.$client.connect();
  await connection.query('begin');
  return {
    query: (statement, parameters) => connection.query(statement, parameters),
    async commit() {
      await connection.query('commit');
      connection.release();
    },
  };
}

function createActivities(team, count) {
  return Promise.all(
    Array.from({ length: count }, () => createActivity(server, team)),
  );
}

async function pushConcurrently(batches) {
  const outcomes = await Promise.all(
    batches.map(([phone, items]) => pushForOutcomes(phone, items)),
  );
  return outcomes.flat().sort();
}

describe('concurrent sync', () => {
  it('holds the daily limit across activities', async () => {
    const { phone, team } = await createPhoneFixture(server);
    const activities = await createActivities(team, 20);
    const outcomes = await pushConcurrently(
      activities.map(activity => [
        phone,
        [createTimeEntryItem(activity, { minutes: 400 })],
      ]),
    );
    expect(outcomes.filter(outcome => outcome === 201)).toHaveLength(3);
  });

  it('stores an item once when its retries overlap', async () => {
    const { phone, activity } = await createPhoneFixture(server);
    const batch = [phone, [createTimeEntryItem(activity)]];
    expect(await pushConcurrently(Array(4).fill(batch))).toEqual([
      200, 200, 200, 201,
    ]);
  });

  it('gives an id to one of two users who push it together', async () => {
    const fixtures = [
      await createPhoneFixture(server),
      await createPhoneFixture(server),
    ];
    const { id } = createTimeEntryItem(fixtures[0].activity);
    expect(
      await pushConcurrently(
        fixtures.map(({ phone, activity }) => [
          phone,
          [createTimeEntryItem(activity, { id })],
        ]),
      ),
    ).toEqual([201, 'id_conflict']);
  });

  it('does not deadlock on batches that name activities in opposite orders', async () => {
    const { phone, leader, team } = await createPhoneFixture(server);
    const leaderPhone = await signInPhone(server, leader);
    const activities = await createActivities(team, 10);
    const createEntries = list =>
      list.map(activity => createTimeEntryItem(activity, { minutes: 1 }));
    const batches = Array.from({ length: 20 }, (_value, index) =>
      index % 2
        ? [phone, createEntries(activities)]
        : [leaderPhone, createEntries(activities.toReversed())],
    );
    expect(await pushConcurrently(batches)).toEqual(Array(200).fill(201));
  });

  it('refuses an entry that waited for a completion', async () => {
    const { phone, activity } = await createPhoneFixture(server);
    const completion = await beginTransaction();
    await completion.query(
      "update activities set status = 'completed' where id = $1",
      [activity.id],
    );
    const outcomes = pushForOutcomes(phone, [createTimeEntryItem(activity)]);
    await expect
      .poll(
        () =>
          queryRows(
            server,
            "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
          ),
        { timeout: 20_000 },
      )
      .toHaveLength(1);
    await completion.commit();
    expect(await outcomes).toEqual(['activity_closed']);
  });

  it('pulls a row whose transaction commits after a later pull', async () => {
    const { phone, activity } = await createPhoneFixture(server);
    const edit = await beginTransaction();
    await edit.query(
      "update activities set title = 'Late title' where id = $1",
      [activity.id],
    );
    const { cursor } = await pullPage(phone);
    await edit.commit();
    expect((await pullPage(phone, { since: cursor })).activities).toMatchObject(
      [{ title: 'Late title' }],
    );
  });
});
