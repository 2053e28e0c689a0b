import type { AppContext, SessionState } from './appContext';

function waitForSession({ sessionStore }: AppContext): Promise<SessionState> {
  return new Promise(resolve => {
    function checkSession(session: SessionState) {
      if (session.status !== 'starting') {
        unsubscribe();
        resolve(session);
      }
    }
    const unsubscribe = sessionStore.subscribe(checkSession);
    checkSession(sessionStore.getState());
  });
}

/** One sync cycle with its uploads, for when the system wakes the app without its screens. */
export async function runBackgroundSync(app: AppContext): Promise<void> {
  const session = await waitForSession(app);
  if (session.status === 'signedIn') {
    await session.context.synchronizer.syncNow();
    await session.context.synchronizer.waitUntilIdle();
  }
}
