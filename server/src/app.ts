import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context';
import { ApiError } from './errors';
import { createBackofficeRouter } from './http/backoffice';
import { createErrorHandler } from './http/errorHandler';
import { routes } from './routes';

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('etag', false);
  app.use(helmet(), compression());

  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    app[route.method](expressPath, (request, response) => {
      // Android's HTTP client caches every response that does not forbid it.
      response.set('Cache-Control', 'no-store');
      return route.handleRequest(context, request, response);
    });
  }

  app.use(createBackofficeRouter(context.config.backofficeDirectory));
  app.use(request => {
    throw new ApiError(
      'not_found',
      `No route for ${request.method} ${request.path}`,
    );
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
