/** Writes `screenshots/<name>.png` once fonts have loaded and animations have ended. */
export async function saveScreenshot(page, name) {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({
    path: `screenshots/${name}.png`,
    animations: 'disabled',
  });
}
