import { createRequire } from 'node:module';
import { Font } from '@react-pdf/renderer';
import { resolveServerPath } from '../../../paths';

const { resolve: resolveModule } = createRequire(import.meta.url);
const ARABIC_PACKAGE = '@expo-google-fonts/ibm-plex-sans-arabic';

/**
 * Each character takes the first family that has it. The apps' Noto Sans Arabic draws a letter's dots
 * as separate marks, which react-pdf misplaces; IBM Plex has them in the letter's glyph.
 */
const FONT_FILES = {
  Inter: {
    regular: resolveServerPath('../src/assets/fonts/Inter-Regular.ttf'),
    semiBold: resolveServerPath('../src/assets/fonts/Inter-SemiBold.ttf'),
  },
  Arabic: {
    regular: resolveModule(
      `${ARABIC_PACKAGE}/400Regular/IBMPlexSansArabic_400Regular.ttf`,
    ),
    semiBold: resolveModule(
      `${ARABIC_PACKAGE}/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf`,
    ),
  },
};

export const FONT_FAMILIES = Object.keys(FONT_FILES);

const MAX_UNBROKEN_WORD_LENGTH = 28;
const MISSING_GLYPH = '□';

function splitLongWord(word: string): string[] {
  return word.length > MAX_UNBROKEN_WORD_LENGTH ? [...word] : [word];
}

/** Registers the fonts, and returns a function that limits a text to the characters that they have. */
export async function loadFonts(): Promise<(text: string) => string> {
  // The default hyphenates every language by the rules of English.
  Font.registerHyphenationCallback(splitLongWord);
  const fonts = await Promise.all(
    Object.entries(FONT_FILES).map(async ([fontFamily, files]) => {
      Font.register({
        family: fontFamily,
        fonts: [
          { src: files.regular, fontWeight: 400 },
          { src: files.semiBold, fontWeight: 600 },
        ],
      });
      await Font.load({ fontFamily });
      return Font.getFont({ fontFamily }).data;
    }),
  );
  const hasGlyph = (character: string) =>
    fonts.some(font =>
      font?.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
    );

  // A character that no font has would be drawn as an unrelated Latin letter.
  return text =>
    text.normalize().replace(/[^ -~]/gu, character => {
      if (hasGlyph(character)) {
        return character;
      }
      if (/\s/.test(character)) {
        return ' ';
      }
      return /[\p{Letter}\p{Number}]/u.test(character) ? MISSING_GLYPH : '';
    });
}
