import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { closeContext, type AppContext } from './context';
import { createMetrics } from './http/metrics';
import { startMaintenance } from './maintenance';
import { attachSocketServer } from './modules/live/socketServer';

/** A 25 MB file takes over an hour at 50 kbit/s. A silent connection ends much sooner. */
const REQUEST_TIMEOUT_MS = 2 * 3_600_000;
const IDLE_SOCKET_TIMEOUT_MS = 120_000;
/** Longer than the usual 60 s of proxies, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 8000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  metricsPort?: number;
  /** Gives the requests in flight `SHUTDOWN_TIMEOUT_MS` to finish, then closes the context. */
  stop: () => Promise<void>;
}

async function startListening(
  app: RequestListener,
  port: number,
  host: string | undefined,
): Promise<Server> {
  const httpServer = createServer(
    {
      requestTimeout: REQUEST_TIMEOUT_MS,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    },
    app,
  );
  httpServer.setTimeout(IDLE_SOCKET_TIMEOUT_MS);
  await once(httpServer.listen(port, host), 'listening');
  return httpServer;
}

function getPort(httpServer: Server): number {
  return (httpServer.address() as AddressInfo).port;
}

export async function startServer(context: AppContext): Promise<RunningServer> {
  const { host, port, metricsHost, metricsPort } = context.config;
  const metrics =
    metricsPort === undefined ? undefined : createMetrics(context);
  const metricsServer =
    metrics &&
    (await startListening(metrics.app, metricsPort ?? 0, metricsHost));
  const stopMaintenance = await startMaintenance(context);
  const httpServer = await startListening(
    createApp(context, metrics),
    port,
    host,
  );
  const sockets = attachSocketServer(context, httpServer);
  return {
    port: getPort(httpServer),
    metricsPort: metricsServer && getPort(metricsServer),
    async stop() {
      metricsServer?.close();
      // A keep-alive connection stays open after its last response unless it is closed.
      const idleCheck = setInterval(
        () => httpServer.closeIdleConnections(),
        IDLE_CHECK_INTERVAL_MS,
      );
      const deadline = setTimeout(
        () => httpServer.closeAllConnections(),
        SHUTDOWN_TIMEOUT_MS,
      );
      // This closes `httpServer` too.
      await sockets.close();
      clearInterval(idleCheck);
      clearTimeout(deadline);
      await stopMaintenance();
      await closeContext(context);
    },
  };
}
