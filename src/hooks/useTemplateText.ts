import {
  getLocalizedText,
  type LocalizedText,
  type TemplateField,
} from '@waypost/domain';
import type { Template } from '../repositories/templateRepository';
import { useLocale } from './useLocale';

/** A template's texts in the user's language, by the fallback order. */
export function useTemplateText() {
  const { locale, organisationLocale } = useLocale();
  const translateText = (text: LocalizedText) =>
    getLocalizedText(text, locale, organisationLocale);
  return {
    getFieldLabel: (field: TemplateField) => translateText(field.label),
    getOptionLabel: (field: TemplateField, option: string) =>
      translateText(field.optionLabels?.[option] ?? {}) || option,
    /** `declarationText` stands for the organisation's language unless that has a translation. */
    getDeclaration: (template: Template | undefined) =>
      template?.declarationText
        ? translateText({
            [organisationLocale]: template.declarationText,
            ...template.declarationTranslations,
          })
        : null,
  };
}
