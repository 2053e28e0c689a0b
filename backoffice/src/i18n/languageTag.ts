/** Adds the browser's region to `language` when the browser lists that language, for `Intl`. */
export function resolveLanguageTag(
  language: string,
  browserTags: readonly string[],
): string {
  // A browser may report a POSIX suffix, as in `en-US@posix`, which `Intl` rejects.
  const regionPattern = new RegExp(`^${language}-([A-Z]{2}|\\d{3})\\b`);
  return (
    browserTags.map(tag => regionPattern.exec(tag)?.[0]).find(Boolean) ??
    language
  );
}
