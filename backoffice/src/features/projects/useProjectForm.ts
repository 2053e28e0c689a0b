import { useForm } from '@mantine/form';
import {
  getLocalDate,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
} from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/client';
import { useValidators } from '../../hooks/useValidators';

export function useProjectForm(project: Schemas['Project'] | undefined) {
  const { t } = useTranslation();
  const { requireText, limitText, requireDate } = useValidators();

  const form = useForm({
    initialValues: {
      name: project?.name ?? '',
      description: project?.description ?? '',
      startDate: project?.startDate ?? getLocalDate(new Date()),
      endDate: project?.endDate ?? '',
      externalRef: project?.externalRef ?? '',
      countryCode: project?.countryCode ?? '',
      sectorCode: project?.sectorCode ?? '',
      expectedVersion: project?.version,
    },
    validate: {
      name: requireText(MAX_NAME_LENGTH),
      description: limitText(MAX_DESCRIPTION_LENGTH),
      startDate: requireDate,
      endDate: (endDate, { startDate }) =>
        endDate && endDate < startDate ? t('projects.endDateError') : null,
    },
  });

  function getRequestBody() {
    const values = form.getValues();
    return {
      ...values,
      endDate: values.endDate || null,
      externalRef: values.externalRef.trim() || null,
      countryCode: values.countryCode.trim().toUpperCase() || null,
      sectorCode: values.sectorCode.trim() || null,
    };
  }

  return { form, getRequestBody };
}
