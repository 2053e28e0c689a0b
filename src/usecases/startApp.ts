import type { Services } from '../services';
import { createAppContext, type AppContext } from './appContext';
import { restoreSession } from './session/restoreSession';

/**
 * Called once per process. The session outlives the screens, which Android can destroy behind the
 * camera, and the background task shares it, so a database never has two connections.
 */
export function startApp(services: Services): AppContext {
  const app = createAppContext(services);
  void restoreSession(app);
  return app;
}
