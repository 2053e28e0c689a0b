import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createItem,
  createTimeEntry,
  createUpdateWithFile,
  signIn,
} from './requests';

export function definePushCases(setUpWorker) {
  test('a repeated item is stored once, also after the activity closed', async () => {
    const { backend, phone } = await setUpWorker();
    const entry = createTimeEntry(backend.activity);
    expect(await phone.push(entry)).toEqual([{ id: entry.id, status: 201 }]);
    await backend.completeActivity();

    expect(await phone.push(entry)).toEqual([{ id: entry.id, status: 200 }]);
    expect((await phone.pull()).timeEntries).toHaveLength(1);
  });

  test('a stored id with other content conflicts', async () => {
    const { backend, phone } = await setUpWorker();
    const entry = createTimeEntry(backend.activity);

    expect(await phone.push(entry, { ...entry, minutes: 91 })).toMatchObject([
      { status: 201 },
      { status: 409, code: 'id_conflict' },
    ]);
  });

  test.each([
    [422, 'invalid_minutes', { minutes: 0 }],
    [422, 'date_in_future', { date: '2999-01-01' }],
    [422, 'date_before_start', { date: '2026-02-28' }],
    [422, 'daily_limit_exceeded', { minutes: 1400 }],
    [422, 'invalid_item', { type: 'unknown' }],
    [404, 'not_found', { activityId: randomUUID() }],
  ])('an item fails alone with %i %s', async (status, code, fields) => {
    const { backend, phone } = await setUpWorker();
    const items = [{}, fields, {}].map(itemFields =>
      createTimeEntry(backend.activity, itemFields),
    );

    expect(await phone.push(...items)).toMatchObject([
      { status: 201 },
      { id: items[1].id, status, code },
      { status: 201 },
    ]);
  });

  test('a completed activity refuses a record and its attachment', async () => {
    const { backend, phone } = await setUpWorker();
    await backend.completeActivity();
    const refusal = {
      status: 409,
      code: 'activity_closed',
      message: 'Activity closed',
    };

    expect(
      await phone.push(...createUpdateWithFile(backend.activity, 'notes')),
    ).toMatchObject([refusal, refusal]);
  });

  test('after a refusal only a request with a higher rejection count stores the record', async () => {
    const { backend, phone } = await setUpWorker();
    const items = createUpdateWithFile(backend.activity, 'notes');
    const pushWithCount = async count => {
      const json = { items, rejectionCounts: { [items[0].id]: count } };
      const { body } = await phone.send('/sync/push', { json });
      return body.itemStatuses.map(({ status, code }) => code ?? status);
    };
    await backend.completeActivity();
    await pushWithCount(0);
    await pushWithCount(1);
    await backend.reopenActivity();

    expect(await pushWithCount(0)).toEqual([
      'activity_closed',
      'activity_closed',
    ]);
    expect(await pushWithCount(1)).toEqual([
      'activity_closed',
      'activity_closed',
    ]);
    expect(await pushWithCount(2)).toEqual([201, 201]);
    expect(await pushWithCount(0)).toEqual([200, 200]);
  });

  test('a request without rejection counts stores a refused record after a reopen', async () => {
    const { backend, phone } = await setUpWorker();
    const entry = createTimeEntry(backend.activity);
    await backend.completeActivity();
    await phone.push(entry);
    await backend.reopenActivity();

    expect(await phone.push(entry)).toEqual([{ id: entry.id, status: 201 }]);
  });

  test('a former member is accepted and an outsider is refused', async () => {
    const { backend, phone } = await setUpWorker();
    const outsiderPhone = await signIn(backend, backend.outsider);
    await backend.removeWorker();

    expect(await phone.push(createTimeEntry(backend.activity))).toMatchObject([
      { status: 201 },
    ]);
    expect(
      await outsiderPhone.push(createTimeEntry(backend.activity)),
    ).toMatchObject([{ status: 403, code: 'not_assigned' }]);
  });

  test('only the leader can request completion', async () => {
    const { backend, phone } = await setUpWorker();
    const leaderPhone = await signIn(backend, backend.leader);

    expect(
      await phone.push(createItem('completion_request', backend.activity)),
    ).toMatchObject([{ status: 403, code: 'not_team_leader' }]);
    expect(
      await leaderPhone.push(
        createItem('completion_request', backend.activity),
      ),
    ).toMatchObject([{ status: 201 }]);
    expect((await phone.pull()).activities).toContainEqual(
      expect.objectContaining({ status: 'completion_requested' }),
    );
  });

  test('a result is validated against its template version', async () => {
    const { backend, phone } = await setUpWorker();
    const createResult = values =>
      createItem('result', backend.templateActivity, {
        templateId: backend.template.id,
        templateVersion: 1,
        values,
      });

    expect(
      await phone.push(createResult({}), createResult({ households: 0 })),
    ).toMatchObject([{ status: 422, code: 'invalid_result' }, { status: 201 }]);
  });
}
