import { expect, it } from 'vitest';
import { validateResult, validateResultInput } from './resultValidation';

function createField(key, type, settings = {}) {
  return { key, type, label: {}, required: true, options: [], ...settings };
}

const countField = createField('count', 'number', { minimum: 0, maximum: 10 });
const conditionalFields = [
  createField('working', 'choice', { options: ['yes', 'no'] }),
  createField('cause', 'choice', {
    options: ['seal', 'other'],
    visibilityCondition: { fieldKey: 'working', options: ['no'] },
  }),
  createField('detail', 'text', {
    visibilityCondition: { fieldKey: 'cause', options: ['other'] },
  }),
];

it('accepts 0 in a required number field', () => {
  expect(validateResultInput([countField], { count: '0' }, 'en')).toEqual({
    values: { count: 0 },
    errors: {},
  });
});

it.each([
  [' ', 'required'],
  ['many', 'invalid_number'],
  ['-1', 'below_minimum'],
  ['11', 'above_maximum'],
])('reports the number %j as %s', (count, expectedError) => {
  expect(validateResultInput([countField], { count }, 'en').errors).toEqual({
    count: expectedError,
  });
});

it('requires a field whose condition holds', () => {
  expect(validateResult(conditionalFields, { working: 'no' }).errors).toEqual({
    cause: 'required',
  });
});

it('drops the answers of hidden fields and of fields that depend on them', () => {
  expect(
    validateResult(conditionalFields, {
      working: 'yes',
      cause: 'other',
      detail: 'Rust',
    }),
  ).toEqual({ values: { working: 'yes' }, errors: {} });
});

it('refuses a choice that is not an option', () => {
  expect(
    validateResult(conditionalFields, { working: 'maybe' }).errors,
  ).toEqual({ working: 'invalid_option' });
});
