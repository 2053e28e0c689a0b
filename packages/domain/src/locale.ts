/** Supported languages, each named in itself. */
export const LOCALE_NAMES = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  pt: 'Português',
  ar: 'العربية',
} as const;

export type Locale = keyof typeof LOCALE_NAMES;

export const LOCALES = Object.keys(LOCALE_NAMES) as [Locale, ...Locale[]];

export const FALLBACK_LOCALE: Locale = 'en';

export type LocalizedText = Partial<Record<Locale, string>>;

export function isLocale(text: string): text is Locale {
  return (LOCALES as string[]).includes(text);
}

export function isRightToLeft(locale: Locale): boolean {
  return locale === 'ar';
}

/**
 * Returns the first supported language among `languageTags`, else English. Callers list the
 * user's choice, then the device languages, then the organisation default.
 */
export function resolveLocale(
  languageTags: readonly (string | null | undefined)[],
): Locale {
  const languageCodes = languageTags.map(
    tag => tag?.toLowerCase().split(/[-_]/)[0] ?? '',
  );
  return languageCodes.find(isLocale) ?? FALLBACK_LOCALE;
}

/** Falls back from `locale` to `organisationLocale`, then English, then any translation. */
export function getLocalizedText(
  text: LocalizedText,
  locale: Locale,
  organisationLocale: Locale,
): string {
  const candidates = [
    text[locale],
    text[organisationLocale],
    text[FALLBACK_LOCALE],
    ...Object.values(text),
  ];
  return candidates.find(candidate => candidate?.trim()) ?? '';
}
