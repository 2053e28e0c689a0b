import { Button } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';
import { Dialog, DialogFooter } from './Dialog';

/** Asks before a navigation or a reload discards a page's form. */
export function UnsavedChangesGuard({
  hasChanges,
}: {
  hasChanges: () => boolean;
}) {
  const { t } = useTranslation();
  const blocker = useBlocker(hasChanges);
  useWindowEvent('beforeunload', event => {
    if (hasChanges()) {
      event.preventDefault();
    }
  });
  if (blocker.state !== 'blocked') {
    return null;
  }
  return (
    <Dialog title={t('common.discardQuestion')} onClose={blocker.reset}>
      {t('shell.unsavedChanges')}
      <DialogFooter>
        <Button variant="default" data-autofocus onClick={blocker.reset}>
          {t('common.keepEditing')}
        </Button>
        <Button color="error" onClick={blocker.proceed}>
          {t('common.discard')}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
