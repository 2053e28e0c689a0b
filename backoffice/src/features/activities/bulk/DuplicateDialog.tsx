import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { FormDialog } from '../../../components/FormDialog';
import type { BulkDialogProps } from './bulkDialogProps';
import { DateShiftFields } from './DateShiftFields';
import { SelectionCount } from './SelectionCount';
import { useBulkReport } from './useBulkReport';
import { useDateShiftForm } from './useDateShiftForm';

export function DuplicateDialog({
  activityIds,
  onDone,
  onClose,
}: BulkDialogProps) {
  const { t } = useTranslation();
  const { form, dayCount } = useDateShiftForm({ isRequired: false });
  const duplication = api.useMutation('post', '/admin/activities/duplicate', {
    onSuccess: useBulkReport('duplicated'),
  });
  const title = t('activities.duplicate.action');
  return (
    <FormDialog
      title={title}
      submitLabel={title}
      form={form}
      onSubmit={() =>
        duplication
          .mutateAsync({ body: { activityIds, dayCount } })
          .then(onDone)
      }
      onClose={onClose}
    >
      <SelectionCount activityIds={activityIds} />
      <Text>{t('activities.duplicate.hint')}</Text>
      <DateShiftFields form={form} />
    </FormDialog>
  );
}
