import type { FormErrors } from '@mantine/form';
import {
  MAX_NAME_LENGTH,
  validateTemplateFields,
  type Locale,
  type TemplateIssue,
} from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { useValidators } from '../../../hooks/useValidators';
import { hasLimits, serializeDraft } from '../serializeDraft';
import type { DraftLocales, TemplateDraft } from '../templateDraft';

/** Returns the form's validator, which puts each of the domain's issues on the input that resolves it. */
export function useDraftValidation(
  locales: DraftLocales,
  editedLocale: Locale,
) {
  const { t } = useTranslation();
  const { requireText, limitNumber } = useValidators();
  const validateLimit = limitNumber({ min: -Infinity, max: Infinity });

  function getInputName({ property, code }: TemplateIssue) {
    if (property === 'visibilityCondition') {
      return code === 'invalid_condition_field'
        ? 'conditionFieldId'
        : 'conditionOptionIds';
    }
    return property === 'label' ? `label.${editedLocale}` : property;
  }

  return function validateDraft(draft: TemplateDraft): FormErrors {
    const errors: FormErrors = {
      name: requireText(MAX_NAME_LENGTH)(draft.name),
    };
    draft.fields.forEach((field, index) => {
      if (hasLimits(field)) {
        errors[`fields.${index}.minimum`] = validateLimit(field.minimum);
        errors[`fields.${index}.maximum`] = validateLimit(field.maximum);
      }
    });
    for (const issue of validateTemplateFields(
      serializeDraft(draft, locales).fields,
    )) {
      errors[`fields.${issue.fieldIndex}.${getInputName(issue)}`] = t(
        `templates.issues.${issue.code}`,
      );
    }
    return errors;
  };
}
