import {
  MAX_TEXT_ANSWER_LENGTH,
  validateTemplateFields,
  type TemplateField,
  type TemplateIssueCode,
} from '@waypost/domain';
import { ApiError } from '../../errors';

const ISSUE_MESSAGES: Record<TemplateIssueCode, string> = {
  duplicate_key: 'must differ from the keys of the other fields',
  reserved_key: 'must not be a property name of Object.prototype',
  missing_label: 'must have a text in at least one locale',
  missing_options: 'must not be empty for a choice field',
  duplicate_option: 'must not contain duplicates',
  invalid_length_limit: `must be an integer from 0 to ${MAX_TEXT_ANSWER_LENGTH} for a text field`,
  maximum_below_minimum: 'must not be less than minimum',
  invalid_condition_field: 'fieldKey must name an earlier choice field',
  invalid_condition_options: 'options must be options of the field fieldKey',
};

export function assertValidFields(fields: readonly TemplateField[]): void {
  const details = validateTemplateFields(fields).map(
    ({ fieldIndex, property, code }) => ({
      field: `fields.${fieldIndex}.${property}`,
      message: ISSUE_MESSAGES[code],
    }),
  );
  if (details.length > 0) {
    throw new ApiError(
      'invalid_input',
      details.map(({ field, message }) => `${field}: ${message}`).join('; '),
      details,
    );
  }
}
