import { Font } from '@react-pdf/renderer';
import { resolveServerPath } from '../../../paths';

/** The phone app's fonts. Each character takes the first family that has it. */
export const FONT_FAMILIES = ['Inter', 'NotoSansArabic'];

const FONT_WEIGHTS = { Regular: 400, SemiBold: 600 };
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
    FONT_FAMILIES.map(async fontFamily => {
      Font.register({
        family: fontFamily,
        fonts: Object.entries(FONT_WEIGHTS).map(([name, fontWeight]) => ({
          src: resolveServerPath(
            `../src/assets/fonts/${fontFamily}-${name}.ttf`,
          ),
          fontWeight,
        })),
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
