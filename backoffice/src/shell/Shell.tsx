import { Center, Loader } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Navigate, useLocation } from 'react-router';
import { ErrorState } from '../components/ErrorState';
import { SignedInLayout } from './SignedInLayout';
import { useSession } from './useSession';

export function StartupLoader() {
  const { t } = useTranslation();
  return (
    <Center mih="100dvh" role="status" aria-label={t('common.loading')}>
      <Loader />
    </Center>
  );
}

export function Shell() {
  const { pathname, search } = useLocation();
  const { user, error, isSignedOut, isDisconnected, refetch } = useSession();

  if (user) {
    return (
      <SignedInLayout
        key={user.id}
        user={user}
        isSignedOut={isSignedOut}
        isDisconnected={isDisconnected}
      />
    );
  }
  if (isSignedOut) {
    return (
      <Navigate to="/sign-in" state={{ returnTo: pathname + search }} replace />
    );
  }
  return error ? (
    <Center component="main" mih="100dvh">
      <ErrorState error={error} onRetry={refetch} />
    </Center>
  ) : (
    <StartupLoader />
  );
}
