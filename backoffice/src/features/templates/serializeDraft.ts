import {
  getLocalizedText,
  normalizeSearchText,
  parseNumber,
  type LocalizedText,
  type TemplateField,
} from '@waypost/domain';
import type {
  DraftLocales,
  FieldDraft,
  OptionDraft,
  TemplateContent,
  TemplateDraft,
  Translations,
} from './templateDraft';

const MAX_KEY_LENGTH = 64;
const MAX_DERIVED_KEY_LENGTH = 40;

/** Reduces typed text to the characters that a field key may hold. */
export function sanitizeFieldKey(text: string): string {
  return text
    .replace(/[^\w-]+/g, '_')
    .replace(/^[^A-Za-z]+/, '')
    .slice(0, MAX_KEY_LENGTH);
}

function omitEmptyTexts(text: Translations): LocalizedText {
  return Object.fromEntries(
    Object.entries(text)
      .map(([locale, value]) => [locale, value.trim()])
      .filter(([, value]) => value),
  );
}

function getBaseText(
  text: Translations,
  { organisation }: DraftLocales,
): string {
  return getLocalizedText(text, organisation, organisation).trim();
}

/** Maps each field's id to its typed key, or to a unique key derived from its label. */
function resolveFieldKeys(
  fields: FieldDraft[],
  locales: DraftLocales,
): Map<string, string> {
  const usedKeys = new Set(fields.map(field => field.key));
  function deriveKey({ label, type }: FieldDraft) {
    const baseKey =
      sanitizeFieldKey(
        normalizeSearchText(label.en || getBaseText(label, locales)),
      )
        .slice(0, MAX_DERIVED_KEY_LENGTH)
        .replace(/_+$/, '') || type;
    let key = baseKey;
    for (let suffix = 2; usedKeys.has(key); suffix += 1) {
      key = `${baseKey}_${suffix}`;
    }
    usedKeys.add(key);
    return key;
  }
  return new Map(
    fields.map(field => [field.id, field.key || deriveKey(field)]),
  );
}

export function serializeDraft(
  { fields, declaration }: TemplateDraft,
  locales: DraftLocales,
): TemplateContent {
  const keysById = resolveFieldKeys(fields, locales);
  const getOptionValue = (option: OptionDraft) =>
    option.value || getBaseText(option.label, locales);
  const parseLimit = (text: string) =>
    parseNumber(text, locales.user) ?? undefined;

  function serializeCondition({
    conditionFieldId,
    conditionOptionIds,
  }: FieldDraft) {
    if (conditionFieldId === null) {
      return undefined;
    }
    const sourceOptions =
      fields.find(({ id }) => id === conditionFieldId)?.options ?? [];
    return {
      fieldKey: keysById.get(conditionFieldId) ?? '',
      options: sourceOptions
        .filter(({ id }) => conditionOptionIds.includes(id))
        .map(getOptionValue),
    };
  }

  function serializeField(field: FieldDraft): TemplateField {
    const { type } = field;
    const options =
      type === 'choice' ? field.options.filter(getOptionValue) : [];
    return {
      key: keysById.get(field.id) ?? '',
      label: omitEmptyTexts(field.label),
      type,
      required: field.required,
      options: options.map(getOptionValue),
      visibilityCondition: serializeCondition(field),
      ...(type === 'choice' && {
        optionLabels: Object.fromEntries(
          options.map(option => [
            getOptionValue(option),
            omitEmptyTexts(option.label),
          ]),
        ),
      }),
      ...(hasLimits(field) && {
        minimum: parseLimit(field.minimum),
        maximum: parseLimit(field.maximum),
      }),
      ...(type === 'number' && { aggregationType: field.aggregationType }),
    };
  }

  return {
    fields: fields.map(serializeField),
    declarationText: getBaseText(declaration, locales) || null,
    declarationTranslations: omitEmptyTexts(declaration),
  };
}

export function hasLimits({ type }: FieldDraft): boolean {
  return type === 'number' || type === 'text';
}
