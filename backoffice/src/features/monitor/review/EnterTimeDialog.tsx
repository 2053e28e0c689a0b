import { SimpleGrid, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  getLocalDate,
  MAX_NOTE_LENGTH,
  parseNumber,
  validateTimeEntry,
} from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '../../../api/client';
import { DateField } from '../../../components/DateField';
import { FormDialog } from '../../../components/FormDialog';
import { NumberField } from '../../../components/NumberField';
import { OptionSelect } from '../../../components/OptionSelect';
import { useValidators } from '../../../hooks/useValidators';

interface EnterTimeDialogProps {
  activity: Schemas['ActivityReview'];
  onClose: () => void;
}

export function EnterTimeDialog({ activity, onClose }: EnterTimeDialogProps) {
  const { t, i18n } = useTranslation();
  const validators = useValidators();
  const today = getLocalDate(new Date());
  const creation = api.useMutation(
    'post',
    '/admin/activities/{id}/time-entries',
  );

  function sumMinutes({ hours, minutes }: { hours: string; minutes: string }) {
    return (
      (parseNumber(hours, i18n.language) ?? 0) * 60 +
      (parseNumber(minutes, i18n.language) ?? 0)
    );
  }

  /** Only the server knows the worker's other time on that date. */
  function getRuleError(
    entry: { date: string; minutes: number },
    activityStartDate: string,
  ) {
    const errorCode = validateTimeEntry(entry, {
      today,
      activityStartDate,
      loggedMinutesOnDate: 0,
    });
    return errorCode && t(`errors.${errorCode}`);
  }

  const validateMinutesText = validators.limitNumber({
    min: 0,
    max: 59,
    isInteger: true,
  });
  const form = useForm({
    initialValues: {
      userId: '',
      date: today,
      hours: '',
      minutes: '',
      note: '',
      reason: '',
    },
    validate: {
      userId: validators.requireValue,
      date: date =>
        validators.requireDate(date) ??
        getRuleError({ date, minutes: 1 }, activity.startDate),
      hours: validators.limitNumber({ min: 0, max: 24, isInteger: true }),
      minutes: (text, values) =>
        validateMinutesText(text) ??
        getRuleError({ date: today, minutes: sumMinutes(values) }, today),
      note: validators.limitText(MAX_NOTE_LENGTH),
      reason: validators.requireText(MAX_NOTE_LENGTH),
    },
  });

  return (
    <FormDialog
      title={t('monitor.enterTime.action')}
      form={form}
      onClose={onClose}
      onSubmit={({ hours, minutes, ...values }) =>
        creation.mutateAsync({
          params: { path: { id: activity.id } },
          body: { ...values, minutes: sumMinutes({ hours, minutes }) },
        })
      }
    >
      <Text>{t('monitor.enterTime.explanation')}</Text>
      <OptionSelect
        label={t('monitor.enterTime.person')}
        withAsterisk
        data-autofocus
        data={activity.people.map(({ userId, displayName }) => ({
          value: userId,
          label: displayName,
        }))}
        {...form.getInputProps('userId')}
      />
      <DateField
        label={t('monitor.enterTime.date')}
        withAsterisk
        {...form.getInputProps('date')}
      />
      <SimpleGrid cols={2} spacing="md">
        <NumberField
          label={t('monitor.enterTime.hours')}
          {...form.getInputProps('hours')}
        />
        <NumberField
          label={t('monitor.enterTime.minutes')}
          {...form.getInputProps('minutes')}
        />
      </SimpleGrid>
      <TextInput
        label={t('monitor.enterTime.note')}
        {...form.getInputProps('note')}
      />
      <TextInput
        label={t('monitor.reason')}
        description={t('monitor.enterTime.reasonHint')}
        withAsterisk
        {...form.getInputProps('reason')}
      />
    </FormDialog>
  );
}
