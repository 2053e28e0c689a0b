import { screen, waitFor } from '@testing-library/react-native';
import { runBackgroundSync } from '../../../src/usecases/runBackgroundSync';
import {
  createActivityFixture,
  renderApp,
  renderSignedInApp,
  startProcess,
  stopProcess,
} from '../support/renderApp';
import {
  openTab,
  pressButton,
  pressText,
  returnToForeground,
  setOnline,
  typeText,
} from '../support/steps';
import { confirmSignOut, logFifteenMinutes, submitCode } from './steps';

async function renderWithActivity() {
  const fixture = createActivityFixture();
  await renderSignedInApp(fixture);
  await screen.findByText(fixture.activity.title);
  return fixture;
}

async function renderWithPendingEntries(entryCount) {
  const fixture = await renderWithActivity();
  await setOnline(fixture, false);
  for (let index = 0; index < entryCount; index++) {
    await logFifteenMinutes(fixture.activity);
  }
  return fixture;
}

async function typeDraft(activity, text) {
  await pressText(activity.title);
  await pressButton('New update');
  await typeText('What happened?', text);
  await pressButton('Close');
  await pressButton('Back');
}

describe('signing out', () => {
  it('deletes the local data when everything is synced', async () => {
    const { services } = await renderWithActivity();
    await confirmSignOut();
    expect(services.databases.databasesByName.size).toBe(0);
  });

  it('warns about a draft', async () => {
    const { activity } = await renderWithActivity();
    await typeDraft(activity, 'The handle is loose');
    await openTab(/Settings/);
    await pressButton('Sign out');
    expect(
      await screen.findByText('1 item has not been sent'),
    ).toBeOnTheScreen();
  });

  it('shows Retry, not Welcome, when the keychain keeps the session', async () => {
    const { services } = await renderWithActivity();
    jest
      .spyOn(services.secureStore, 'deleteValue')
      .mockRejectedValueOnce(new Error('The keystore is locked'));
    await openTab(/Settings/);
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    expect(await screen.findByText('Retry')).toBeOnTheScreen();
  });

  it('keeps a draft for the user’s return', async () => {
    const { server, worker, activity } = await renderWithActivity();
    await typeDraft(activity, 'The handle is loose');
    await confirmSignOut();
    await submitCode(server.issueCode(worker));
    await pressText(activity.title);
    await pressButton('New update');
    expect(
      await screen.findByDisplayValue('The handle is loose'),
    ).toBeOnTheScreen();
  });
});

describe('a shared phone', () => {
  async function switchToLeader() {
    const fixture = await renderWithPendingEntries(2);
    await confirmSignOut();
    await setOnline(fixture, true);
    await submitCode(fixture.server.issueCode(fixture.leader));
    await screen.findByText(fixture.activity.title);
    return fixture;
  }

  it('neither shows nor sends another user’s pending entries', async () => {
    const { server } = await switchToLeader();
    expect(screen.queryByText(/unsynced/)).toBeNull();
    expect(server.store.timeEntries).toEqual([]);
  });

  it('sends them when their author returns', async () => {
    const { server, worker } = await switchToLeader();
    await confirmSignOut();
    await submitCode(server.issueCode(worker));
    await waitFor(() =>
      expect(server.store.timeEntries.map(({ userId }) => userId)).toEqual([
        worker.id,
        worker.id,
      ]),
    );
  });
});

describe('an ended session', () => {
  it('sends work done during an expired session after the next sign-in', async () => {
    const fixture = await renderWithPendingEntries(1);
    fixture.server.expireSessions();
    await setOnline(fixture, true);
    await pressButton(/sign in/i);
    await submitCode(fixture.server.issueCode(fixture.worker));
    await waitFor(() =>
      expect(fixture.server.store.timeEntries).toHaveLength(1),
    );
  });

  it.each([
    ['New update', 'What happened?'],
    ['Log time', 'Note (optional)'],
  ])('keeps the text of an open %s form', async (formName, label) => {
    const fixture = await renderWithActivity();
    await pressText(fixture.activity.title);
    await pressButton(formName);
    await typeText(label, 'The handle is loose');
    fixture.server.deactivateUser(fixture.worker);
    await returnToForeground(fixture);
    await screen.findByText(/Your coordinator signed this phone out/);
    expect(await fixture.selectRows('select contentJson from drafts')).toEqual([
      { contentJson: expect.stringContaining('The handle is loose') },
    ]);
  });

  it('returns a deactivated user to Welcome and keeps their unsent work', async () => {
    const fixture = await renderWithPendingEntries(1);
    fixture.server.deactivateUser(fixture.worker);
    await setOnline(fixture, true);
    await screen.findByText(/Your coordinator signed this phone out/);
    expect([...fixture.services.databases.databasesByName.keys()]).toEqual([
      fixture.worker.id,
    ]);
  });
});

describe('unreadable data', () => {
  async function startWithLockedKeychain() {
    const fixture = await renderWithPendingEntries(1);
    await stopProcess();
    jest
      .spyOn(fixture.services.secureStore, 'getValue')
      .mockRejectedValueOnce(new Error('User interaction is not allowed'));
    await renderApp(fixture);
    return fixture;
  }

  it('offers Retry and loses nothing when the keychain rejects a read', async () => {
    await startWithLockedKeychain();
    await pressButton('Retry');
    expect(await screen.findByText('1 unsynced')).toBeOnTheScreen();
  });

  it('is read again when the app comes to the foreground', async () => {
    await returnToForeground(await startWithLockedKeychain());
    expect(await screen.findByText('1 unsynced')).toBeOnTheScreen();
  });

  it('is kept while another user signs in', async () => {
    const fixture = await renderWithActivity();
    const { server, services, leader, worker } = fixture;
    await stopProcess();
    await services.secureStore.setValue(`database.${worker.id}`, 'wrong key');
    await renderApp(fixture);
    await pressButton('Sign in with a new code');
    await submitCode(server.issueCode(leader));
    await screen.findByText(fixture.activity.title);
    expect([...services.databases.databasesByName.keys()]).toEqual([
      worker.id,
      leader.id,
    ]);
  });
});

describe('a background sync', () => {
  it('sends the pending entries of a closed app', async () => {
    const fixture = await renderWithPendingEntries(1);
    await stopProcess();
    await setOnline(fixture, true);
    await runBackgroundSync(startProcess(fixture));
    expect(fixture.server.store.timeEntries).toHaveLength(1);
  });

  it('shares its database connection with screens that open meanwhile', async () => {
    const fixture = await renderWithActivity();
    await stopProcess();
    const openDatabase = jest.spyOn(fixture.services.databases, 'openDatabase');
    const app = startProcess(fixture);
    await Promise.all([runBackgroundSync(app), renderApp(fixture, app)]);
    expect(openDatabase).toHaveBeenCalledTimes(1);
  });
});
