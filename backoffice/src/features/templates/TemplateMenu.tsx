import { Menu, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api, type Schemas } from '../../api/client';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { RowMenu } from '../../components/RowMenu';
import { useNotify } from '../../hooks/useNotify';

export function TemplateMenu({ template }: { template: Schemas['Template'] }) {
  const { t } = useTranslation();
  const { notifySuccess, notifyError } = useNotify();
  const [isDeleting, deleteDialog] = useDisclosure();
  const { id, name, archivedAt, activityCount } = template;
  const params = { path: { id } };
  const archiving = api.useMutation('patch', '/admin/templates/{id}', {
    onSuccess: saved =>
      notifySuccess(
        t(saved.archivedAt ? 'templates.archiveDone' : 'templates.restoreDone'),
      ),
    onError: notifyError,
  });
  const deletion = api.useMutation('delete', '/admin/templates/{id}', {
    onSuccess: () => notifySuccess(t('templates.deleteDone')),
  });

  return (
    <>
      <RowMenu name={name}>
        <Menu.Item component={Link} to={`/templates/new?from=${id}`}>
          {t('templates.duplicate')}
        </Menu.Item>
        <Menu.Item
          onClick={() =>
            archiving.mutate({ params, body: { archived: !archivedAt } })
          }
        >
          {t(archivedAt ? 'templates.restore' : 'templates.archive')}
        </Menu.Item>
        {activityCount === 0 && (
          <Menu.Item color="error" onClick={deleteDialog.open}>
            {t('common.delete')}
          </Menu.Item>
        )}
      </RowMenu>
      {isDeleting && (
        <ConfirmDialog
          title={t('templates.deleteQuestion', { name })}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => deletion.mutateAsync({ params })}
          onClose={deleteDialog.close}
        >
          <Text>{t('templates.deleteExplanation')}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}
