import { Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../../components/NumberField';
import { OptionSelect } from '../../../components/OptionSelect';
import type { DateShiftForm } from './useDateShiftForm';

export function DateShiftFields({ form }: { form: DateShiftForm }) {
  const { t } = useTranslation();
  return (
    <Group grow align="flex-start" gap="md">
      <NumberField
        label={t('activities.moveDates.dayCount')}
        data-autofocus
        {...form.getInputProps('dayCount')}
      />
      <OptionSelect
        label={t('activities.moveDates.direction')}
        data={(['later', 'earlier'] as const).map(value => ({
          value,
          label: t(`activities.moveDates.${value}`),
        }))}
        {...form.getInputProps('direction')}
      />
    </Group>
  );
}
