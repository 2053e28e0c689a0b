import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Notice } from '../../components/ui/Notice';
import { useAppContext } from '../../hooks/useAppContext';
import { useUserQuery } from '../../hooks/useUserQuery';
import { countUnsyncedWork } from '../../repositories/unsyncedWorkRepository';
import { signOut } from '../../usecases/session/signOut';

export function SignOutButton() {
  const { t } = useTranslation();
  const app = useAppContext();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: unsyncedCount = 0, refetch } = useUserQuery(
    ['unsyncedWork'],
    ({ database }) => countUnsyncedWork(database),
  );

  async function askForConfirmation() {
    await refetch();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        label={t('settings.signOut.action')}
        icon="logout"
        variant="danger"
        onPress={askForConfirmation}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.signOut.title')}
          message={t('settings.signOut.message')}
          confirmLabel={t(
            unsyncedCount > 0
              ? 'settings.signOut.confirmAnyway'
              : 'settings.signOut.confirm',
          )}
          isDestructive
          onConfirm={() => void signOut(app, { wasRevoked: false })}
          onDismiss={() => setIsConfirming(false)}
        >
          {unsyncedCount > 0 && (
            <Notice
              tone="warning"
              icon="cloud-alert-outline"
              title={t('settings.signOut.unsynced', { count: unsyncedCount })}
              message={t('settings.signOut.unsyncedMessage')}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
