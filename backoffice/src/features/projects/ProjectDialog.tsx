import { Divider, Group, Textarea, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '../../api/client';
import { DateField } from '../../components/DateField';
import { FormDialog } from '../../components/FormDialog';
import { useNotify } from '../../hooks/useNotify';
import { useProjectForm } from './useProjectForm';

interface ProjectDialogProps {
  /** Absent for a new project. */
  project?: Schemas['Project'];
  onClose: () => void;
}

export function ProjectDialog({ project, onClose }: ProjectDialogProps) {
  const { t } = useTranslation();
  const { notifySuccess } = useNotify();
  const { form, getRequestBody } = useProjectForm(project);
  const creation = api.useMutation('post', '/admin/projects', {
    onSuccess: () => notifySuccess(t('projects.created')),
  });
  const edit = api.useMutation('patch', '/admin/projects/{id}', {
    onSuccess: () => notifySuccess(t('common.saved')),
  });

  function saveProject() {
    const body = getRequestBody();
    return project
      ? edit.mutateAsync({ params: { path: { id: project.id } }, body })
      : creation.mutateAsync({ body });
  }

  return (
    <FormDialog
      title={t(project ? 'projects.edit' : 'projects.new')}
      size="lg"
      form={form}
      onSubmit={saveProject}
      onClose={onClose}
    >
      <TextInput
        label={t('projects.fields.name')}
        withAsterisk
        data-autofocus
        {...form.getInputProps('name')}
      />
      <Textarea
        label={t('activities.fields.description')}
        autosize
        minRows={3}
        maxRows={10}
        {...form.getInputProps('description')}
      />
      <Group grow align="flex-start" gap="md">
        <DateField
          label={t('activities.fields.startDate')}
          withAsterisk
          {...form.getInputProps('startDate')}
        />
        <DateField
          label={t('projects.fields.endDate')}
          {...form.getInputProps('endDate')}
        />
      </Group>
      <Divider label={t('projects.exchangeSection')} labelPosition="left" />
      <Group grow align="flex-start" gap="md">
        {(['externalRef', 'countryCode', 'sectorCode'] as const).map(name => (
          <TextInput
            key={name}
            label={t(`projects.fields.${name}`)}
            description={t(`projects.hints.${name}`)}
            autoComplete="off"
            {...form.getInputProps(name)}
          />
        ))}
      </Group>
    </FormDialog>
  );
}
