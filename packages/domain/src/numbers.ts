/** Code points of zero in the Arabic-Indic, Extended Arabic-Indic and Devanagari digit sets. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966];

export function normalizeDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g, digit => {
    const codePoint = digit.charCodeAt(0);
    const zeroCodePoint = Math.max(
      ...ZERO_CODE_POINTS.filter(zero => zero <= codePoint),
    );
    return String(codePoint - zeroCodePoint);
  });
}

/**
 * Parses a typed number, or returns null. A point, a comma and U+066B all count as the decimal
 * separator, because the keypad follows the device's region rather than `locale`. Text that
 * `locale` would read as grouped thousands ("1,234" in English) is ambiguous and returns null.
 */
export function parseNumber(text: string, locale: string): number | null {
  const normalizedText = normalizeDigits(text).trim().replace('\u2212', '-');
  if (!/^[+-]?(\d+[.,\u066b]?\d*|[.,\u066b]\d+)$/.test(normalizedText)) {
    return null;
  }
  const groupSeparator = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/.exec(
    normalizedText,
  )?.[1];
  if (
    groupSeparator &&
    new Intl.NumberFormat(locale).format(1_000_000).includes(groupSeparator)
  ) {
    return null;
  }
  const value = Number(normalizedText.replace(/[,\u066b]/, '.'));
  return Number.isFinite(value) ? value : null;
}
