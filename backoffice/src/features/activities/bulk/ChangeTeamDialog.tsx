import { useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { TeamSelect } from '../../../components/EntitySelects';
import { FormDialog } from '../../../components/FormDialog';
import { useValidators } from '../../../hooks/useValidators';
import type { BulkDialogProps } from './bulkDialogProps';
import { SelectionCount } from './SelectionCount';
import { useBulkReport } from './useBulkReport';

export function ChangeTeamDialog({
  activityIds,
  projectId,
  onDone,
  onClose,
}: BulkDialogProps) {
  const { t } = useTranslation();
  const { requireValue } = useValidators();
  const form = useForm({
    initialValues: { teamId: '' },
    validate: { teamId: requireValue },
  });
  const change = api.useMutation('post', '/admin/activities/change-team', {
    onSuccess: useBulkReport('changed'),
  });
  const title = t('activities.changeTeam.action');
  return (
    <FormDialog
      title={title}
      submitLabel={title}
      form={form}
      onSubmit={values =>
        change.mutateAsync({ body: { activityIds, ...values } }).then(onDone)
      }
      onClose={onClose}
    >
      <SelectionCount activityIds={activityIds} />
      <TeamSelect
        label={t('common.team')}
        description={t('activities.changeTeam.hint')}
        withAsterisk
        data-autofocus
        projectId={projectId}
        {...form.getInputProps('teamId')}
      />
    </FormDialog>
  );
}
