import type { Database } from '../../database/connection';
import type { StoredSession } from '../../repositories/keychainRepository';
import type { AppContext } from '../appContext';
import { createUserContext } from './openUserContext';
import { signOut } from './signOut';

/** Shows the user's screens and starts syncing. */
export function startSession(
  app: AppContext,
  session: StoredSession,
  database: Database,
): void {
  const context = createUserContext(
    app,
    session,
    database,
    () => void signOut(app, { wasRevoked: true }),
  );
  app.services.network.setServerUrl(session.serverUrl);
  app.sessionStore.setState(
    { status: 'signedIn', context, serverUrl: session.serverUrl },
    true,
  );
  context.synchronizer.start();
}
