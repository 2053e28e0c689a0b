import { Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { api, type Schemas } from '../../api/client';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useNotify } from '../../hooks/useNotify';
import { ProjectDialog } from './ProjectDialog';

export type ProjectAction = 'edit' | 'archive' | 'restore' | 'delete';

/** The page renders `actionDialog`, so that it outlives a card that leaves the list. */
export function useProjectActions() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { notifySuccess } = useNotify();
  const [request, setRequest] = useState<{
    action: ProjectAction;
    project: Schemas['Project'];
  }>();
  const edit = api.useMutation('patch', '/admin/projects/{id}');
  const deletion = api.useMutation('delete', '/admin/projects/{id}');
  const closeDialog = () => setRequest(undefined);

  async function runAction(action: Exclude<ProjectAction, 'edit'>, id: string) {
    const params = { path: { id } };
    if (action === 'delete') {
      await deletion.mutateAsync({ params });
      await navigate('/projects', { replace: true });
    } else {
      await edit.mutateAsync({
        params,
        body: { archived: action === 'archive' },
      });
    }
    notifySuccess(t(`projects.${action}.done`));
  }

  function renderDialog({ action, project }: NonNullable<typeof request>) {
    if (action === 'edit') {
      return <ProjectDialog project={project} onClose={closeDialog} />;
    }
    return (
      <ConfirmDialog
        title={t(`projects.${action}.title`, { name: project.name })}
        confirmLabel={t(`projects.${action}.action`)}
        isDestructive={action === 'delete'}
        onConfirm={() => runAction(action, project.id)}
        onClose={closeDialog}
      >
        <Text>{t(`projects.${action}.hint`)}</Text>
      </ConfirmDialog>
    );
  }

  return {
    startAction: (action: ProjectAction, project: Schemas['Project']) =>
      setRequest({ action, project }),
    actionDialog: request && renderDialog(request),
  };
}
