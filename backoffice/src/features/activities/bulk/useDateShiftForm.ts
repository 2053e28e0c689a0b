import { useForm } from '@mantine/form';
import { MAX_DATE_SHIFT_DAY_COUNT, parseNumber } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { useValidators } from '../../../hooks/useValidators';

export type DateShiftForm = ReturnType<typeof useDateShiftForm>['form'];

/** `dayCount` is negative for earlier dates, and 0 while the field is empty. */
export function useDateShiftForm({ isRequired }: { isRequired: boolean }) {
  const { i18n } = useTranslation();
  const { limitNumber } = useValidators();
  const form = useForm({
    initialValues: { dayCount: '', direction: 'later' },
    validate: {
      dayCount: limitNumber({
        min: isRequired ? 1 : 0,
        max: MAX_DATE_SHIFT_DAY_COUNT,
        isInteger: true,
        isRequired,
      }),
    },
  });
  const magnitude = parseNumber(form.values.dayCount, i18n.language) ?? 0;
  return {
    form,
    dayCount: form.values.direction === 'later' ? magnitude : -magnitude,
  };
}
