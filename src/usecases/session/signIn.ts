import { fetchPhoneSession, type Credential } from '../../api/authApi';
import { saveSession } from '../../repositories/keychainRepository';
import type { AppContext } from '../appContext';
import { updatePreferences } from '../updatePreferences';
import { closeSession } from './closeSession';
import { restoreSession } from './restoreSession';
import { startSession } from './startSession';

/** Also renews an expired session. Another user's unsynced work stays in their own database. */
export async function signIn(
  app: AppContext,
  serverUrl: string,
  credential: Credential,
): Promise<void> {
  const session = {
    ...(await fetchPhoneSession(app.services, serverUrl, credential)),
    serverUrl,
  };
  const current = app.sessionStore.getState();
  if (current.status === 'signedIn') {
    // A running synchronizer could write the previous session back to the keychain.
    await current.context.synchronizer.stop();
  }
  await saveSession(app.services.secureStore, session);
  await updatePreferences(app, { serverUrl });

  if (
    current.status === 'signedIn' &&
    current.context.user.id === session.user.id
  ) {
    startSession(app, session, current.context.database);
  } else {
    await closeSession(app);
    await restoreSession(app);
  }
}
