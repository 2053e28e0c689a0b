import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { FormDialog } from '../../../components/FormDialog';
import { useNotify } from '../../../hooks/useNotify';
import { ACTIVITY_DIALOG_WIDTH_PX, ActivityFields } from './ActivityFields';
import { useActivityForm } from './useActivityForm';

interface NewActivityDialogProps {
  /** The list's filters, which prefill the form. */
  filters: { projectId?: string; teamId?: string };
  onClose: () => void;
}

export function NewActivityDialog({
  filters: { projectId, teamId },
  onClose,
}: NewActivityDialogProps) {
  const { t } = useTranslation();
  const { notifySuccess } = useNotify();
  const { form, isReleased, getRequestBody } = useActivityForm(
    projectId ? { projectId, teamId } : {},
  );
  const creation = api.useMutation('post', '/admin/activities', {
    onSuccess: () => notifySuccess(t('activities.created')),
  });
  return (
    <FormDialog
      title={t('activities.new')}
      submitLabel={t('activities.saveDraft')}
      size={ACTIVITY_DIALOG_WIDTH_PX}
      form={form}
      onSubmit={() => creation.mutateAsync({ body: getRequestBody() })}
      onClose={onClose}
    >
      <ActivityFields form={form} isReleased={isReleased} />
    </FormDialog>
  );
}
