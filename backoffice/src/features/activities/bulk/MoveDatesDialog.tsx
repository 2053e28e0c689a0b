import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { FormDialog } from '../../../components/FormDialog';
import { PostponementWarning } from '../PostponementWarning';
import type { BulkDialogProps } from './bulkDialogProps';
import { DateShiftFields } from './DateShiftFields';
import { SelectionCount } from './SelectionCount';
import { useBulkReport } from './useBulkReport';
import { useDateShiftForm } from './useDateShiftForm';

export function MoveDatesDialog({
  activityIds,
  onDone,
  onClose,
}: BulkDialogProps) {
  const { t } = useTranslation();
  const { form, dayCount } = useDateShiftForm({ isRequired: true });
  const move = api.useMutation('post', '/admin/activities/move-dates', {
    onSuccess: useBulkReport('changed'),
  });
  const title = t('activities.moveDates.action');
  return (
    <FormDialog
      title={title}
      submitLabel={title}
      form={form}
      onSubmit={() =>
        move.mutateAsync({ body: { activityIds, dayCount } }).then(onDone)
      }
      onClose={onClose}
    >
      <SelectionCount activityIds={activityIds} />
      <DateShiftFields form={form} />
      {form.values.direction === 'later' && (
        <PostponementWarning activityIds={activityIds} />
      )}
    </FormDialog>
  );
}
