import { isCalendarDate } from './calendarDate';
import { MAX_TEXT_ANSWER_LENGTH } from './limits';
import { parseNumber } from './numbers';
import {
  listVisibleFields,
  type ResultValues,
  type TemplateField,
} from './template';

export type AnswerError =
  | 'required'
  | 'invalid_number'
  | 'invalid_option'
  | 'invalid_date'
  | 'invalid_text'
  | 'below_minimum'
  | 'above_maximum'
  | 'too_short'
  | 'too_long';

export interface ResultValidation {
  /** The answers of the visible fields, without empty ones. */
  values: ResultValues;
  /** Keyed by field key. Empty when the result is valid. */
  errors: Record<string, AnswerError>;
}

function validateNumber(
  { minimum = -Infinity, maximum = Infinity }: TemplateField,
  value: number,
): AnswerError | null {
  if (value < minimum) {
    return 'below_minimum';
  }
  return value > maximum ? 'above_maximum' : null;
}

function validateText(
  { minimum = 0, maximum = Infinity }: TemplateField,
  text: string,
): AnswerError | null {
  if (text.length < minimum) {
    return 'too_short';
  }
  return text.length > Math.min(maximum, MAX_TEXT_ANSWER_LENGTH)
    ? 'too_long'
    : null;
}

function validateAnswer(
  field: TemplateField,
  value: string | number,
): AnswerError | null {
  switch (field.type) {
    case 'number':
      return typeof value === 'number'
        ? validateNumber(field, value)
        : 'invalid_number';
    case 'choice':
      return field.options.some(option => option === value)
        ? null
        : 'invalid_option';
    case 'date':
      return typeof value === 'string' && isCalendarDate(value)
        ? null
        : 'invalid_date';
    case 'text':
      return typeof value === 'string'
        ? validateText(field, value)
        : 'invalid_text';
    case 'photo':
      return typeof value === 'string' ? null : 'invalid_text';
  }
}

export function validateResult(
  fields: readonly TemplateField[],
  values: Partial<ResultValues>,
): ResultValidation {
  const validation: ResultValidation = { values: {}, errors: {} };
  const valuesByKey = new Map(Object.entries(values));
  for (const field of listVisibleFields(fields, values)) {
    const value = valuesByKey.get(field.key);
    if (value === undefined || String(value).trim() === '') {
      if (field.required) {
        validation.errors[field.key] = 'required';
      }
      continue;
    }
    const error = validateAnswer(field, value);
    if (error) {
      validation.errors[field.key] = error;
    } else {
      validation.values[field.key] = value;
    }
  }
  return validation;
}

/** Validates form input, in which numbers are text as typed in `locale`. */
export function validateResultInput(
  fields: readonly TemplateField[],
  input: Record<string, string>,
  locale: string,
): ResultValidation {
  const values: ResultValues = {};
  for (const [key, text] of Object.entries(input)) {
    const isNumberField = fields.some(
      field => field.key === key && field.type === 'number',
    );
    values[key] = (isNumberField ? parseNumber(text, locale) : null) ?? text;
  }
  return validateResult(fields, values);
}
