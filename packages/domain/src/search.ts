/** Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks and the tatweel. */
const DIACRITICS =
  /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\u0670|\u0640/g;

/** Folds case and accents. Apply it to both the stored text and the query. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(DIACRITICS, '')
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Builds a SQL `LIKE` pattern that matches `query` literally. The escape character is a backslash. */
export function createSearchPattern(query: string): string {
  return `%${normalizeSearchText(query).replace(/[\\%_]/g, '\\$&')}%`;
}
