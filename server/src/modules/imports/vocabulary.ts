import {
  IMPORT_FIELDS,
  LOCALE_NAMES,
  LOCALES,
  normalizeSearchText,
  USER_ROLES,
  type ImportField,
  type ImportKind,
  type Locale,
} from '@waypost/domain';
import { createTranslator } from '../../i18n/createTranslator';

const MAX_TERM_LENGTH = 100;

/** Headers that other systems write, besides those of our templates and exports. */
const HEADER_SYNONYMS: Partial<Record<ImportField, string[]>> = {
  title: ['activity title', 'activity name', 'intitulé'],
  location: ['location name', 'place', 'localisation', 'lugar', 'localização'],
  latitude: ['lat'],
  longitude: ['lng', 'lon', 'long'],
  plannedHours: [
    'planned h',
    'planned hrs',
    'horas planificadas',
    'horas planeadas',
  ],
  team: ['team name'],
  template: ['template name'],
  name: [
    'display name',
    'full name',
    'nom complet',
    'nombre completo',
    'nome completo',
    'الاسم الكامل',
  ],
  email: ['email address', 'mail', 'courriel', 'adresse e-mail', 'correo'],
  language: ['locale', 'língua'],
};

/** Ignores case, accents, spaces and punctuation. */
export function normalizeTerm(text: string): string {
  return normalizeSearchText(text.slice(0, MAX_TERM_LENGTH)).replace(
    /[^\p{L}\p{N}]/gu,
    '',
  );
}

function createLookup<Value extends string>(
  values: readonly Value[],
  listTerms: (value: Value) => (string | undefined)[],
) {
  const valuesByTerm = new Map(
    values.flatMap(value =>
      [value, ...listTerms(value)].map(
        term => [normalizeTerm(term ?? value), value] as const,
      ),
    ),
  );
  return (text: string) => valuesByTerm.get(normalizeTerm(text));
}

/** A remark in brackets, as in "Start date (YYYY-MM-DD)", is not part of the header. */
export function createFieldLookup(kind: ImportKind) {
  const translators = LOCALES.map(createTranslator);
  const findField = createLookup<ImportField>(IMPORT_FIELDS[kind], field => [
    ...translators.map(t => t(`columns.${field}`)),
    ...(HEADER_SYNONYMS[field] ?? []),
  ]);
  return (header: string) => findField(header.split(/[([]/, 1)[0] ?? '');
}

export function createRoleLookup() {
  const translators = LOCALES.map(createTranslator);
  return createLookup(USER_ROLES, role =>
    translators.map(t => t(`roles.${role}`)),
  );
}

export function createLocaleLookup() {
  return createLookup<Locale>(LOCALES, locale => [
    LOCALE_NAMES[locale],
    ...LOCALES.map(displayLocale =>
      new Intl.DisplayNames(displayLocale, { type: 'language' }).of(locale),
    ),
  ]);
}
