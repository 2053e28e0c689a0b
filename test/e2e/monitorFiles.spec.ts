import { readFile } from 'node:fs/promises';
import { createActivity } from '../../server/test/support/factories';
import {
  createPhoneFixture,
  createUpdateWithFile,
  pushItems,
} from '../../server/test/support/syncItems';
import {
  expect,
  signInToBackoffice,
  test as baseTest,
} from '../browser/fixtures';
import { getButton } from '../browser/locators';
import { uploadFile } from '../browser/monitorData';
import { recordVideo } from '../browser/recordVideo';

const test = baseTest.extend({
  fixture: async ({ server, page }, provide) => {
    const fixture = await createPhoneFixture(server);
    await signInToBackoffice(page, fixture.coordinator.email);
    await provide(fixture);
  },
});

async function openVideo(page, { phone, activity }, content) {
  const [update, attachment] = createUpdateWithFile(activity, content, {
    fileName: 'pump.mp4',
    mime: 'video/mp4',
  });
  await pushItems(phone, [update, attachment]);
  await uploadFile(phone, attachment, content);
  await page.goto(`/monitor?activity=${activity.id}`);
  await getButton(page, 'pump.mp4').click();
}

test('the viewer plays a video to its end', async ({ page, fixture }) => {
  await openVideo(page, fixture, await recordVideo(page));
  const video = page.locator('video');
  await video.evaluate(element => element.play());
  await expect(video).toHaveJSProperty('ended', true);
});

test('the viewer offers the download of a video that it cannot play', async ({
  page,
  fixture,
}) => {
  await openVideo(page, fixture, Buffer.from('not a video'));
  await expect(page.getByText('Download it to open it.')).toBeVisible();
});

test('an export follows the status filter', async ({
  page,
  server,
  fixture,
}) => {
  await createActivity(server, fixture.team, {
    title: 'Clear pipe',
    status: 'completed',
  });
  await page.goto('/monitor?status=completed');
  await getButton(page, 'Export').click();
  await page.getByText('CSV', { exact: true }).click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Download').click();
  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toContain('Clear pipe');
  expect(text).not.toContain('Repair hand pump');
});
