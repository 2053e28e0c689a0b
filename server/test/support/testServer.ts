import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseConfig } from '../../src/config';
import { createContext } from '../../src/context';
import { startServer } from '../../src/server';
import { createTestDatabase } from './testDatabase';

function createTestClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    advance: durationMs => {
      offsetMs += durationMs;
    },
    setNow: instant => {
      offsetMs = Date.parse(instant) - Date.now();
    },
    reset: () => {
      offsetMs = 0;
    },
  };
}

/** Starts the real server on a free port, with a database and a media directory of its own. */
export async function startTestServer(environment = {}) {
  const database = await createTestDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'waypost-media-'));
  const clock = createTestClock();
  const config = parseConfig({
    DATABASE_URL: database.url,
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: '0',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const context = createContext(config, clock.getNow);
  const server = await startServer(context);
  const url = `http://127.0.0.1:${server.port}`;
  config.publicUrl = environment.PUBLIC_URL ?? url;
  return {
    url,
    context,
    clock,
    async stop() {
      await server.stop();
      await database.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
