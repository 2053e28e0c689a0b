import {
  getStoredPreferences,
  getStoredSession,
} from '../../repositories/keychainRepository';
import type { AppContext } from '../appContext';
import { openUserDatabase } from './openUserContext';
import { startSession } from './startSession';

export async function restoreSession(app: AppContext): Promise<void> {
  const { secureStore, crashReporter } = app.services;
  try {
    const [preferences, session] = await Promise.all([
      getStoredPreferences(secureStore),
      getStoredSession(secureStore),
    ]);
    app.preferenceStore.setState(preferences ?? {});
    if (session) {
      startSession(
        app,
        session,
        await openUserDatabase(app.services, session.user.id),
      );
    } else {
      app.sessionStore.setState(
        { status: 'signedOut', wasRevoked: false },
        true,
      );
    }
  } catch (error) {
    crashReporter.reportError(error);
    app.sessionStore.setState({ status: 'unreadable' }, true);
  }
}
