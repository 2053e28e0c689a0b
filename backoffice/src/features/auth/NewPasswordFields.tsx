import type { UseFormReturnType } from '@mantine/form';
import { MIN_PASSWORD_LENGTH } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { PasswordField } from './PasswordField';

interface NewPasswordValues {
  newPassword: string;
  repeatedPassword: string;
}

export function useNewPasswordRules() {
  const { t } = useTranslation();
  return {
    newPassword: (password: string) =>
      password.length < MIN_PASSWORD_LENGTH
        ? t('auth.passwordTooShort', { minLength: MIN_PASSWORD_LENGTH })
        : null,
    repeatedPassword: (password: string, values: NewPasswordValues) =>
      password === values.newPassword ? null : t('auth.passwordMismatch'),
  };
}

export function NewPasswordFields<Values extends NewPasswordValues>({
  form,
}: {
  form: UseFormReturnType<Values>;
}) {
  const { t } = useTranslation();
  return (
    <>
      <PasswordField
        label={t('auth.newPassword')}
        description={t('auth.passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        {...form.getInputProps('newPassword')}
      />
      <PasswordField
        label={t('auth.repeatPassword')}
        autoComplete="new-password"
        {...form.getInputProps('repeatedPassword')}
      />
    </>
  );
}
