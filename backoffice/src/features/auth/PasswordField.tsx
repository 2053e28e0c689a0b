import { PasswordInput, type PasswordInputProps } from '@mantine/core';
import { MAX_PASSWORD_LENGTH } from '@waypost/domain';
import { useTranslation } from 'react-i18next';

export function PasswordField(props: PasswordInputProps) {
  const { t } = useTranslation();
  return (
    <PasswordInput
      maxLength={MAX_PASSWORD_LENGTH}
      visibilityToggleButtonProps={{
        'aria-label': t('auth.toggleVisibility'),
        tabIndex: 0,
      }}
      {...props}
    />
  );
}
