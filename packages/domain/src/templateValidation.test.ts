import { describe, expect, it } from 'vitest';
import { validateTemplateFields } from './templateValidation';

const STATE_FIELD = {
  key: 'state',
  label: { en: 'State' },
  type: 'choice',
  required: true,
  options: ['working', 'broken'],
};
const FAULT_FIELD = {
  key: 'fault',
  label: { fr: 'Panne' },
  type: 'text',
  required: false,
  options: [],
  visibilityCondition: { fieldKey: 'state', options: ['broken'] },
};

describe('validateTemplateFields', () => {
  it('accepts a condition on an earlier choice field', () => {
    expect(validateTemplateFields([STATE_FIELD, FAULT_FIELD])).toEqual([]);
  });

  it('refuses a condition on a later field', () => {
    expect(validateTemplateFields([FAULT_FIELD, STATE_FIELD])).toEqual([
      {
        fieldIndex: 0,
        property: 'visibilityCondition',
        code: 'invalid_condition_field',
      },
    ]);
  });

  it('refuses a condition on a field that is not a choice', () => {
    expect(
      validateTemplateFields([{ ...STATE_FIELD, type: 'text' }, FAULT_FIELD]),
    ).toMatchObject([{ code: 'invalid_condition_field' }]);
  });

  it.each([
    ['duplicate_key', { key: 'state' }],
    ['reserved_key', { key: 'constructor' }],
    ['missing_label', { label: { en: ' ' } }],
    ['missing_options', { type: 'choice' }],
    ['duplicate_option', { type: 'choice', options: ['a', 'a'] }],
    ['invalid_length_limit', { minimum: 1.5 }],
    ['invalid_length_limit', { maximum: 2001 }],
    ['maximum_below_minimum', { type: 'number', minimum: 0, maximum: -1 }],
    [
      'invalid_condition_options',
      { visibilityCondition: { fieldKey: 'state', options: ['dry'] } },
    ],
  ])('reports %s for %j', (code, overrides) => {
    expect(
      validateTemplateFields([STATE_FIELD, { ...FAULT_FIELD, ...overrides }]),
    ).toMatchObject([{ fieldIndex: 1, code }]);
  });
});
