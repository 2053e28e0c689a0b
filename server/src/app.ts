import { constants } from 'node:zlib';
import compression from 'compression';
import express, { type Express } from 'express';
import type { AppContext } from './context';
import { ApiError } from './errors';
import { createBackofficeRouter } from './http/backoffice';
import { handleError } from './http/errorHandler';
import type { Metrics } from './http/metrics';
import { createOpenApiDocument } from './http/openApi';
import { createRequestLogger } from './http/requestLog';
import { createSecurityHeaders } from './http/securityHeaders';
import { limitSignInFailures } from './http/signInLimits';
import { routes } from './routes';

/** Higher levels take twice the time to save a few percent of JSON. */
const COMPRESSION_LEVEL = 3;

export function createApp(context: AppContext, metrics?: Metrics): Express {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', context.config.trustProxy);
  if (metrics) {
    app.use(metrics.measureRequest);
  }
  app.use(
    createRequestLogger(context.logger),
    createSecurityHeaders(context.config),
    compression({
      level: COMPRESSION_LEVEL,
      brotli: {
        params: { [constants.BROTLI_PARAM_QUALITY]: COMPRESSION_LEVEL },
      },
    }),
  );

  for (const route of limitSignInFailures(context, routes)) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    app[route.method](expressPath, (request, response) => {
      // Android's HTTP client caches every response that does not forbid it.
      response.set('Cache-Control', 'no-store');
      return route.handleRequest(context, request, response);
    });
  }

  let openApiDocument: object | undefined;
  app.get('/openapi.json', (_request, response) => {
    response.json((openApiDocument ??= createOpenApiDocument(routes)));
  });

  app.use(createBackofficeRouter(context.config.backofficeDirectory));
  app.use(request => {
    throw new ApiError(
      'not_found',
      `No route for ${request.method} ${request.path}`,
    );
  });
  app.use(handleError);
  return app;
}
