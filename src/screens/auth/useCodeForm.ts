import { ACCESS_CODE_LENGTH } from '@waypost/domain';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '../../hooks/useAppContext';
import { usePreferences } from '../../hooks/usePreferences';
import { useSignIn } from '../../hooks/useSignIn';

export function useCodeForm() {
  const { t } = useTranslation();
  const session = useAppContext().sessionStore.getState();
  const { serverUrl } = usePreferences().preferences;
  const { submitCredential, clearError, isPending, errorMessage } = useSignIn();
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);

  const form = useFormik({
    initialValues: {
      email: session.status === 'signedIn' ? session.context.user.email : '',
      code: '',
    },
    validate: ({ email, code }) => ({
      ...(!email.includes('@') && { email: t('auth.errors.email') }),
      ...(code.length < ACCESS_CODE_LENGTH && {
        code: t('auth.errors.incompleteCode'),
      }),
    }),
    onSubmit: credential =>
      serverUrl
        ? submitCredential(serverUrl, credential)
        : setIsServerSheetOpen(true),
  });

  function changeField(name: 'email' | 'code', value: string) {
    clearError();
    void form.setFieldValue(name, value);
  }

  const errors = form.submitCount > 0 ? form.errors : {};
  return {
    values: form.values,
    emailError: errors.email,
    codeError: errors.code ?? errorMessage,
    changeField,
    submitForm: () => void (isPending || form.submitForm()),
    isPending,
    isServerSheetOpen,
    closeServerSheet: () => setIsServerSheetOpen(false),
  };
}
