import type { AppContext } from '../appContext';

/** Stops syncing and closes the database. Everything stored stays as it is. */
export async function closeSession(app: AppContext): Promise<void> {
  const session = app.sessionStore.getState();
  if (session.status !== 'signedIn') {
    return;
  }
  app.sessionStore.setState({ status: 'starting' }, true);
  await session.context.synchronizer.stop();
  await session.context.database.destroy();
  app.queryClient.clear();
}
