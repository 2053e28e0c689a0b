import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../../App';
import { saveSession } from '../../../src/repositories/keychainRepository';
import { createFakeServices } from '../../fakes/fakeServices';
import { createFakeServer } from '../../fakeServer/createFakeServer';
import { fakeViews } from './fakeViews';

/** A phone and a fake server with one project and a team of a leader and a worker. Today is 2026-03-10. */
export function createPhoneFixture(serviceOptions = {}) {
  const server = createFakeServer();
  const services = {
    ...createFakeServices({
      sqlite3: globalThis.sqlite3,
      fetch: server.fetch,
      ...serviceOptions,
    }),
    views: fakeViews,
  };
  server.clock = services.clock;
  const leader = server.addUser({ displayName: 'Test Leader', role: 'leader' });
  const worker = server.addUser();
  const project = server.addProject();
  const team = server.addTeam(project, { leader, members: [worker] });
  return { server, services, leader, worker, project, team };
}

/** Starts the whole app on whatever the phone has stored. */
export async function renderApp({ services }) {
  render(<App services={services} />);
  await waitFor(() =>
    expect(screen.queryByLabelText(/^(Loading|Chargement)$/)).toBeNull(),
  );
}

export async function renderSignedInApp(fixture, user = fixture.worker) {
  const { server, services } = fixture;
  await saveSession(services.secureStore, {
    ...server.createSession(user),
    serverUrl: server.url,
  });
  await renderApp(fixture);
}

export async function restartApp(fixture) {
  await screen.unmountAsync();
  await renderApp(fixture);
}

export function setOnline({ services }, isOnline) {
  return act(async () => services.network.setState({ isOnline }));
}

export function advanceClock({ services }, durationMs) {
  return act(async () => services.clock.advance(durationMs));
}
