import { Button, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';
import { Dialog, DialogFooter } from '../../../components/Dialog';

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
      <Text>{t('templates.unsavedChanges')}</Text>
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
