import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as baseTest } from '@playwright/test';
import { build } from 'vite';
import {
  createCoordinator,
  TEST_PASSWORD,
} from '../../server/test/support/factories';
import { startTestServer } from '../../server/test/support/testServer';

export { expect } from '@playwright/test';

/** Builds the Vite app in `root` for the duration of `use`. */
export async function withBuild(root, use) {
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
  await use(outputDirectory);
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
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    ({}, use) =>
      withBuild('backoffice', async directory => {
        const server = await startTestServer({
          BACKOFFICE_DIRECTORY: directory,
        });
        await use(server);
        await server.stop();
      }),
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  /** The coordinator of a new, empty organisation, signed in on `page`. */
  coordinator: async ({ server, page }, use) => {
    const coordinator = await createCoordinator(server);
    await signInToBackoffice(page, coordinator.email);
    await use(coordinator);
  },
});
