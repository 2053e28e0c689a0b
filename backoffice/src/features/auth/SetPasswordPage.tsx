import { Button, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { Link, useLocation, useNavigate } from 'react-router';
import { api, getErrorCode } from '../../api/client';
import { ErrorAlert } from '../../components/ErrorAlert';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useNotify } from '../../hooks/useNotify';
import { AuthLayout } from './AuthLayout';
import { NewPasswordFields, useNewPasswordRules } from './NewPasswordFields';

export function SetPasswordPage() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { notifySuccess } = useNotify();
  const token =
    new URLSearchParams(useLocation().hash.slice(1)).get('token') ?? '';
  const setPassword = api.useMutation('post', '/auth/password-setup');
  const form = useForm({
    initialValues: { newPassword: '', repeatedPassword: '' },
    validate: useNewPasswordRules(),
  });
  const submission = useFormSubmit(form, async ({ newPassword }) => {
    await setPassword.mutateAsync({ body: { token, password: newPassword } });
    notifySuccess(t('auth.passwordSet'));
    await navigate('/sign-in', { replace: true });
  });

  if (!token || getErrorCode(submission.error) === 'invalid_link') {
    return (
      <AuthLayout
        title={t('auth.invalidLinkTitle')}
        description={t('errors.invalid_link')}
      >
        <Button component={Link} to="/sign-in" fullWidth>
          {t('auth.goToSignIn')}
        </Button>
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title={t('auth.setPasswordTitle')}
      description={t('auth.setPasswordDescription')}
    >
      <form onSubmit={submission.handleSubmit}>
        <Stack gap="lg">
          <NewPasswordFields form={form} />
          <ErrorAlert error={submission.error} />
          <Button type="submit" loading={submission.isPending}>
            {t('auth.setPassword')}
          </Button>
        </Stack>
      </form>
    </AuthLayout>
  );
}
