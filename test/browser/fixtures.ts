import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test as baseTest } from '@playwright/test';
import { build } from 'vite';
import {
  createCoordinator,
  TEST_PASSWORD,
} from '../../server/test/support/factories';
import { createOrganisation } from '../../server/src/modules/organisation/setupService';
import { DEMO_COORDINATOR } from '../../dev/demo/people';
import { DEMO_ORGANISATION_NAME, seedDemo } from '../../dev/demo/seedDemo';
import { startTestServer } from '../../server/test/support/testServer';
import { createConsoleMonitor } from './createConsoleMonitor';

export { expect };

/** Builds the Vite app in `root` for the duration of `provide`. */
export async function withBuild(root, provide) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'waypost-build-'));
  await build({
    root,
    logLevel: 'error',
    build: {
      outDir: outputDirectory,
      emptyOutDir: true,
      reportCompressedSize: false,
    },
  });
  await provide(outputDirectory);
  await rm(outputDirectory, { recursive: true });
}

export async function signInToBackoffice(
  page,
  email,
  password = TEST_PASSWORD,
) {
  await page.request.post('/auth/password', {
    data: { email, password },
    failOnStatusCode: true,
  });
}

export const test = baseTest.extend({
  /** The real server on its own database, serving the production build of the back-office. */
  server: [
    ({}, provide) =>
      withBuild('backoffice', async directory => {
        const server = await startTestServer({
          BACKOFFICE_DIRECTORY: directory,
        });
        await provide(server);
        await server.stop();
      }),
    { scope: 'worker', timeout: 180_000 },
  ],

  /** Fails the test on any console error or warning, page error or failed request that it did not allow. */
  consoleMonitor: async ({}, provide) => {
    const consoleMonitor = createConsoleMonitor();
    await provide(consoleMonitor);
    expect(consoleMonitor.listUnexpectedMessages()).toEqual([]);
  },

  context: ({ context, consoleMonitor }, provide) => {
    consoleMonitor.watchContext(context);
    return provide(context);
  },

  baseURL: ({ server }, provide) => provide(server.url),

  /** The coordinator of a new, empty organisation, signed in on `page`. */
  coordinator: async ({ server, page }, provide) => {
    const coordinator = await createCoordinator(server);
    await signInToBackoffice(page, coordinator.email);
    await provide(coordinator);
  },

  demoTeams: [
    async ({ server }, provide) => {
      const { email, displayName } = DEMO_COORDINATOR;
      const link = await createOrganisation(server.context, {
        name: DEMO_ORGANISATION_NAME,
        email,
        displayName,
      });
      await provide(await seedDemo(server.url, link.url));
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  /** The demo organisation, with its coordinator signed in on `page`. Tests share it, so they only read it. */
  demo: async ({ demoTeams: teams, page }, provide) => {
    await signInToBackoffice(
      page,
      DEMO_COORDINATOR.email,
      DEMO_COORDINATOR.password,
    );
    const [leader, worker] = teams[0].members;
    await provide({ teams, leader, worker });
  },
});
