import { issueAccessCode } from '../../server/test/support/factories';
import { isStorageFullError } from '../../src/database/storageError';
import { restoreSession } from '../../src/usecases/session/restoreSession';
import { signIn } from '../../src/usecases/session/signIn';
import { createFakeServices } from '../fakes/fakeServices';
import { createAppProcess } from './appProcess';

/** A phone that `users` share. Its storage and clock outlive each run of the app. */
export function createSimulatedPhone(
  { environment, link, countEvent },
  { name, users, random },
) {
  const { sqlite3 } = environment;
  const services = createFakeServices({
    sqlite3,
    now: Date.now(),
    fetch: request => link.fetch(request, { random, clock: services.clock }),
  });
  let appProcess;

  /** Resolves to undefined when the app died or showed an error, so `action` may or may not have taken effect. */
  async function runInApp(action) {
    try {
      return await Promise.race([action(appProcess.app), appProcess.exit]);
    } catch (error) {
      if (error.name === 'RequestError' || isStorageFullError(error)) {
        return undefined;
      }
      throw error;
    }
  }

  const getSession = () =>
    appProcess?.isAlive ? appProcess.app.sessionStore.getState() : {};

  /** Starts the app and signs `phone.user` in where needed, and returns their context unless a fault prevented it. */
  async function openApp() {
    if (!appProcess?.isAlive) {
      countEvent('appStart');
      appProcess = createAppProcess({
        services,
        sqlite3,
        isWriteFailing: () => phone.isDiskFull && random.getBoolean(0.3),
      });
      await runInApp(restoreSession);
    }
    const { context } = getSession();
    const isSignInNeeded =
      context?.user.id !== phone.user.id ||
      context.synchronizer.status.getState().isSessionExpired;
    if (isSignInNeeded && services.network.getState().isOnline) {
      const { qrToken } = await issueAccessCode(environment, phone.user);
      await runInApp(app =>
        signIn(app, services.appInfo.defaultServerUrl, { qrToken }),
      );
    }
    return getSession().context;
  }

  const phone = {
    name,
    users,
    user: users[0],
    services,
    isDiskFull: false,
    async runAsUser(action) {
      const context = await openApp();
      return context && runInApp(app => action(context, app));
    },
    waitUntilIdle: () =>
      Promise.race([
        getSession().context?.synchronizer.waitUntilIdle(),
        appProcess.exit,
      ]),
    killAfterSteps(stepCount) {
      appProcess.remainingStepCount = stepCount;
    },
    dispose() {
      appProcess?.kill();
      services.databases.databasesByName.forEach(({ database }) =>
        database.close(),
      );
    },
  };
  return phone;
}
