import {
  getStoredPreferences,
  getStoredSession,
} from '../repositories/keychainRepository';
import type { Services } from '../services';
import { createAppContext } from './appContext';
import { createUserContext, openUserDatabase } from './session/openUserContext';

/** One sync cycle without screens, for when the system wakes a closed app. */
export async function runBackgroundSync(services: Services): Promise<void> {
  const session = await getStoredSession(services.secureStore);
  if (!session) {
    return;
  }
  const app = createAppContext(services);
  app.preferenceStore.setState(
    (await getStoredPreferences(services.secureStore)) ?? {},
  );
  const database = await openUserDatabase(services, session.user.id);
  // A revoked session is handled at the next start, when the user can be told.
  const { synchronizer } = createUserContext(app, session, database, () => {});
  try {
    await synchronizer.syncNow();
    await synchronizer.waitUntilIdle();
  } finally {
    await synchronizer.stop();
    await database.destroy();
  }
}
