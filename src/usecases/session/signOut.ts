import { endServerSession } from '../../api/authApi';
import {
  deleteStoredSession,
  getStoredSession,
} from '../../repositories/keychainRepository';
import { countUnsyncedWork } from '../../repositories/unsyncedWorkRepository';
import type { AppContext } from '../appContext';

/** Deletes the user's local data only when all of it is on the server. */
export async function signOut(
  app: AppContext,
  { wasRevoked }: { wasRevoked: boolean },
): Promise<void> {
  const { services, sessionStore } = app;
  const session = sessionStore.getState();
  if (session.status !== 'signedIn') {
    return;
  }
  const { database, synchronizer, user } = session.context;
  // Closing the screens first makes open forms write their drafts before the count below.
  sessionStore.setState({ status: 'starting' }, true);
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
    const unsyncedCount = await countUnsyncedWork(database);
    await database.destroy();
    if (unsyncedCount === 0) {
      await services.databases.deleteDatabase(user.id);
      await services.files.deletePath(user.id);
    }
  } finally {
    app.queryClient.clear();
    sessionStore.setState({ status: 'signedOut', wasRevoked }, true);
  }
}
