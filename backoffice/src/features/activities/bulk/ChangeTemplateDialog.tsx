import { useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { TemplateSelect } from '../../../components/EntitySelects';
import { FormDialog } from '../../../components/FormDialog';
import type { BulkDialogProps } from './bulkDialogProps';
import { SelectionCount } from './SelectionCount';
import { useBulkReport } from './useBulkReport';

export function ChangeTemplateDialog({
  activityIds,
  onDone,
  onClose,
}: BulkDialogProps) {
  const { t } = useTranslation();
  const form = useForm<{ templateId: string | null }>({
    initialValues: { templateId: null },
  });
  const change = api.useMutation('post', '/admin/activities/change-template', {
    onSuccess: useBulkReport('changed'),
  });
  const title = t('activities.changeTemplate.action');
  return (
    <FormDialog
      title={title}
      submitLabel={
        form.values.templateId ? title : t('activities.changeTemplate.remove')
      }
      form={form}
      onSubmit={values =>
        change.mutateAsync({ body: { activityIds, ...values } }).then(onDone)
      }
      onClose={onClose}
    >
      <SelectionCount activityIds={activityIds} />
      <TemplateSelect
        label={t('common.template')}
        placeholder={t('activities.noTemplate')}
        description={t('activities.changeTemplate.hint')}
        clearable
        data-autofocus
        {...form.getInputProps('templateId')}
      />
    </FormDialog>
  );
}
