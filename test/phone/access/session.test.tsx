import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { runBackgroundSync } from '../../../src/usecases/runBackgroundSync';
import {
  createPhoneFixture,
  renderApp,
  renderSignedInApp,
  setOnline,
} from '../support/renderApp';
import {
  confirmSignOut,
  logFifteenMinutes,
  openSettings,
  pressButton,
  submitCode,
} from './steps';

async function renderWithActivity() {
  const fixture = createPhoneFixture();
  const activity = fixture.server.addActivity(fixture.team);
  await renderSignedInApp(fixture);
  await screen.findByText(activity.title);
  return { ...fixture, activity };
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
  fireEvent.press(screen.getByText(activity.title));
  await pressButton('New update');
  const input = await screen.findByLabelText('What happened?');
  await act(async () => fireEvent.changeText(input, text));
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
    await openSettings();
    await pressButton('Sign out');
    expect(
      await screen.findByText('1 item has not been sent'),
    ).toBeOnTheScreen();
  });

  it('keeps a draft for the user’s return', async () => {
    const { server, worker, activity } = await renderWithActivity();
    await typeDraft(activity, 'The handle is loose');
    await confirmSignOut();
    await submitCode(server.issueCode(worker));
    fireEvent.press(await screen.findByText(activity.title));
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

describe('a closed app', () => {
  it('offers Retry and loses nothing when the keychain rejects a read', async () => {
    const fixture = await renderWithPendingEntries(1);
    await screen.unmountAsync();
    jest
      .spyOn(fixture.services.secureStore, 'getValue')
      .mockRejectedValueOnce(new Error('User interaction is not allowed'));
    await renderApp(fixture);
    await pressButton('Retry');
    expect(await screen.findByText('1 unsynced')).toBeOnTheScreen();
  });

  it('sends pending entries in a background sync', async () => {
    const { server, services } = await renderWithPendingEntries(1);
    await screen.unmountAsync();
    services.network.setState({ isOnline: true });
    await runBackgroundSync(services);
    expect(server.store.timeEntries).toHaveLength(1);
  });
});
