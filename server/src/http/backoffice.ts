import { join } from 'node:path';
import express, { type Router } from 'express';

/** Serves the built back-office. Every page address answers with its `index.html`. */
export function createBackofficeRouter(directory: string): Router {
  const router = express.Router();
  // The build puts a content hash in the name of each file under assets/.
  router.use(
    '/assets',
    express.static(join(directory, 'assets'), {
      immutable: true,
      maxAge: '1y',
    }),
  );
  router.use(express.static(directory));
  router.get('/{*page}', (request, response, next) => {
    if (request.headers.accept?.includes('text/html')) {
      response.sendFile('index.html', { root: directory });
    } else {
      next();
    }
  });
  return router;
}
