import { parseQrPayload, type QrCredential } from '@waypost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useAppContext';
import { usePreferences } from '../../hooks/usePreferences';
import { useSignIn } from '../../hooks/useSignIn';
import { validateServerAddress } from '../../usecases/session/checkServer';

/** Nothing is sent to another server than the current one until the user has confirmed its name. */
export function useQrSignIn() {
  const { t } = useTranslation();
  const services = useServices();
  const { preferences } = usePreferences();
  const { submitCredential, clearError, isPending, errorMessage } = useSignIn();
  const [scanError, setScanError] = useState<string>();
  const [unconfirmedCredential, setUnconfirmedCredential] =
    useState<QrCredential>();

  function signInWith({ serverUrl, qrToken }: QrCredential) {
    setUnconfirmedCredential(undefined);
    submitCredential(serverUrl, { qrToken });
  }

  function handleScan(payload: string) {
    const credential = parseQrPayload(payload);
    const server =
      credential && validateServerAddress(services, credential.serverUrl);
    if (!credential || !server) {
      setScanError(t('auth.errors.foreignQr'));
    } else if ('error' in server) {
      setScanError(t(`auth.errors.${server.error}`));
    } else if (server.serverUrl === preferences.serverUrl) {
      signInWith({ ...credential, ...server });
    } else {
      setUnconfirmedCredential({ ...credential, ...server });
    }
  }

  function resumeScanning() {
    clearError();
    setScanError(undefined);
    setUnconfirmedCredential(undefined);
  }

  const error = scanError ?? errorMessage;
  return {
    handleScan,
    resumeScanning,
    signInWith,
    unconfirmedCredential,
    error,
    isPending,
    isScanning: !error && !isPending && !unconfirmedCredential,
  };
}
