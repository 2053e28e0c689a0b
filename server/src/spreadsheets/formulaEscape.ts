/** OWASP's list for CSV injection, with the full-width forms that some spreadsheets also evaluate. */
const LEADING_FORMULA = /^(?=[=+\-@\t\r\uFF1D\uFF0B\uFF0D\uFF20])/;

/**
 * An Excel that splits at semicolons ignores the quotes of a comma-separated cell, so a semicolon or
 * a line break in the text starts a cell. A sign counts there only before a function call or a DDE
 * link, which leaves a list with hyphens unchanged.
 */
const EMBEDDED_FORMULA =
  /(?<=[;\t\r\n])(?="*(?:[=\uFF1D]|[+\-@\uFF0B\uFF0D\uFF20][^;\t\r\n]*(?:\w\(|\|)))/;

const SEPARATOR = /[;\t\r\n]/;
const FORMULA_START = new RegExp(
  `${LEADING_FORMULA.source}|${EMBEDDED_FORMULA.source}`,
  'g',
);

/** Puts an apostrophe before each part of `text` that a spreadsheet would evaluate in a CSV file. */
export function escapeFormulas(text: string): string {
  return LEADING_FORMULA.test(text) || SEPARATOR.test(text)
    ? text.replace(FORMULA_START, "'")
    : text;
}

/** Reverses `escapeFormulas`, and returns any other `text` unchanged. */
export function unescapeFormulas(text: string): string {
  const candidate = text.replace(/(?<=^|[;\t\r\n])'/g, '');
  return escapeFormulas(candidate) === text ? candidate : text;
}
