import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { useAppContext } from '../../hooks/useAppContext';
import { restoreSession } from '../../usecases/session/restoreSession';

export function UnreadableScreen() {
  const { t } = useTranslation();
  const app = useAppContext();

  function retryStart() {
    // A second call would open a second session.
    if (app.sessionStore.getState().status === 'unreadable') {
      app.sessionStore.setState({ status: 'starting' }, true);
      void restoreSession(app);
    }
  }

  // iOS can start the app in the background before the first unlock, when the keychain is unreadable.
  const handleForegroundChange = useEffectEvent(
    (isForeground: boolean) => isForeground && retryStart(),
  );
  useEffect(
    () =>
      app.services.lifecycle.onForegroundChange(isForeground =>
        handleForegroundChange(isForeground),
      ),
    [app],
  );

  // One user's damaged database must not lock the others out of a shared phone.
  const showWelcome = () =>
    app.sessionStore.setState({ status: 'signedOut', wasRevoked: false }, true);

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('common.retry')}
            icon="refresh"
            onPress={retryStart}
          />
          <Button
            label={t('errors.unreadableSignIn')}
            variant="text"
            onPress={showWelcome}
          />
        </>
      }
    >
      <ScrollContent>
        <EmptyState
          icon="lock-alert-outline"
          title={t('errors.unreadableTitle')}
          message={t('errors.unreadableMessage')}
        />
      </ScrollContent>
    </Screen>
  );
}
