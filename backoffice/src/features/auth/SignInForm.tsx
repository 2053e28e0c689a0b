import { Button, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { sessionQueryOptions } from '../../api/session';
import { ErrorAlert } from '../../components/ErrorAlert';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useValidators } from '../../hooks/useValidators';
import { PasswordField } from './PasswordField';

interface SignInFormProps {
  /** Restricts the form to this account. */
  fixedEmail?: string;
  onSignedIn?: () => void;
}

export function SignInForm({ fixedEmail, onSignedIn }: SignInFormProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { requireValue } = useValidators();
  const signIn = api.useMutation('post', '/auth/password');
  const form = useForm({
    initialValues: { email: fixedEmail ?? '', password: '' },
    validate: { email: requireValue, password: requireValue },
  });
  const submission = useFormSubmit(form, async body => {
    queryClient.setQueryData(
      sessionQueryOptions.queryKey,
      await signIn.mutateAsync({ body }),
    );
    onSignedIn?.();
  });

  return (
    <form onSubmit={submission.handleSubmit} noValidate>
      <Stack gap="lg">
        <TextInput
          type="email"
          label={t('auth.email')}
          autoComplete="username"
          readOnly={Boolean(fixedEmail)}
          autoFocus={!fixedEmail}
          {...form.getInputProps('email')}
        />
        <PasswordField
          label={t('auth.password')}
          autoComplete="current-password"
          data-autofocus
          {...form.getInputProps('password')}
        />
        <ErrorAlert error={submission.error} />
        <Button type="submit" loading={submission.isPending}>
          {t('auth.signIn')}
        </Button>
      </Stack>
    </form>
  );
}
