import { Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { MAX_NAME_LENGTH } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '../../api/client';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ProjectSelect } from '../../components/EntitySelects';
import { FormDialog } from '../../components/FormDialog';
import { useNotify } from '../../hooks/useNotify';
import { useValidators } from '../../hooks/useValidators';

interface TeamActionProps {
  team: Schemas['Team'];
  onClose: () => void;
}

export function CopyTeamDialog({ team, onClose }: TeamActionProps) {
  const { t } = useTranslation();
  const { notifySuccess } = useNotify();
  const { requireText, requireValue } = useValidators();
  const copyTeam = api.useMutation('post', '/admin/teams/{id}/copy', {
    onSuccess: ({ projectName }) =>
      notifySuccess(t('teams.copy.done', { projectName })),
  });
  const form = useForm({
    initialValues: { projectId: '', name: team.name },
    validate: { projectId: requireValue, name: requireText(MAX_NAME_LENGTH) },
  });
  return (
    <FormDialog
      title={t('teams.copy.action')}
      submitLabel={t('teams.copy.submit')}
      form={form}
      onSubmit={body =>
        copyTeam.mutateAsync({ params: { path: { id: team.id } }, body })
      }
      onClose={onClose}
    >
      <Text c="dimmed">{t('teams.copy.description')}</Text>
      <ProjectSelect
        label={t('common.project')}
        withAsterisk
        data-autofocus
        {...form.getInputProps('projectId')}
        value={form.values.projectId || null}
      />
      <TextInput
        label={t('teams.teamName')}
        withAsterisk
        {...form.getInputProps('name')}
      />
    </FormDialog>
  );
}

export function DeleteTeamDialog({ team, onClose }: TeamActionProps) {
  const { t } = useTranslation();
  const deleteTeam = api.useMutation('delete', '/admin/teams/{id}');
  return (
    <ConfirmDialog
      title={t('teams.deleteQuestion', { name: team.name })}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={() =>
        deleteTeam.mutateAsync({ params: { path: { id: team.id } } })
      }
      onClose={onClose}
    >
      <Text>{t('teams.deleteTeamDescription')}</Text>
    </ConfirmDialog>
  );
}
