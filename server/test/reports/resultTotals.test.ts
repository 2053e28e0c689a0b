import { expect, it } from 'vitest';
import { groupResultTotals } from '../../src/modules/reports/resultService';
import {
  createActivity,
  createCoordinator,
  createFieldFixture,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';
import {
  createField,
  createVersionedTemplate,
  setTimeZone,
  VOIDED,
} from './reportData';

const server = await setUpServer();
const FLOW = createField('flow', 'number', 'Flow');

async function createResultFixture(...versions) {
  const fixture = await createFieldFixture(server);
  return {
    ...fixture,
    ...(await createVersionedTemplate(server, fixture, versions)),
  };
}

async function listTotals({ coordinator }, query = {}) {
  const { body } = await coordinator.client
    .get('/admin/reports/results')
    .query(query)
    .expect(200);
  return body.templates;
}

it.each([
  ['sum', 9],
  ['average', 3],
  ['none', null],
])(
  "applies the latest version's aggregation %s to every version's answers",
  async (aggregationType, value) => {
    const fixture = await createResultFixture(
      [FLOW],
      [{ ...FLOW, aggregationType }],
    );
    await fixture.submitResult(1, { flow: 0 });
    await fixture.submitResult(1, { flow: 2 });
    await fixture.submitResult(2, { flow: 7 });
    await fixture.submitResult(2, {});
    expect(await listTotals(fixture)).toMatchObject([
      {
        resultCount: 4,
        numberFields: [{ value, answerCount: 3, minimum: 0, maximum: 7 }],
      },
    ]);
  },
);

it('adds decimals without a rounding error', async () => {
  const fixture = await createResultFixture([FLOW], [FLOW]);
  await fixture.submitResult(1, { flow: 0.1 });
  await fixture.submitResult(2, { flow: 0.2 });
  expect((await listTotals(fixture))[0].numberFields[0].value).toBe(0.3);
});

it('counts choices, also a removed option and an unchosen one', async () => {
  const createState = options =>
    createField('state', 'choice', 'State', { options });
  const fixture = await createResultFixture(
    [createState(['ok', 'dry'])],
    [createState(['ok', 'leaking'])],
  );
  await fixture.submitResult(1, { state: 'ok' });
  await fixture.submitResult(1, { state: 'dry' });
  await fixture.submitResult(2, { state: 'ok' });
  expect((await listTotals(fixture))[0].choiceFields[0].options).toMatchObject([
    { option: 'ok', count: 2 },
    { option: 'leaking', count: 0 },
    { option: 'dry', count: 1 },
  ]);
});

it('ignores the answers from when a number field was text', async () => {
  const fixture = await createResultFixture(
    [{ ...FLOW, type: 'text' }],
    [FLOW],
  );
  await fixture.submitResult(1, { flow: 'strong' });
  await fixture.submitResult(2, { flow: 5 });
  expect((await listTotals(fixture))[0].numberFields).toMatchObject([
    { value: 5, answerCount: 1 },
  ]);
});

it('leaves out voided results', async () => {
  const fixture = await createResultFixture([FLOW]);
  await fixture.submitResult(1, { flow: 5 }, VOIDED);
  expect(await listTotals(fixture)).toEqual([]);
});

it("places results in a period by the organisation's time zone", async () => {
  const fixture = await createResultFixture([FLOW]);
  await setTimeZone(server, fixture.project, 'America/Bogota');
  await fixture.submitResult(
    1,
    { flow: 1 },
    { createdAt: new Date('2026-04-01T04:59Z') },
  );
  await fixture.submitResult(
    1,
    { flow: 10 },
    { createdAt: new Date('2026-04-01T05:00Z') },
  );
  const [totals] = await listTotals(fixture, {
    from: '2026-03-01',
    to: '2026-03-31',
  });
  expect(totals.numberFields[0].value).toBe(1);
});

it("totals nothing of another organisation's project", async () => {
  const fixture = await createResultFixture([FLOW]);
  await fixture.submitResult(1, { flow: 5 });
  const coordinator = await createCoordinator(server);
  expect(
    await listTotals({ coordinator }, { projectId: fixture.project.id }),
  ).toEqual([]);
});

it('groups totals by activity', async () => {
  const fixture = await createResultFixture([FLOW]);
  const activity = await createActivity(server, fixture.team);
  await fixture.submitResult(1, { flow: 5 });
  await fixture.submitResult(1, { flow: 8 }, { activityId: activity.id });
  const groups = await groupResultTotals(
    server.context.database,
    activity.orgId,
    undefined,
    'activity',
  );
  expect(groups.get(activity.id)).toMatchObject([
    { numberFields: [{ value: 8 }] },
  ]);
});
