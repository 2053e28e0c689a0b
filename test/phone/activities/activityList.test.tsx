import { Picker } from '@react-native-picker/picker';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  createActivityFixture,
  createPhoneFixture,
  openActivity,
  renderSignedInApp,
} from '../support/renderApp';
import {
  pressButton,
  pressText,
  returnToForeground,
  setOnline,
  typeText,
} from '../support/steps';
import { logDuration } from './steps';

const SEARCH_LABEL = 'Search title or project';

/** Reads the list's data, because only the rows in its viewport are rendered. */
function listRows() {
  return screen
    .UNSAFE_getByType(FlashList)
    .props.data.map(
      item => item.activity?.title ?? `${item.key}: ${item.activityCount}`,
    );
}

function expectRows(rows) {
  return waitFor(() => expect(listRows()).toEqual(rows));
}

function addOtherTeam({ server, leader, worker }, projectName) {
  return server.addTeam(server.addProject({ name: projectName }), {
    leader,
    members: [worker],
  });
}

test('Acceptance check 12: Search', async () => {
  const fixture = createPhoneFixture();
  const { server, team } = fixture;
  server.addActivity(team, { title: 'Repair WELL 4' });
  server.addActivity(addOtherTeam(fixture, 'Wellness Clinics'), {
    title: 'Weigh infants',
  });
  for (let index = 1; index <= 18; index++) {
    server.addActivity(team, { title: `Dig terrace ${index}` });
  }
  await renderSignedInApp(fixture);
  await screen.findByText('20 unfinished');
  await setOnline(fixture, false);

  await typeText(SEARCH_LABEL, 'well');

  await expectRows(['2026-03-01: 2', 'Repair WELL 4', 'Weigh infants']);
  expect(await screen.findByText('Weigh infants')).toBeVisible();
});

test.each([
  ['ecole', 'École Nord'],
  ['%', 'Reach 80% coverage'],
  ['_', 'Label site_4'],
])('finds by %s only %s', async (searchText, title) => {
  const fixture = createPhoneFixture();
  for (const storedTitle of [
    'École Nord',
    'Reach 80% coverage',
    'Label site_4',
  ]) {
    fixture.server.addActivity(fixture.team, { title: storedTitle });
  }
  await renderSignedInApp(fixture);

  await typeText(SEARCH_LABEL, searchText);

  await expectRows(['2026-03-01: 1', title]);
});

describe('with activities on several dates', () => {
  async function renderDates() {
    const fixture = createPhoneFixture();
    const { server, team } = fixture;
    const otherTeam = addOtherTeam(fixture, 'Dryland Farming');
    server.addActivity(otherTeam, { title: 'Later', startDate: '2026-03-11' });
    server.addActivity(team, {
      title: 'Finished',
      startDate: '2026-03-02',
      status: 'completed',
    });
    server.addActivity(team, { title: 'Current', startDate: '2026-03-10' });
    server.addActivity(team, { title: 'Earlier', startDate: '2026-03-05' });
    await renderSignedInApp(fixture);
    await screen.findByText('Earlier');
    return otherTeam;
  }

  test('lists earlier work, then today and later, with completed work collapsed', async () => {
    await renderDates();

    await expectRows([
      '2026-03-05: 1',
      'Earlier',
      '2026-03-10: 1',
      'Current',
      '2026-03-11: 1',
      'Later',
      'completed: 1',
    ]);
  });

  test('expands the completed activities', async () => {
    await renderDates();

    await pressText('Completed');

    await waitFor(() =>
      expect(listRows().slice(-2)).toEqual(['completed: 1', 'Finished']),
    );
  });

  test('filters by project', async () => {
    const { projectId } = await renderDates();

    await pressText('All projects');
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', projectId);

    await expectRows(['2026-03-11: 1', 'Later']);
  });

  test('filters by date', async () => {
    await renderDates();

    await pressText('Any date');
    fireEvent(screen.getByTestId('date-picker'), 'select', '2026-03-10');

    await expectRows(['2026-03-10: 1', 'Current']);
  });

  test('offers to clear filters that match nothing', async () => {
    await renderDates();
    await typeText(SEARCH_LABEL, 'bridge');

    await pressText('Clear filters');

    expect(await screen.findByText('Earlier')).toBeVisible();
  });
});

test('reads a long list page by page, and counts the whole date', async () => {
  const fixture = createPhoneFixture();
  for (let index = 0; index < 200; index++) {
    fixture.server.addActivity(fixture.team, { title: `Visit ${index}` });
  }
  await renderSignedInApp(fixture);
  await screen.findByText('200 unfinished');
  expect(listRows()).toHaveLength(31);

  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');

  await waitFor(() => expect(listRows()).toHaveLength(61));
});

test('fetches a new activity when the list is pulled down', async () => {
  const fixture = createActivityFixture();
  await renderSignedInApp(fixture);
  await screen.findByText('Repair hand pump');
  fixture.server.addActivity(fixture.team, { title: 'Dig terraces' });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Dig terraces')).toBeVisible();
});

test('says that nothing is released after a complete pull', async () => {
  await renderSignedInApp(createPhoneFixture());

  expect(
    await screen.findByText('No activities released to you yet.'),
  ).toBeVisible();
});

test('does not claim that nothing is released before the first pull', async () => {
  const fixture = createActivityFixture();
  fixture.server.switches.isOffline = true;

  await renderSignedInApp(fixture);

  expect(
    await screen.findByText('Your activities have not arrived yet'),
  ).toBeVisible();
});

test('marks work that was sent back', async () => {
  await renderSignedInApp(
    createActivityFixture({
      status: 'in_progress',
      sendBackReason: 'Add a photo',
    }),
  );

  expect(await screen.findByText('Sent back')).toBeVisible();
});

test('marks an activity that has a draft', async () => {
  await openActivity(createActivityFixture());
  await pressText('New update');
  await typeText('What happened?', 'The apron is cracked');
  await pressButton('Close');
  await screen.findByText('Continue your draft update');

  await pressButton('Back');

  expect(await screen.findByText('Draft')).toBeVisible();
});

test('renders no other card again when an entry is saved', async () => {
  const fixture = createActivityFixture();
  fixture.server.addActivity(fixture.team, { title: 'Dig terraces' });
  await openActivity(fixture);
  const getCardProps = () =>
    screen.getByText('Dig terraces', { includeHiddenElements: true }).props;
  const propsBeforeSave = getCardProps();

  await logDuration({ minutes: '90' });

  await screen.findByText('Synced');
  await screen.findByText('1.5 h', { includeHiddenElements: true });
  expect(getCardProps()).toBe(propsBeforeSave);
});

describe('the banner', () => {
  async function logOffline() {
    const fixture = createActivityFixture({ plannedHours: 10 });
    await openActivity(fixture);
    await setOnline(fixture, false);
    await logDuration({ minutes: '90' });
    await screen.findByText('Pending');
    await pressButton('Back');
    return fixture;
  }

  test('shows the pending count and the age of the data while offline', async () => {
    await logOffline();

    expect(
      await screen.findByText('Offline · 1 item waiting to sync'),
    ).toBeVisible();
    expect(screen.getByText('Last synced: Today at 9:00')).toBeVisible();
    expect(screen.getByText('1.5 of 10 h')).toBeVisible();
  });

  test('counts failed items', async () => {
    const fixture = await logOffline();
    fixture.server.completeActivity(fixture.activity);

    await setOnline(fixture, true);

    expect(await screen.findByText('1 item could not be sent')).toBeVisible();
  });

  test('asks for a sign-in after the session has expired', async () => {
    const fixture = await logOffline();
    fixture.server.expireSessions();
    await setOnline(fixture, true);

    await pressText('Sign in again to sync');

    expect(await screen.findByText('Enter code')).toBeVisible();
  });

  test('reports a disk that fills during a pull', async () => {
    const fixture = await logOffline();
    const { server, services, team, worker } = fixture;
    server.addActivity(team, { description: 'x'.repeat(100_000) });
    services.databases.databasesByName
      .get(worker.id)
      .database.exec('pragma max_page_count = 1');

    await setOnline(fixture, true);

    expect(await screen.findByText('This phone is full')).toBeVisible();
  });

  test('warns when the clock reads 1970', async () => {
    const fixture = await logOffline();
    fixture.services.clock.setNow('1970-01-01T09:00:00');

    await returnToForeground(fixture);

    expect(
      await screen.findByText('This phone’s clock looks wrong'),
    ).toBeVisible();
  });
});
