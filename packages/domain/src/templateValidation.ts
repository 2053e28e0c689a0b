import { MAX_TEXT_ANSWER_LENGTH } from './limits';
import type { TemplateField } from './template';

export const MAX_TEMPLATE_FIELD_COUNT = 100;

export type TemplateIssueCode =
  | 'duplicate_key'
  | 'reserved_key'
  | 'missing_label'
  | 'missing_options'
  | 'duplicate_option'
  | 'invalid_length_limit'
  | 'maximum_below_minimum'
  | 'invalid_condition_field'
  | 'invalid_condition_options';

export interface TemplateIssue {
  fieldIndex: number;
  property: keyof TemplateField;
  code: TemplateIssueCode;
}

type FieldIssue = Omit<TemplateIssue, 'fieldIndex'> | undefined;

function validateKey(
  { key }: TemplateField,
  earlierFields: readonly TemplateField[],
): FieldIssue {
  // Answers are stored in a plain object, where such a key would read as already answered.
  if (key in Object.prototype) {
    return { property: 'key', code: 'reserved_key' };
  }
  return earlierFields.some(field => field.key === key)
    ? { property: 'key', code: 'duplicate_key' }
    : undefined;
}

function validateLabel({ label }: TemplateField): FieldIssue {
  return Object.values(label).some(text => text.trim())
    ? undefined
    : { property: 'label', code: 'missing_label' };
}

function validateOptions({ type, options }: TemplateField): FieldIssue {
  if (type === 'choice' && options.length === 0) {
    return { property: 'options', code: 'missing_options' };
  }
  return new Set(options).size < options.length
    ? { property: 'options', code: 'duplicate_option' }
    : undefined;
}

function isAnswerLength(length: number): boolean {
  return (
    Number.isInteger(length) && length >= 0 && length <= MAX_TEXT_ANSWER_LENGTH
  );
}

function validateLimits(field: TemplateField): FieldIssue {
  const property = (['minimum', 'maximum'] as const).find(
    name => field.type === 'text' && !isAnswerLength(field[name] ?? 0),
  );
  if (property) {
    return { property, code: 'invalid_length_limit' };
  }
  return (field.maximum ?? Infinity) < (field.minimum ?? -Infinity)
    ? { property: 'maximum', code: 'maximum_below_minimum' }
    : undefined;
}

function validateCondition(
  { visibilityCondition: condition }: TemplateField,
  earlierFields: readonly TemplateField[],
): FieldIssue {
  if (!condition) {
    return undefined;
  }
  const property = 'visibilityCondition';
  const source = earlierFields.find(({ key }) => key === condition.fieldKey);
  if (source?.type !== 'choice') {
    return { property, code: 'invalid_condition_field' };
  }
  const isSatisfiable =
    condition.options.length > 0 &&
    condition.options.every(option => source.options.includes(option));
  return isSatisfiable
    ? undefined
    : { property, code: 'invalid_condition_options' };
}

/** Checks a template's definition, as opposed to the answers given on it. */
export function validateTemplateFields(
  fields: readonly TemplateField[],
): TemplateIssue[] {
  return fields.flatMap((field, fieldIndex) => {
    const earlierFields = fields.slice(0, fieldIndex);
    return [
      validateKey(field, earlierFields),
      validateLabel(field),
      validateOptions(field),
      validateLimits(field),
      validateCondition(field, earlierFields),
    ].flatMap(issue => (issue ? [{ fieldIndex, ...issue }] : []));
  });
}
