import { endServerSession } from '../../api/authApi';
import {
  deleteStoredSession,
  getStoredSession,
} from '../../repositories/keychainRepository';
import { countUnsyncedWork } from '../../repositories/unsyncedWorkRepository';
import type { AppContext } from '../appContext';
import type { UserContext } from '../userContext';

/** Resolves to whether the user has unsynced work. */
async function endSession(
  { database, services, synchronizer }: UserContext,
  wasRevoked: boolean,
): Promise<boolean> {
  try {
    await synchronizer.stop();
    const storedSession = await getStoredSession(services.secureStore);
    await deleteStoredSession(services.secureStore);
    if (storedSession && !wasRevoked) {
      void endServerSession(
        services,
        storedSession.serverUrl,
        storedSession.accessToken,
      );
    }
    return (await countUnsyncedWork(database)) > 0;
  } finally {
    await database.destroy();
  }
}

/** Deletes the user's local data only when all of it is on the server. Never rejects. */
export async function signOut(
  app: AppContext,
  { wasRevoked }: { wasRevoked: boolean },
): Promise<void> {
  const { services, sessionStore } = app;
  const session = sessionStore.getState();
  if (session.status !== 'signedIn') {
    return;
  }
  // Closing the screens first makes open forms write their drafts before those are counted.
  sessionStore.setState({ status: 'starting' }, true);
  try {
    if (!(await endSession(session.context, wasRevoked))) {
      await services.databases.deleteDatabase(session.context.user.id);
      await services.files.deletePath(session.context.user.id);
    }
    sessionStore.setState({ status: 'signedOut', wasRevoked }, true);
  } catch (error) {
    services.crashReporter.reportError(error);
    // Welcome would hide that the keychain may still hold the session, which the next start would open.
    sessionStore.setState({ status: 'unreadable' }, true);
  }
  app.queryClient.clear();
}
