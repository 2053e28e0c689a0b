import { expect, test } from 'vitest';
import { pullPageSchema } from '../../server/src/modules/sync/pullSchemas';
import {
  createItem,
  createTimeEntry,
  createUpdateWithFile,
  signIn,
} from './requests';

/** The real server may repeat a row that changed within the cursor's millisecond. */
async function fetchLatestPosition(phone) {
  const { cursor, scopeHash } = await phone.pull({
    since: (await phone.pull()).cursor,
  });
  return { since: cursor, scopeHash };
}

export function definePullCases(setUpWorker) {
  test('a page with every kind of row matches the schema', async () => {
    const { backend, phone } = await setUpWorker();
    const { activity, templateActivity, template } = backend;
    await phone.push(
      createItem('activity_start', activity),
      createTimeEntry(activity),
      ...createUpdateWithFile(activity, 'notes'),
      createItem('result', templateActivity, {
        templateId: template.id,
        templateVersion: 1,
        values: { households: 3 },
      }),
    );

    const page = await phone.pull();

    // The schema describes `serverTime` before it becomes JSON text.
    const parsedPage = { ...page, serverTime: new Date(page.serverTime) };
    expect(pullPageSchema.safeParse(parsedPage).error).toBeUndefined();
    expect(Object.keys(page).filter(name => page[name]?.length === 0)).toEqual(
      [],
    );
  });

  test('a pull without changes carries no rows and no id list', async () => {
    const { phone } = await setUpWorker();

    const page = await phone.pull(await fetchLatestPosition(phone));

    expect(page).toMatchObject({
      activities: [],
      projects: [],
      teams: [],
      nextPageToken: null,
    });
    expect(page.visibleActivityIds).toBeUndefined();
  });

  test('a pull after one change carries that activity only', async () => {
    const { backend, phone } = await setUpWorker();
    const position = await fetchLatestPosition(phone);
    await backend.completeActivity();

    expect((await phone.pull(position)).activities).toMatchObject([
      { id: backend.activity.id, status: 'completed' },
    ]);
  });

  test('only the last page has the cursor', async () => {
    const { backend, phone } = await setUpWorker();
    await phone.push(createTimeEntry(backend.activity));

    const firstPage = await phone.pull({ pageSize: 3 });
    const lastPage = await phone.pull({
      pageSize: 3,
      pageToken: firstPage.nextPageToken,
    });

    expect(firstPage.cursor).toBeUndefined();
    expect(lastPage).toMatchObject({
      nextPageToken: null,
      cursor: expect.any(String),
      activities: [],
    });
  });

  test("a worker gets a teammate's minutes as a total, and a leader gets the records", async () => {
    const { backend, phone } = await setUpWorker();
    const leaderPhone = await signIn(backend, backend.leader);
    await phone.push(createTimeEntry(backend.activity, { minutes: 30 }));
    await leaderPhone.push(createTimeEntry(backend.activity, { minutes: 45 }));

    expect(await phone.pull()).toMatchObject({
      timeEntries: [{ minutes: 30 }],
      activityTotals: [{ otherUserMinutes: 45 }],
    });
    expect((await leaderPhone.pull()).timeEntries).toHaveLength(2);
  });

  test('a former member sees no activity but still gets their own records', async () => {
    const { backend, phone } = await setUpWorker();
    const position = await fetchLatestPosition(phone);
    await backend.removeWorker();
    await phone.push(createTimeEntry(backend.activity));

    expect(await phone.pull(position)).toMatchObject({
      visibleActivityIds: [],
      activities: [],
      timeEntries: [{ minutes: 90 }],
    });
  });
}
