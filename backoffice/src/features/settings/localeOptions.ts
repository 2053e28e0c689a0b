import { LOCALE_NAMES, LOCALES } from '@waypost/domain';

export const LOCALE_OPTIONS = LOCALES.map(locale => ({
  value: locale,
  label: LOCALE_NAMES[locale],
}));
