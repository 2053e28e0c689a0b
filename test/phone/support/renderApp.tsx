import { cleanupAsync, render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { saveSession } from '../../../src/repositories/keychainRepository';
import { closeSession } from '../../../src/usecases/session/closeSession';
import { startApp } from '../../../src/usecases/startApp';
import { createFakeServices } from '../../fakes/fakeServices';
import { createFakeServer } from '../../fakeServer/createFakeServer';
import { fakeViews } from './fakeViews';
import { pressText, waitUntilLabelAbsent } from './steps';

const LOADING_LABEL = /^(Loading|Chargement)$/;

let runningApp = null;

/** Lets a test fail the statements that `fixture.shouldFail` selects. */
function addDatabaseFaults(fixture) {
  const { databases } = fixture.services;
  const { openDatabase } = databases;
  databases.openDatabase = async (...parameters) => {
    const connection = await openDatabase(...parameters);
    fixture.selectRows = sql => connection.executeSql(sql, []);
    return {
      ...connection,
      executeSql: (sql, values) =>
        fixture.shouldFail?.(sql)
          ? Promise.reject(new Error('database or disk is full'))
          : connection.executeSql(sql, values),
    };
  };
}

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
  const fixture = { server, services, leader, worker, project, team };
  addDatabaseFaults(fixture);
  return fixture;
}

export function createActivityFixture(
  activityFields = {},
  serviceOptions = {},
) {
  const fixture = createPhoneFixture(serviceOptions);
  fixture.activity = fixture.server.addActivity(fixture.team, activityFields);
  return fixture;
}

/** Starts a process without screens on whatever the phone has stored. */
export function startProcess({ services }) {
  runningApp = startApp(services);
  return runningApp;
}

export async function renderApp(fixture, app = startProcess(fixture)) {
  render(<App app={app} />);
  await waitUntilLabelAbsent(LOADING_LABEL);
}

export async function renderSignedInApp(fixture, user = fixture.worker) {
  const { server, services } = fixture;
  await saveSession(services.secureStore, {
    ...server.createSession(user),
    serverUrl: server.url,
  });
  await renderApp(fixture);
}

export async function stopProcess() {
  await cleanupAsync();
  if (runningApp) {
    await closeSession(runningApp);
    runningApp = null;
  }
}

// Sync and queries keep running between a test's steps, as on a phone, where no `act` can wrap them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(stopProcess);

/** Restarts the app without the writes that a clean exit would make. */
export async function killAndRestartApp(fixture) {
  fixture.shouldFail = () => true;
  await stopProcess();
  await new Promise(setImmediate);
  fixture.shouldFail = undefined;
  await renderApp(fixture);
}

/** Android can do this to a running process, such as behind the camera. */
export async function recreateScreens(fixture) {
  await screen.unmountAsync();
  await renderApp(fixture, runningApp);
}

export async function openActivity(fixture, user = fixture.worker) {
  await renderSignedInApp(fixture, user);
  await pressText(fixture.activity.title);
  await waitUntilLabelAbsent(LOADING_LABEL);
}
