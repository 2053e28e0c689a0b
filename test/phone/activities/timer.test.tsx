import { screen, waitFor } from '@testing-library/react-native';
import {
  createActivityFixture,
  killAndRestartApp,
  openActivity,
} from '../support/renderApp';
import {
  advanceClock,
  pressButton,
  pressText,
  setOnline,
} from '../support/steps';
import { listStoredEntries, MINUTE_MS } from './steps';

async function runTimer(fixture, minutes) {
  await openActivity(fixture);
  await pressText('Start');
  await screen.findByText('0:00:00');
  await advanceClock(fixture, minutes * MINUTE_MS);
}

test('shows a started activity as in progress while offline', async () => {
  const fixture = createActivityFixture();
  await openActivity(fixture);
  await setOnline(fixture, false);

  await pressText('Start');

  expect(await screen.findByText('In progress')).toBeVisible();
});

test('moves a started activity to in_progress on the server', async () => {
  const fixture = createActivityFixture();

  await runTimer(fixture, 0);

  await waitFor(() =>
    expect(fixture.server.store.activities[0].status).toBe('in_progress'),
  );
});

test('keeps running over a restart', async () => {
  const fixture = createActivityFixture();
  await runTimer(fixture, 84);

  await killAndRestartApp(fixture);

  expect(await screen.findByText('1:24:00')).toBeVisible();
});

test('fills in Log time, and ends with the save', async () => {
  const fixture = createActivityFixture();
  await runTimer(fixture, 84);

  await pressText('Stop');
  await pressText('Save 1 h 24 min');

  expect(await screen.findByText('Start')).toBeVisible();
  await screen.findByText('Synced');
  expect(listStoredEntries(fixture)).toEqual([
    { date: '2026-03-10', minutes: 84 },
  ]);
});

test('keeps the stopped time when the user backs out of Log time', async () => {
  const fixture = createActivityFixture();
  await runTimer(fixture, 84);
  await pressText('Stop');
  await screen.findByText('Save 1 h 24 min');

  await pressButton('Close');
  await advanceClock(fixture, 60 * MINUTE_MS);
  await killAndRestartApp(fixture);
  await pressText('Log it');

  expect(await screen.findByText('Save 1 h 24 min')).toBeVisible();
});

test('offers time past midnight day by day', async () => {
  const fixture = createActivityFixture({}, { now: '2026-03-10T22:30:00' });
  await runTimer(fixture, 135);

  await pressText('Stop');
  await pressText('Save 1 h 30 min');
  await pressText('Save 45 min');

  await screen.findByText('Start');
  await waitFor(() =>
    expect(listStoredEntries(fixture)).toEqual([
      { date: '2026-03-10', minutes: 90 },
      { date: '2026-03-11', minutes: 45 },
    ]),
  );
});

test('logs nothing after a confirmed discard', async () => {
  const fixture = createActivityFixture();
  await runTimer(fixture, 5);
  await pressText('Stop');

  await pressText('Discard timer');
  await pressText('Discard');

  expect(await screen.findByText('Start')).toBeVisible();
  expect(screen.getByText('0 h')).toBeVisible();
});

test('asks to log the running timer before another activity starts', async () => {
  const fixture = createActivityFixture();
  fixture.server.addActivity(fixture.team, { title: 'Dig terraces' });
  await runTimer(fixture, 20);
  await pressButton('Back');
  await pressText('Dig terraces');

  await pressText('Start');
  await pressText('Stop and log it');

  expect(await screen.findByText('Save 20 min')).toBeVisible();
  expect(screen.getByText('Repair hand pump')).toBeVisible();
});
