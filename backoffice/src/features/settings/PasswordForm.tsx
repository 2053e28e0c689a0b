import { Button, Group, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { ErrorAlert } from '../../components/ErrorAlert';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useNotify } from '../../hooks/useNotify';
import { useValidators } from '../../hooks/useValidators';
import {
  NewPasswordFields,
  useNewPasswordRules,
} from '../auth/NewPasswordFields';
import { PasswordField } from '../auth/PasswordField';

export function PasswordForm() {
  const { t } = useTranslation();
  const { notifySuccess } = useNotify();
  const { requireValue } = useValidators();
  const changePassword = api.useMutation('post', '/admin/account/password');
  const form = useForm({
    initialValues: {
      currentPassword: '',
      newPassword: '',
      repeatedPassword: '',
    },
    validate: { currentPassword: requireValue, ...useNewPasswordRules() },
  });
  const submission = useFormSubmit(
    form,
    async ({ currentPassword, newPassword }) => {
      await changePassword.mutateAsync({
        body: { currentPassword, newPassword },
      });
      form.reset();
      notifySuccess(t('settings.password.changed'));
    },
  );
  const { errors, values } = form;

  return (
    <form onSubmit={submission.handleSubmit}>
      <Stack gap="lg">
        <PasswordField
          label={t('settings.password.current')}
          autoComplete="current-password"
          {...form.getInputProps('currentPassword')}
          error={
            errors.currentPassword && values.currentPassword
              ? t('settings.password.incorrect')
              : errors.currentPassword
          }
        />
        <NewPasswordFields form={form} />
        <ErrorAlert error={submission.error} />
        <Group justify="flex-end">
          <Button type="submit" loading={submission.isPending}>
            {t('settings.password.change')}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
