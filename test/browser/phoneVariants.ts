import { readdirSync, readFileSync } from 'node:fs';
import { saveScreenshot } from './saveScreenshot';

function readTexts(language) {
  const directory = `src/i18n/locales/${language}`;
  return Object.fromEntries(
    readdirSync(directory)
      .filter(fileName => fileName.endsWith('.json'))
      .map(fileName => [
        fileName.replace('.json', ''),
        JSON.parse(readFileSync(`${directory}/${fileName}`, 'utf8')),
      ]),
  );
}

/** `options` are for `openPhone`. French has the longest texts, so it also takes the narrowest screen. */
export const PHONE_VARIANTS = Object.entries({
  light: { locale: 'en-GB' },
  dark: { locale: 'en-GB', colorScheme: 'dark' },
  'french-320': { locale: 'fr-FR', width: 320 },
  arabic: { locale: 'ar' },
}).map(([variant, options]) => {
  const texts = readTexts(options.locale.slice(0, 2));

  /** Waits until `content`, a text or a locator, is visible and the toast of a save has gone. */
  async function captureScreen(phone, name, content) {
    const locator =
      typeof content === 'string' ? phone.getByText(content) : content;
    await locator.filter({ visible: true }).first().waitFor();
    await phone
      .getByText(texts.common.savedOnPhone, { exact: true })

      .waitFor({ state: 'hidden' });
    await saveScreenshot(phone, `phone/${name}-${variant}`);
  }

  return { variant, options, texts, captureScreen };
});
