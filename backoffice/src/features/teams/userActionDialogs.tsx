import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '../../api/client';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { UnsyncedPhonesWarning } from '../monitor/UnsyncedPhonesWarning';

export interface UserActionProps {
  user: Schemas['UserSummary'];
  onClose: () => void;
}

export function ActivationDialog({ user, onClose }: UserActionProps) {
  const { t } = useTranslation();
  const editUser = api.useMutation('patch', '/admin/users/{id}');
  const action = user.active ? 'deactivate' : 'activate';
  return (
    <ConfirmDialog
      title={t(`teams.${action}.question`, { name: user.displayName })}
      confirmLabel={t(`teams.${action}.action`)}
      isDestructive={user.active}
      onConfirm={() =>
        editUser.mutateAsync({
          params: { path: { id: user.id } },
          body: { active: !user.active },
        })
      }
      onClose={onClose}
    >
      <Text>{t(`teams.${action}.description`)}</Text>
      {user.active && (
        <UnsyncedPhonesWarning
          userId={user.id}
          consequence={t('teams.deactivate.unsentWork')}
        />
      )}
    </ConfirmDialog>
  );
}

export function DeleteUserDialog({ user, onClose }: UserActionProps) {
  const { t } = useTranslation();
  const deleteUser = api.useMutation('delete', '/admin/users/{id}');
  return (
    <ConfirmDialog
      title={t('teams.deleteQuestion', { name: user.displayName })}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={() =>
        deleteUser.mutateAsync({ params: { path: { id: user.id } } })
      }
      onClose={onClose}
    >
      <Text>{t('teams.user.deleteDescription')}</Text>
    </ConfirmDialog>
  );
}
