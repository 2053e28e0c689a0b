import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeClock } from '../../fakes/fakeClock';
import {
  createActivityFixture,
  killAndRestartApp,
  openActivity,
} from '../support/renderApp';
import {
  advanceClock,
  pressButton,
  pressText,
  returnToForeground,
  setOnline,
  typeText,
  waitForRowCount,
} from '../support/steps';
import { listStoredEntries, logDuration, submitTimeForm } from './steps';

test('Acceptance check 5: Offline time entry', async () => {
  const fixture = createActivityFixture();
  await openActivity(fixture);
  await setOnline(fixture, false);

  await logDuration({ minutes: '90' });

  expect(await screen.findByText('Pending')).toBeVisible();
  expect(screen.getByText('1 h 30 min logged')).toBeVisible();
  expect(listStoredEntries(fixture)).toEqual([]);

  await setOnline(fixture, true);

  expect(await screen.findByText('Synced')).toBeVisible();
  expect(listStoredEntries(fixture)).toEqual([
    { date: '2026-03-10', minutes: 90 },
  ]);
});

test('Acceptance check 6: Daily time limit', async () => {
  const fixture = createActivityFixture();
  const { server, team, worker } = fixture;
  const otherActivity = server.addActivity(team, { title: 'Dig terraces' });
  server.addTimeEntry(worker, otherActivity, {
    date: '2026-03-10',
    minutes: 1400,
  });
  await openActivity(fixture);

  await logDuration({ minutes: '60' });

  expect(
    await screen.findByText(
      'A day has only 24 hours. You have already logged 23 h 20 min on this date.',
    ),
  ).toBeVisible();
  expect(server.requestPaths).not.toContain('/sync/push');
});

test('leaves a voided entry out of the daily limit', async () => {
  const fixture = createActivityFixture();
  const { server, worker, activity } = fixture;
  server.voidRecord(
    server.addTimeEntry(worker, activity, {
      date: '2026-03-10',
      minutes: 1400,
    }),
    'Typing error',
  );
  await openActivity(fixture);

  await logDuration({ minutes: '60' });

  expect(await screen.findByText('1 h logged')).toBeVisible();
});

test('stores one entry after a double tap on Save', async () => {
  const fixture = createActivityFixture();
  await openActivity(fixture);
  await pressText('Log time');
  await typeText('Minutes', '45');
  const saveButton = screen.getByText('Save 45 min');

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('Synced');
  expect(screen.getByText('1 entry')).toBeVisible();
  expect(listStoredEntries(fixture)).toHaveLength(1);
});

test.each([
  [{ minutes: '٩٠' }, 90],
  [{ hours: '1,5' }, 90],
  [{ hours: '24' }, 1440],
])('reads %j as %d minutes', async (duration, minutes) => {
  const fixture = createActivityFixture();
  await openActivity(fixture);

  await logDuration(duration);

  await screen.findByText('Synced');
  expect(listStoredEntries(fixture)).toEqual([{ date: '2026-03-10', minutes }]);
});

test.each([
  [{}, /^Enter between 1 minute and 24 hours/],
  [{ hours: '24', minutes: '1' }, /^Enter between 1 minute and 24 hours/],
  [{ hours: '1,2,3', minutes: '5' }, 'Enter the hours and minutes as numbers.'],
  [{ hours: '2', minutes: '-5' }, 'Enter the hours and minutes as numbers.'],
])('refuses the duration %j', async (duration, message) => {
  await openActivity(createActivityFixture());

  await logDuration(duration);

  expect(await screen.findByText(message)).toBeVisible();
});

test.each([
  ['2026-03-11', 'Choose today or an earlier date.'],
  [
    '2026-02-28',
    'Time cannot be logged before the activity’s start date, 1 March 2026.',
  ],
])('refuses the date %s', async (date, message) => {
  await openActivity(createActivityFixture());
  await pressText('Log time');
  await pressText('Pick a date');
  fireEvent(screen.getByTestId('date-picker'), 'select', date);

  await submitTimeForm({ hours: '1' });

  expect(await screen.findByText(message)).toBeVisible();
});

test('adds the quick durations to the typed one and shows the total of the day', async () => {
  const fixture = createActivityFixture();
  fixture.server.addTimeEntry(fixture.worker, fixture.activity, {
    date: '2026-03-10',
    minutes: 240,
  });
  await openActivity(fixture);
  await pressText('Log time');
  await typeText('Minutes', '60');

  await pressText('+30 min');

  expect(
    await screen.findByText('With this entry you have 5 h 30 min today.'),
  ).toBeVisible();
});

test('keeps the typed note when the discard warning is cancelled', async () => {
  await openActivity(createActivityFixture());
  await pressText('Log time');
  await typeText('Note (optional)', 'Primed the pump');

  await pressButton('Close');
  await pressText('Cancel');

  expect(screen.getByDisplayValue('Primed the pump')).toBeVisible();
});

test('leaves the form when the discard warning is confirmed', async () => {
  await openActivity(createActivityFixture());
  await pressText('Log time');
  await typeText('Minutes', '5');

  await pressButton('Close');
  await pressText('Discard');

  expect(await screen.findByText('Your timeline')).toBeVisible();
});

describe('a half-typed entry', () => {
  async function killWhileTyping() {
    const fixture = createActivityFixture();
    await openActivity(fixture);
    await pressText('Log time');
    await typeText('Minutes', '45');
    await typeText('Note (optional)', 'Primed the pump');
    await advanceClock(fixture, 1000);
    await waitForRowCount(fixture, 'drafts', 1);
    await killAndRestartApp(fixture);
    await pressText(fixture.activity.title);
    await pressText('Continue your time entry');
    await screen.findByLabelText('Minutes');
    return fixture;
  }

  test('comes back after the app is killed', async () => {
    await killWhileTyping();

    expect(screen.getByDisplayValue('45')).toBeVisible();
    expect(screen.getByDisplayValue('Primed the pump')).toBeVisible();
  });

  test('leaves no draft once it is saved', async () => {
    const fixture = await killWhileTyping();

    await pressText('Save 45 min');

    await screen.findByText('Synced');
    expect(await fixture.selectRows('select id from drafts')).toEqual([]);
  });

  test('leaves no draft once it is discarded', async () => {
    const fixture = await killWhileTyping();

    await pressButton('Close');
    await pressText('Discard');

    await waitForRowCount(fixture, 'drafts', 0);
  });
});

test('accepts 11 March from a phone at UTC+13 while the server has 10 March', async () => {
  const fixture = createActivityFixture({}, { now: '2026-03-11T01:00:00' });
  fixture.server.clock = createFakeClock('2026-03-10T12:00:00Z');
  await openActivity(fixture);

  await logDuration({ minutes: '90' });

  await screen.findByText('Synced');
  expect(listStoredEntries(fixture)).toEqual([
    { date: '2026-03-11', minutes: 90 },
  ]);
});

test('keeps an offline entry over a restart', async () => {
  const fixture = createActivityFixture();
  await openActivity(fixture);
  await setOnline(fixture, false);
  await logDuration({ minutes: '90' });
  await screen.findByText('Pending');

  await killAndRestartApp(fixture);

  expect(await screen.findByText('1 unsynced')).toBeVisible();
});

test('counts an entry once when the response to its push is lost', async () => {
  const fixture = createActivityFixture();
  fixture.server.intercept('/sync/push', async (_request, forward) => {
    await forward();
    throw new TypeError('Network request failed');
  });
  await openActivity(fixture);

  await logDuration({ minutes: '90' });

  await screen.findByText('Synced');
  expect(screen.getByText('1 h 30 min')).toBeVisible();
});

describe('an entry dated 20 March when the server has 10 March', () => {
  async function logRejectedEntry() {
    const fixture = createActivityFixture({}, { now: '2026-03-20T09:00:00' });
    fixture.server.clock = undefined;
    await openActivity(fixture);
    await logDuration({ minutes: '90' });
    await screen.findByText('Failed');
    return fixture;
  }

  test('counts in no total', async () => {
    await logRejectedEntry();

    expect(await screen.findByText('0 h')).toBeVisible();
  });

  test('is replaced by its correction', async () => {
    const fixture = await logRejectedEntry();
    fixture.services.clock.setNow('2026-03-10T09:00:00');
    await returnToForeground(fixture);
    await pressButton('Back');
    await pressText('1 item could not be sent');
    await pressText('Correct');

    await pressText('Today');
    await pressText('Save 1 h 30 min');

    await waitFor(() =>
      expect(listStoredEntries(fixture)).toEqual([
        { date: '2026-03-10', minutes: 90 },
      ]),
    );
    await pressText('Activities');
    await pressText('Repair hand pump');
    expect(await screen.findByText('1 entry')).toBeVisible();
  });
});
