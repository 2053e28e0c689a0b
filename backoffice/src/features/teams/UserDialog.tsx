import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { isEmail, MAX_NAME_LENGTH, USER_ROLES } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { api, getErrorCode, type Schemas } from '../../api/client';
import { FormDialog } from '../../components/FormDialog';
import { OptionSelect } from '../../components/OptionSelect';
import { useNotify } from '../../hooks/useNotify';
import { useValidators } from '../../hooks/useValidators';

interface UserDialogProps {
  /** Absent for a new user. */
  user?: Schemas['User'];
  onClose: () => void;
}

export function UserDialog({ user, onClose }: UserDialogProps) {
  const { t } = useTranslation();
  const { notifySuccess } = useNotify();
  const { requireText } = useValidators();
  const createUser = api.useMutation('post', '/admin/users');
  const editUser = api.useMutation('patch', '/admin/users/{id}');
  const form = useForm({
    initialValues: {
      displayName: user?.displayName ?? '',
      email: user?.email ?? '',
      role: user?.role ?? 'worker',
      expectedVersion: user?.version,
    },
    validate: {
      displayName: requireText(MAX_NAME_LENGTH),
      email: email =>
        isEmail(email.trim()) || (!user && !email.trim())
          ? null
          : t('teams.user.invalidEmail'),
    },
  });
  const isLeaderRoleRequired =
    form.errors.role && getErrorCode(editUser.error) === 'in_use';

  async function saveUser(values: typeof form.values) {
    if (user) {
      await editUser.mutateAsync({
        params: { path: { id: user.id } },
        body: values,
      });
      notifySuccess(t('common.saved'));
    } else {
      const { displayName, email } = await createUser.mutateAsync({
        body: { ...values, email: values.email.trim() || null },
      });
      notifySuccess(
        t('teams.user.created', { name: displayName }),
        <bdi>{email}</bdi>,
      );
    }
  }

  return (
    <FormDialog
      title={t(user ? 'teams.user.edit' : 'teams.user.new')}
      submitLabel={user ? undefined : t('teams.user.create')}
      form={form}
      onSubmit={saveUser}
      onClose={onClose}
    >
      <TextInput
        label={t('teams.user.name')}
        withAsterisk
        data-autofocus
        {...form.getInputProps('displayName')}
      />
      <TextInput
        label={t('auth.email')}
        description={t(
          user ? 'teams.user.emailEditHint' : 'teams.user.emailHint',
        )}
        withAsterisk={Boolean(user)}
        inputMode="email"
        autoComplete="off"
        dir="ltr"
        {...form.getInputProps('email')}
      />
      <OptionSelect
        label={t('teams.user.role')}
        description={t(`teams.roleHints.${form.values.role}`)}
        data={USER_ROLES.map(role => ({
          value: role,
          label: t(`teams.roles.${role}`),
        }))}
        {...form.getInputProps('role')}
        error={
          isLeaderRoleRequired ? t('teams.user.stillLeads') : form.errors.role
        }
      />
    </FormDialog>
  );
}
