import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import type { AppContext } from './context';

export interface RunningServer {
  port: number;
  /** Finishes the requests in flight, then closes the database pool. */
  stop: () => Promise<void>;
}

export async function startServer(context: AppContext): Promise<RunningServer> {
  const httpServer = createApp(context).listen(context.config.port);
  await once(httpServer, 'listening');
  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await once(httpServer.close(), 'close');
      await context.database.$client.end();
    },
  };
}
