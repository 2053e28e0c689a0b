import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import {
  createActivity,
  createFieldFixture,
} from '../../server/test/support/factories';
import { startTestServer } from '../../server/test/support/testServer';
import { expect, signInToBackoffice, test } from '../browser/fixtures';
import { PHOTO_PATH } from '../browser/monitorData';

test.describe('the location picker', () => {
  test.beforeEach(async ({ page, server }) => {
    const { coordinator, team } = await createFieldFixture(server);
    const { id } = await createActivity(server, team, {
      lat: -1.85,
      lng: 38.21,
    });
    await signInToBackoffice(page, coordinator.email);
    await page.goto(`/activities?activity=${id}`);
    await page.locator('.leaflet-marker-icon').waitFor();
  });

  test('moves the pin to a click in the north-west', async ({ page }) => {
    await page
      .getByLabel('Click to set the location')
      .click({ position: { x: 80, y: 20 } });
    await expect(page.getByLabel('Coordinates')).toHaveValue(
      /^0\.\d+, 35\.\d+$/,
    );
  });

  test('takes the centre of the map on Enter, without submitting the form', async ({
    page,
  }) => {
    await page.getByLabel('Coordinates').clear();
    await page.getByLabel('Click to set the location').press('Enter');
    await expect(page.getByLabel('Coordinates')).toHaveValue(
      /^-1\.8\d+, 38\.[12]\d*$/,
    );
  });
});

const tileTest = test.extend({
  /** A second installation, whose `TILE_URL` names a tile server on another origin. */
  installation: async ({ server }, provide) => {
    const tile = await readFile(PHOTO_PATH);
    const tileServer = createServer((_request, response) =>
      response.end(tile),
    ).listen(0, '127.0.0.1');
    await once(tileServer, 'listening');
    const installation = await startTestServer({
      BACKOFFICE_DIRECTORY: server.context.config.backofficeDirectory,
      TILE_URL: `http://127.0.0.1:${tileServer.address().port}/operator/{z}/{x}/{y}.png`,
    });
    await provide(installation);
    await installation.stop();
    tileServer.close().closeAllConnections();
  },
  baseURL: ({ installation }, provide) => provide(installation.url),
});

tileTest(
  "Monitor shows an operator's tiles at street zoom",
  async ({ page, installation }) => {
    const { coordinator, team } = await createFieldFixture(installation);
    await createActivity(installation, team, { lat: -1.85, lng: 38.21 });
    await signInToBackoffice(page, coordinator.email);
    await page.goto('/monitor');
    await expect(
      page.locator('.leaflet-tile-loaded[src*="/operator/13/"]').first(),
    ).toBeVisible();
    await page.close();
  },
);
