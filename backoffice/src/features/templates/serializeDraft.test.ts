import { describe, expect, it } from 'vitest';
import { serializeDraft } from './serializeDraft';
import { createFieldDraft, createTemplateDraft } from './templateDraft';

const LOCALES = { organisation: 'en', user: 'fr' } as const;

function createLabelledField(label: object) {
  const field = createFieldDraft('text');
  return { ...field, label: { ...field.label, ...label } };
}

function loadDraft() {
  return createTemplateDraft(
    'Pump report',
    {
      declarationText: 'I confirm',
      declarationTranslations: {},
      fields: [
        {
          key: 'working',
          label: { en: 'Working?' },
          type: 'choice',
          required: true,
          options: ['yes', 'no'],
        },
        {
          key: 'depth',
          label: { en: 'Depth' },
          type: 'number',
          required: false,
          options: [],
          maximum: 1234.567,
          visibilityCondition: { fieldKey: 'working', options: ['yes'] },
        },
      ],
    },
    LOCALES,
  );
}

describe('serializeDraft', () => {
  it.each([
    [[{ fr: '2. Débit (l/s) ?' }], ['debit_l_s']],
    [
      [{ en: 'Depth' }, { en: 'Depth' }],
      ['depth', 'depth_2'],
    ],
    [[{ ar: 'العمق' }], ['text']],
  ])('derives keys from the labels %j', (labels, expectedKeys) => {
    const draft = { ...loadDraft(), fields: labels.map(createLabelledField) };
    expect(serializeDraft(draft, LOCALES).fields.map(({ key }) => key)).toEqual(
      expectedKeys,
    );
  });

  it('keeps the stored value of an option whose label changes', () => {
    const draft = loadDraft();
    draft.fields[0]!.options[0]!.label.en = 'Fully';
    expect(serializeDraft(draft, LOCALES).fields[0]).toMatchObject({
      options: ['yes', 'no'],
      optionLabels: { yes: { en: 'Fully' } },
    });
  });

  it('follows a renamed key in a condition', () => {
    const draft = loadDraft();
    draft.fields[0]!.key = 'state';
    expect(
      serializeDraft(draft, LOCALES).fields[1]?.visibilityCondition,
    ).toEqual({ fieldKey: 'state', options: ['yes'] });
  });

  it('keeps a decimal limit through a language with a decimal comma', () => {
    expect(serializeDraft(loadDraft(), LOCALES).fields[1]?.maximum).toBe(
      1234.567,
    );
  });

  it("keeps the declaration in the organisation's language when it is translated", () => {
    const draft = loadDraft();
    draft.declaration.fr = 'Je confirme';
    expect(serializeDraft(draft, LOCALES)).toMatchObject({
      declarationText: 'I confirm',
      declarationTranslations: { fr: 'Je confirme' },
    });
  });
});
