import express, { type Express, type RequestHandler } from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { AppContext } from '../context';

export interface Metrics {
  measureRequest: RequestHandler;
  /** Listens on a port of its own, so that the public port cannot expose it. */
  app: Express;
}

export function createMetrics({ database }: AppContext): Metrics {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from the request to the end of its response',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  const waitingCount = new Gauge({
    name: 'database_pool_waiting_requests',
    help: 'Requests that wait for a PostgreSQL connection',
    registers: [registry],
  });
  return {
    measureRequest(request, response, next) {
      const stopTimer = requestDuration.startTimer();
      response.once('finish', () =>
        stopTimer({
          method: request.method,
          route: request.route?.path ?? 'other',
          status: response.statusCode,
        }),
      );
      next();
    },
    app: express().get('/metrics', async (_request, response) => {
      waitingCount.set(database.$client.waitingCount);
      response.type(registry.contentType).send(await registry.metrics());
    }),
  };
}
