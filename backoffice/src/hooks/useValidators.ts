import { isCalendarDate, parseNumber } from '@waypost/domain';
import { useTranslation } from 'react-i18next';

interface NumberRule {
  min: number;
  max: number;
  isRequired?: boolean;
  isInteger?: boolean;
}

/** Translated rules for the `validate` option of `useForm`. */
export function useValidators() {
  const { t, i18n } = useTranslation();

  function requireValue(value: string | null) {
    return value?.trim() ? null : t('common.validation.required');
  }

  function limitText(maxLength: number) {
    return (text: string) =>
      text.trim().length > maxLength
        ? t('common.validation.tooLong', { maxLength })
        : null;
  }

  function requireText(maxLength: number) {
    return (text: string) => requireValue(text) ?? limitText(maxLength)(text);
  }

  function requireDate(text: string) {
    return isCalendarDate(text) ? null : t('common.validation.date');
  }

  function limitNumber({ min, max, isRequired, isInteger }: NumberRule) {
    return (text: string) => {
      if (!text.trim()) {
        return isRequired ? requireValue(text) : null;
      }
      const value = parseNumber(text, i18n.language);
      if (value === null || (isInteger && !Number.isInteger(value))) {
        return t(
          isInteger ? 'common.validation.integer' : 'common.validation.number',
        );
      }
      return value < min || value > max
        ? t('common.validation.range', { min, max })
        : null;
    };
  }

  return { requireValue, requireText, limitText, requireDate, limitNumber };
}
