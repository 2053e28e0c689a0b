import type { LocalizedText } from './locale';

export const FIELD_TYPES = [
  'text',
  'number',
  'choice',
  'date',
  'photo',
] as const;
export const AGGREGATION_TYPES = ['sum', 'average', 'none'] as const;

export type FieldType = (typeof FIELD_TYPES)[number];
export type AggregationType = (typeof AGGREGATION_TYPES)[number];

export interface TemplateField {
  key: string;
  label: LocalizedText;
  type: FieldType;
  required: boolean;
  /** The stored values of a choice field. */
  options: string[];
  /** Keyed by option. An option without labels is displayed as it is stored. */
  optionLabels?: Record<string, LocalizedText>;
  /** Bounds the value of a number field, or the length of a text field. */
  minimum?: number;
  maximum?: number;
  /** The field is visible only while the earlier choice field `fieldKey` holds one of `options`. */
  visibilityCondition?: { fieldKey: string; options: string[] };
  aggregationType?: AggregationType;
}

/** Keyed by field key. A date is a `CalendarDate`, a photo is an attachment id. */
export type ResultValues = Record<string, string | number>;

/** A field whose condition refers to a hidden field is hidden too. */
export function listVisibleFields(
  fields: readonly TemplateField[],
  values: Partial<ResultValues>,
): TemplateField[] {
  const visibleFields: TemplateField[] = [];
  for (const field of fields) {
    const condition = field.visibilityCondition;
    const isVisible =
      !condition ||
      (visibleFields.some(({ key }) => key === condition.fieldKey) &&
        condition.options.some(
          option => option === values[condition.fieldKey],
        ));
    if (isVisible) {
      visibleFields.push(field);
    }
  }
  return visibleFields;
}

/** A number field that names no aggregation is summed. */
export function getAggregationType(field: TemplateField): AggregationType {
  return field.aggregationType ?? 'sum';
}
