import { resolve } from 'node:path';
import { createLogger, createServer, type Logger } from 'vite';
import { checkServerPrerequisites } from '../scripts/prerequisites.mts';
import { BACKOFFICE_URL, PORTS, SERVER_URL } from './addresses';
import { DEMO_COORDINATOR } from './demo/people';
import { DEMO_ORGANISATION_NAME, seedDemo } from './demo/seedDemo';
import { createServerProxy } from './preview/serverProxy';
import {
  assertPortIsFree,
  runServerCommand,
  startProcess,
  startServerProcess,
  waitUntilReachable,
} from './processes';

const API_PATHS =
  '^/(admin/|auth/|exchange/|sync/|media|health|client-config|openapi.json|socket.io)';

async function startApi() {
  // Imported late, because it needs the server's packages.
  const { DEVELOPMENT_DATABASE_URL, ensureDevelopmentDatabase } =
    await import('./developmentDatabase');
  const isNewDatabase = await ensureDevelopmentDatabase();
  const env = {
    LOG_LEVEL: 'warn',
    PUBLIC_URL: BACKOFFICE_URL,
    ...process.env,
    DATABASE_URL: DEVELOPMENT_DATABASE_URL,
    PORT: String(PORTS.server),
    MEDIA_DIRECTORY: resolve('.development/media'),
  };
  await runServerCommand('migrate', [], env);
  startServerProcess(env);
  await waitUntilReachable(`${SERVER_URL}/health`);

  if (isNewDatabase) {
    console.log('Loading the demo data…');
    const { email, displayName } = DEMO_COORDINATOR;
    const commandArguments = [
      '--name',
      DEMO_ORGANISATION_NAME,
      '--email',
      email,
      '--display-name',
      displayName,
    ];
    await seedDemo(
      SERVER_URL,
      await runServerCommand('createOrganisation', commandArguments, env),
    );
  }
}

/** A browser tab that closes resets its socket, which Vite's proxy would print as an error. */
function createViteLogger(): Logger {
  const logger = createLogger('warn');
  return {
    ...logger,
    error(message, options) {
      if (!message.includes('ws proxy')) {
        logger.error(message, options);
      }
    },
  };
}

async function startWebApps() {
  const apps = [
    {
      root: 'backoffice',
      server: {
        port: PORTS.backoffice,
        proxy: { [API_PATHS]: { target: SERVER_URL, ws: true } },
      },
    },
    {
      root: 'dev/preview',
      server: { port: PORTS.preview, proxy: createServerProxy(SERVER_URL) },
    },
  ];
  for (const app of apps) {
    await (
      await createServer({ ...app, customLogger: createViteLogger() })
    ).listen();
  }
}

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => process.exit(0));
}

try {
  await checkServerPrerequisites();
  await Promise.all(Object.values(PORTS).map(assertPortIsFree));
  startProcess([
    'node_modules/react-native/cli.js',
    'start',
    '--no-interactive',
    '--port',
    String(PORTS.metro),
  ]);
  await Promise.all([startApi(), startWebApps()]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

console.log(`
Waypost is running. Ctrl-C stops it.

  Back-office    http://localhost:${PORTS.backoffice}   ${DEMO_COORDINATOR.email} / ${DEMO_COORDINATOR.password}
  Phone preview  http://localhost:${PORTS.preview}   issue a code beside the phone
  Server         ${SERVER_URL}
  Metro          http://localhost:${PORTS.metro}
`);
