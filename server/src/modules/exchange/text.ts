/** The complement of XML 1.0's `Char` production, which also covers what PostgreSQL cannot store. */
const INVALID_CHARACTERS =
  /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export function removeInvalidCharacters(text: string): string {
  return text.replace(INVALID_CHARACTERS, '');
}

/** `maxLength` counts UTF-16 code units. A surrogate pair is never split. */
export function shortenText(text: string, maxLength: number): string {
  return text.length > maxLength
    ? `${removeInvalidCharacters(text.slice(0, maxLength - 1)).trimEnd()}…`
    : text;
}
