import { screen } from '@testing-library/react-native';
import { createActivityFixture, renderSignedInApp } from '../support/renderApp';
import { pressButton, pressText } from '../support/steps';

async function openProgress(fixture) {
  await renderSignedInApp(fixture);
  await screen.findByText('Repair hand pump');
  await pressText('Progress');
  await screen.findByText('My last 7 days');
}

function createLoggedFixture(plannedHours, minutes) {
  const fixture = createActivityFixture({ plannedHours });
  fixture.server.addTimeEntry(fixture.worker, fixture.activity, { minutes });
  return fixture;
}

test('Acceptance check 7: Progress formula', async () => {
  await openProgress(createLoggedFixture(10, 300));

  expect(await screen.findByText('50%')).toBeVisible();
  expect(screen.getByText('5 h of 10 h planned')).toBeVisible();
});

test.each([
  [599, '99%'],
  [900, '100%'],
])('shows %d of 600 minutes as %s', async (minutes, percent) => {
  await openProgress(createLoggedFixture(10, minutes));

  expect(await screen.findByText(percent)).toBeVisible();
});

test('shows hours only when none are planned', async () => {
  await openProgress(createLoggedFixture(null, 300));

  expect(await screen.findByText('5 h logged')).toBeVisible();
  expect(screen.queryByText(/%/)).toBeNull();
});

test('shows the time of unplanned activities beside the percentage', async () => {
  const fixture = createLoggedFixture(10, 300);
  const { server, team, leader } = fixture;
  server.addTimeEntry(
    leader,
    server.addActivity(team, { title: 'Meet the committee' }),
    { minutes: 120 },
  );

  await openProgress(fixture);

  expect(
    await screen.findByText('Plus 2 h on activities without planned hours'),
  ).toBeVisible();
  expect(screen.getByText('50%')).toBeVisible();
});

test('counts a project’s activities by status', async () => {
  const fixture = createLoggedFixture(10, 300);
  for (const status of ['released', 'released', 'completed']) {
    fixture.server.addActivity(fixture.team, { title: 'Dig terraces', status });
  }

  await openProgress(fixture);

  expect(await screen.findByLabelText('Released: 2')).toBeVisible();
  expect(screen.getByLabelText('In progress: 1')).toBeVisible();
  expect(screen.getByLabelText('Completed: 1')).toBeVisible();
});

describe('the user’s own time', () => {
  function createHistoryFixture() {
    const fixture = createActivityFixture({ startDate: '2026-02-01' });
    const { server, worker, leader, activity } = fixture;
    const minutesByDate = {
      '2026-02-28': 25,
      '2026-03-03': 60,
      '2026-03-04': 120,
      '2026-03-10': 30,
    };
    for (const [date, minutes] of Object.entries(minutesByDate)) {
      server.addTimeEntry(worker, activity, { date, minutes });
    }
    server.addTimeEntry(leader, activity, { date: '2026-03-10', minutes: 480 });
    return fixture;
  }

  test('is summed over the last seven days', async () => {
    await openProgress(createHistoryFixture());

    expect(screen.getByText('2 h 30 min')).toBeVisible();
  });

  test('is listed month by month', async () => {
    await openProgress(createHistoryFixture());
    await pressText('My time entries');
    expect(await screen.findByText('3 h 30 min')).toBeVisible();

    await pressButton('Previous month');

    expect(await screen.findByText(/^Saturday,? 28 February$/)).toBeVisible();
  });
});
