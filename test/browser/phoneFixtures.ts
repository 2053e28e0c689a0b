import { preview } from 'vite';
import { createServerProxy } from '../../dev/preview/serverProxy';
import { signInPhone } from '../../server/test/support/factories';
import { test as backofficeTest, withBuild } from './fixtures';

export { expect } from '@playwright/test';

export const test = backofficeTest.extend({
  previewUrl: [
    ({ server }, provide) =>
      withBuild('dev/preview', async outDir => {
        const previewServer = await preview({
          configFile: false,
          logLevel: 'silent',
          build: { outDir },
          preview: {
            host: '127.0.0.1',
            port: 0,
            proxy: createServerProxy(server.url),
          },
        });
        await provide(
          `http://127.0.0.1:${previewServer.httpServer.address().port}`,
        );
        await previewServer.close();
      }),
    { scope: 'worker', timeout: 180_000 },
  ],

  /**
   * Opens the app on a new phone and returns its page; with `user`, already signed in.
   * `switches` are those of dev/preview/switches.ts. `page.context().setOffline` is airplane mode.
   */
  openPhone: async (
    { browser, consoleMonitor, server, previewUrl },
    provide,
  ) => {
    const contexts = [];
    await provide(
      async ({ user, switches = {}, width = 390, ...contextOptions } = {}) => {
        const storedValues = Object.entries(switches).map(([name, value]) => ({
          name: `switch.${name}`,
          value,
        }));
        if (user) {
          storedValues.push({
            name: 'keychain.session',
            value: JSON.stringify(await createSession(server, user)),
          });
        }
        const context = await browser.newContext({
          viewport: { width, height: width === 320 ? 640 : 844 },
          storageState: {
            cookies: [],
            origins: [{ origin: previewUrl, localStorage: storedValues }],
          },
          ...contextOptions,
        });
        contexts.push(context);
        consoleMonitor.watchContext(context);
        const page = await context.newPage();
        await page.goto(`${previewUrl}/phone.html`);
        return page;
      },
    );
    await Promise.all(contexts.map(context => context.close()));
  },
});

async function createSession(server, user) {
  const {
    accessToken,
    refreshToken,
    user: signedInUser,
  } = await signInPhone(server, user);
  return {
    accessToken,
    refreshToken,
    user: signedInUser,
    serverUrl: server.url,
  };
}
