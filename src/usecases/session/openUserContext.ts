import { connectDatabase, type Database } from '../../database/connection';
import {
  ensureDatabaseKey,
  saveSession,
  type StoredSession,
} from '../../repositories/keychainRepository';
import type { Services } from '../../services';
import { createSynchronizer } from '../../sync/createSynchronizer';
import type { UserProfile } from '../../sync/synchronizer';
import type { AppContext } from '../appContext';
import type { UserContext } from '../userContext';

/** Each user has an encrypted database of their own, named by their id. */
export async function openUserDatabase(
  services: Services,
  userId: string,
): Promise<Database> {
  const databaseKey = await ensureDatabaseKey(services.secureStore, userId);
  return connectDatabase(
    await services.databases.openDatabase(userId, databaseKey),
  );
}

export function createUserContext(
  app: AppContext,
  session: StoredSession,
  database: Database,
  onSessionRevoked: () => void,
): UserContext {
  const { services } = app;
  const { user, serverUrl, accessToken, refreshToken } = session;
  let currentSession = session;

  function updateSession(changes: Partial<StoredSession>) {
    currentSession = { ...currentSession, ...changes };
    return saveSession(services.secureStore, currentSession);
  }

  async function saveProfile({ organisation, ...details }: UserProfile) {
    const knownUser = currentSession.user;
    const pulledUser = {
      ...knownUser,
      ...details,
      organisation: { ...knownUser.organisation, ...organisation },
    };
    if (JSON.stringify(pulledUser) === JSON.stringify(knownUser)) {
      return;
    }
    app.sessionStore.setState(state =>
      state.status === 'signedIn' && state.context.synchronizer === synchronizer
        ? { ...state, context: { ...state.context, user: pulledUser } }
        : state,
    );
    await updateSession({ user: pulledUser });
  }

  const synchronizer = createSynchronizer({
    database,
    services,
    serverUrl,
    onSessionRevoked,
    userId: user.id,
    tokens: { accessToken, refreshToken },
    isVideoWifiOnly: () => app.preferenceStore.getState().isVideoWifiOnly,
    saveTokens: updateSession,
    saveProfile,
    onDataChange: () => void app.queryClient.invalidateQueries(),
    onServerError: () =>
      app.toastStore.setState({ toast: { messageKey: 'errors.serverToast' } }),
  });
  return { user, database, services, synchronizer };
}
