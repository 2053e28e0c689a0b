import { cpSync, existsSync } from 'node:fs';
import path from 'node:path';
import sirv from 'sirv';
import type { Plugin } from 'vite';
import { TILE_DIRECTORY } from './paths.mts';

/** Serves the output of `npm run tiles` at `/tiles`, in the development server and in the build. */
export function serveTiles(): Plugin {
  return {
    name: 'waypost-tiles',
    configureServer(server) {
      const serveFile = sirv(TILE_DIRECTORY, { dev: true });
      // Without `next`, a missing tile is a 404 and not the app's index.html.
      server.middlewares.use('/tiles', (request, response) =>
        serveFile(request, response),
      );
    },
    writeBundle({ dir: outputDirectory = 'dist' }) {
      if (!existsSync(TILE_DIRECTORY)) {
        this.warn(`${TILE_DIRECTORY} is missing: run "npm run tiles".`);
        return;
      }
      cpSync(TILE_DIRECTORY, path.join(outputDirectory, 'tiles'), {
        recursive: true,
      });
    },
  };
}
