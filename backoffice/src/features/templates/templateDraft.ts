import { randomId } from '@mantine/hooks';
import {
  getAggregationType,
  LOCALES,
  type AggregationType,
  type FieldType,
  type Locale,
  type LocalizedText,
  type TemplateField,
} from '@waypost/domain';
import type { Schemas } from '../../api/client';

/** One text per language; an empty one is a missing translation. */
export type Translations = Record<Locale, string>;

export interface OptionDraft {
  id: string;
  /** What results store. It is empty until the option is first saved, and never changes after that. */
  value: string;
  label: Translations;
}

/** A field as it is typed. Conditions refer to `id`s, so they survive edits of keys and labels. */
export interface FieldDraft {
  id: string;
  /** Derived from the label when it is empty. */
  key: string;
  label: Translations;
  type: FieldType;
  required: boolean;
  options: OptionDraft[];
  minimum: string;
  maximum: string;
  aggregationType: AggregationType;
  conditionFieldId: string | null;
  conditionOptionIds: string[];
}

export interface TemplateDraft {
  name: string;
  declaration: Translations;
  fields: FieldDraft[];
}

export type TemplateContent = Pick<
  Schemas['Template'],
  'fields' | 'declarationText' | 'declarationTranslations'
>;

export interface DraftLocales {
  organisation: Locale;
  /** The language in which numbers are typed. */
  user: Locale;
}

function createTranslations(text: LocalizedText = {}): Translations {
  return Object.fromEntries(
    LOCALES.map(locale => [locale, text[locale] ?? '']),
  ) as Translations;
}

/** Adds `baseText` in the organisation's language, unless a translation already holds it. */
function mergeBaseText(
  baseText: string,
  text: LocalizedText,
  locale: Locale,
): Translations {
  const isStored = Object.values(text).includes(baseText);
  return createTranslations(isStored ? text : { [locale]: baseText, ...text });
}

export function createOptionDraft(): OptionDraft {
  return { id: randomId(), value: '', label: createTranslations() };
}

export function createFieldDraft(type: FieldType): FieldDraft {
  return {
    id: randomId(),
    key: '',
    label: createTranslations(),
    type,
    required: false,
    options: [createOptionDraft(), createOptionDraft()],
    minimum: '',
    maximum: '',
    aggregationType: 'sum',
    conditionFieldId: null,
    conditionOptionIds: [],
  };
}

export function copyFieldDraft(field: FieldDraft): FieldDraft {
  return {
    ...structuredClone(field),
    id: randomId(),
    key: '',
    options: field.options.map(({ label }) => ({
      ...createOptionDraft(),
      label: { ...label },
    })),
  };
}

function loadFieldDraft(
  field: TemplateField,
  locales: DraftLocales,
): FieldDraft {
  const formatLimit = (limit?: number) =>
    limit?.toLocaleString(locales.user, {
      useGrouping: false,
      maximumSignificantDigits: 17,
      numberingSystem: 'latn',
    }) ?? '';
  const optionLabels = new Map(Object.entries(field.optionLabels ?? {}));
  return {
    id: field.key,
    key: field.key,
    label: createTranslations(field.label),
    type: field.type,
    required: field.required,
    options: field.options.map(value => ({
      id: value,
      value,
      label: createTranslations(
        optionLabels.get(value) ?? { [locales.organisation]: value },
      ),
    })),
    minimum: formatLimit(field.minimum),
    maximum: formatLimit(field.maximum),
    aggregationType: getAggregationType(field),
    conditionFieldId: field.visibilityCondition?.fieldKey ?? null,
    conditionOptionIds: field.visibilityCondition?.options ?? [],
  };
}

export function createTemplateDraft(
  name: string,
  content: TemplateContent | undefined,
  locales: DraftLocales,
): TemplateDraft {
  return {
    name,
    declaration: mergeBaseText(
      content?.declarationText ?? '',
      content?.declarationTranslations ?? {},
      locales.organisation,
    ),
    fields: content?.fields.map(field => loadFieldDraft(field, locales)) ?? [],
  };
}

export function listFieldTexts({
  label,
  type,
  options,
}: FieldDraft): Translations[] {
  return [
    label,
    ...(type === 'choice' ? options.map(option => option.label) : []),
  ];
}

/** Counts the texts that exist in some language but not in `locale`. */
export function countMissingTranslations(
  texts: Translations[],
  locale: Locale,
): number {
  return texts.filter(
    text => !text[locale].trim() && LOCALES.some(other => text[other].trim()),
  ).length;
}
