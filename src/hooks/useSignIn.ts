import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Credential } from '../api/authApi';
import { RequestError } from '../api/requestError';
import { signIn } from '../usecases/session/signIn';
import { useAppContext } from './useAppContext';

function getErrorKey(error: Error) {
  if (!(error instanceof RequestError)) {
    return 'errors.saveFailed';
  }
  switch (error.code) {
    case 'invalid_code':
    case 'invalid_input':
      return 'auth.errors.invalid_code';
    case 'account_not_authorised':
    case 'rate_limited':
    case 'network':
      return `auth.errors.${error.code}` as const;
    default:
      return 'auth.errors.server';
  }
}

export function useSignIn() {
  const { t } = useTranslation();
  const app = useAppContext();
  const navigation = useNavigation();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: ({
      serverUrl,
      credential,
    }: {
      serverUrl: string;
      credential: Credential;
    }) => signIn(app, serverUrl, credential),
  });

  function submitCredential(serverUrl: string, credential: Credential) {
    const isRenewal = app.sessionStore.getState().status === 'signedIn';
    // After a first sign-in the whole navigator is replaced; a renewal returns to the tabs.
    mutate(
      { serverUrl, credential },
      {
        onSuccess: () =>
          isRenewal && navigation.navigate('Tabs', undefined, { pop: true }),
      },
    );
  }

  return {
    submitCredential,
    clearError: reset,
    isPending,
    errorMessage: error ? t(getErrorKey(error)) : undefined,
  };
}
