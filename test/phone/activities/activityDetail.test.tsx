import { screen, waitFor } from '@testing-library/react-native';
import {
  createActivityFixture,
  openActivity,
  renderSignedInApp,
} from '../support/renderApp';
import {
  pressText,
  returnToForeground,
  setOnline,
  typeText,
} from '../support/steps';

function createTeamworkFixture() {
  const fixture = createActivityFixture({
    status: 'in_progress',
    plannedHours: 10,
  });
  const { server, leader, worker, activity } = fixture;
  server.addTimeEntry(leader, activity, {
    minutes: 210,
    note: 'Fitted the seals',
  });
  server.addTimeEntry(worker, activity, {
    minutes: 90,
    note: 'Removed the cylinder',
  });
  return fixture;
}

test('shows the plan, the position and the team', async () => {
  await openActivity(
    createActivityFixture({
      description: 'Replace the seals.',
      locationName: 'Mutomo',
      lat: -1.8467,
      lng: 38.2085,
    }),
  );

  for (const text of [
    'Clean Water',
    'Replace the seals.',
    'Mutomo',
    '1.8467° S, 38.2085° E',
    'Pump team',
    'Led by Test Leader',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(screen.getByText(/^Start date: Sunday,? 1 March$/)).toBeVisible();
  expect(screen.getByTestId('pin-map').props).toMatchObject({
    lat: -1.8467,
    lng: 38.2085,
  });
});

test('shows hours only when none are planned', async () => {
  await openActivity(createActivityFixture());

  expect(screen.getByText('logged')).toBeVisible();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('shows a worker the team’s total but only their own records', async () => {
  await openActivity(createTeamworkFixture());

  expect(await screen.findByText('Removed the cylinder')).toBeVisible();
  expect(screen.getByText('50%')).toBeVisible();
  expect(screen.getByText('Your share: 1 h 30 min')).toBeVisible();
  expect(screen.queryByText('Fitted the seals')).toBeNull();
  expect(screen.queryByText('Request completion')).toBeNull();
});

test('shows a leader the team’s records and the hours per member', async () => {
  const fixture = createTeamworkFixture();

  await openActivity(fixture, fixture.leader);

  expect(await screen.findByText('Test Worker · 1 Mar')).toBeVisible();
  expect(await screen.findByText('3 h 30 min')).toBeVisible();
  expect(screen.getByText('5 h')).toBeVisible();
});

test('marks a voided entry and leaves it out of the total', async () => {
  const fixture = createActivityFixture();
  const { server, worker, activity } = fixture;
  server.voidRecord(server.addTimeEntry(worker, activity), 'Entered twice');

  await openActivity(fixture);

  expect(await screen.findByText('Voided')).toBeVisible();
  expect(screen.getByText('0 h')).toBeVisible();
});

test('queues a completion request with its note while offline', async () => {
  const fixture = createActivityFixture({ status: 'in_progress' });
  await openActivity(fixture, fixture.leader);
  await setOnline(fixture, false);

  await pressText('Request completion');
  await typeText('Note (optional)', 'All done');
  await pressText('Send request');

  expect(await screen.findByText('Completion requested')).toBeVisible();
  await setOnline(fixture, true);
  await waitFor(() =>
    expect(fixture.server.store.statusRequests).toMatchObject([
      { type: 'completion_request', note: 'All done' },
    ]),
  );
});

test('shows the reason when the work is sent back, and allows a new request', async () => {
  const fixture = createActivityFixture({ status: 'completion_requested' });
  await openActivity(fixture, fixture.leader);
  fixture.server.sendActivityBack(fixture.activity, 'Add a photo');

  await returnToForeground(fixture);

  expect(await screen.findByText('Add a photo')).toBeVisible();
  expect(screen.getByText('Request completion')).toBeVisible();
});

test('offers no action on a completed activity', async () => {
  await renderSignedInApp(createActivityFixture({ status: 'completed' }));
  await pressText('Completed');

  await pressText('Repair hand pump');

  expect(await screen.findByText(/^This activity is completed/)).toBeVisible();
  expect(
    screen.queryByText(/^(Log time|New update|Fill result|Start)$/),
  ).toBeNull();
});

test('becomes read-only when the user leaves the team', async () => {
  const fixture = createActivityFixture();
  await openActivity(fixture);
  fixture.server.removeMember(fixture.team, fixture.worker);

  await returnToForeground(fixture);

  expect(
    await screen.findByText(/^This activity is no longer assigned to you/),
  ).toBeVisible();
  expect(screen.queryByText('Log time')).toBeNull();
});

test('does not start the timer before the start date', async () => {
  await openActivity(createActivityFixture({ startDate: '2026-03-11' }));

  expect(screen.getByLabelText('Start')).toBeDisabled();
});

test('lists updates and results in the timeline', async () => {
  const fixture = createActivityFixture();
  const { server, worker, activity } = fixture;
  const { id: templateId } = server.addTemplate();
  const activityId = activity.id;
  server.addItem(worker, {
    type: 'update',
    activityId,
    body: 'The pump works',
    attachmentIds: [],
    declarationAccepted: false,
  });
  server.addItem(worker, {
    type: 'result',
    activityId,
    templateId,
    templateVersion: 1,
    values: {},
  });
  server.changeActivity(activity, { templateId });

  await openActivity(fixture);

  expect(await screen.findByText('The pump works')).toBeVisible();
  expect(screen.getByText('Pump report')).toBeVisible();
});
