import { expect } from './fixtures';
import { saveScreenshot } from './saveScreenshot';

const NARROW_VIEWPORT = { width: 768, height: 1024 };
const LAPTOP_VIEWPORT = { width: 1280, height: 800 };

/** Browser options by file name suffix. */
export const VARIANTS = {
  filled: {},
  dark: { colorScheme: 'dark' },
  arabic: { locale: 'ar' },
  french: { locale: 'fr-FR' },
  spanish: { locale: 'es-ES', viewport: LAPTOP_VIEWPORT },
  narrow: { viewport: NARROW_VIEWPORT },
  'portuguese-narrow': { locale: 'pt-PT', viewport: NARROW_VIEWPORT },
};

/** Writes `screenshots/backoffice/<name>.png` once no skeleton or loading image is left. */
export async function saveLoadedPage(page, name) {
  await expect(page.locator('.mantine-Skeleton-root')).toHaveCount(0);
  await page.waitForFunction(() =>
    [...document.images].every(
      image => image.complete || image.loading === 'lazy',
    ),
  );
  await saveScreenshot(page, `backoffice/${name}`);
}
