import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '../../../api/client';
import { Dialog } from '../../../components/Dialog';
import { ErrorState } from '../../../components/ErrorState';
import { FormDialog } from '../../../components/FormDialog';
import { useNotify } from '../../../hooks/useNotify';
import { PostponementWarning } from '../PostponementWarning';
import { ACTIVITY_DIALOG_WIDTH_PX, ActivityFields } from './ActivityFields';
import { useActivityForm } from './useActivityForm';

interface EditActivityDialogProps {
  id: string;
  /** The table's row, with which the form opens at once. */
  listedActivity?: Schemas['Activity'];
  onClose: () => void;
}

export function EditActivityDialog({
  id,
  listedActivity,
  onClose,
}: EditActivityDialogProps) {
  const { t } = useTranslation();
  const query = api.useQuery(
    'get',
    '/admin/activities/{id}',
    { params: { path: { id } } },
    { initialData: listedActivity, gcTime: 0 },
  );
  if (query.data) {
    return <LoadedActivityDialog activity={query.data} onClose={onClose} />;
  }
  return (
    query.isError && (
      <Dialog title={t('activities.edit')} onClose={onClose}>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </Dialog>
    )
  );
}

interface LoadedActivityDialogProps {
  activity: Schemas['Activity'];
  onClose: () => void;
}

function LoadedActivityDialog({
  activity,
  onClose,
}: LoadedActivityDialogProps) {
  const { t } = useTranslation();
  const { notifySuccess } = useNotify();
  const { form, isReleased, getRequestBody } = useActivityForm(activity);
  const edit = api.useMutation('patch', '/admin/activities/{id}', {
    onSuccess: () => notifySuccess(t('common.saved')),
  });
  const { id } = activity;
  return (
    <FormDialog
      title={t('activities.edit')}
      size={ACTIVITY_DIALOG_WIDTH_PX}
      form={form}
      onSubmit={() =>
        edit.mutateAsync({ params: { path: { id } }, body: getRequestBody() })
      }
      onClose={onClose}
    >
      {isReleased && form.values.startDate > activity.startDate && (
        <PostponementWarning activityIds={[id]} />
      )}
      <ActivityFields form={form} isReleased={isReleased} />
    </FormDialog>
  );
}
