import { Text, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import { MAX_NOTE_LENGTH } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../../components/FormDialog';
import { useValidators } from '../../../hooks/useValidators';

interface ReasonDialogProps {
  action: 'sendBack' | 'void';
  onSubmit: (values: { reason: string }) => Promise<unknown>;
  onClose: () => void;
}

export function ReasonDialog({ action, ...dialogProps }: ReasonDialogProps) {
  const { t } = useTranslation();
  const { requireText } = useValidators();
  const form = useForm({
    initialValues: { reason: '' },
    validate: { reason: requireText(MAX_NOTE_LENGTH) },
  });
  return (
    <FormDialog
      {...dialogProps}
      form={form}
      title={t(`monitor.${action}.title`)}
      submitLabel={t(`monitor.${action}.action`)}
    >
      <Text>{t(`monitor.${action}.explanation`)}</Text>
      <Textarea
        label={t('monitor.reason')}
        withAsterisk
        autosize
        minRows={3}
        data-autofocus
        {...form.getInputProps('reason')}
      />
    </FormDialog>
  );
}
