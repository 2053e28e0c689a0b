import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useNotify } from '../../hooks/useNotify';
import { UnsyncedPhonesWarning } from './UnsyncedPhonesWarning';

interface CompleteDialogProps {
  activityIds: string[];
  /** The activity's title, when one row's action opened the dialog. */
  title?: string;
  onCompleted: () => void;
  onClose: () => void;
}

export function CompleteDialog({
  activityIds,
  title,
  onCompleted,
  onClose,
}: CompleteDialogProps) {
  const { t } = useTranslation();
  const { notifySuccess } = useNotify();
  const completion = api.useMutation('post', '/admin/activities/complete');

  async function completeActivities() {
    const { completedCount, skippedCount } = await completion.mutateAsync({
      body: { activityIds },
    });
    // Closing in the same update keeps the question from showing beside its outcome.
    onClose();
    notifySuccess(
      t('monitor.complete.done', { count: completedCount }),
      skippedCount > 0 && t('monitor.complete.skipped', { skippedCount }),
    );
    onCompleted();
  }

  return (
    <ConfirmDialog
      title={
        title
          ? t('monitor.complete.namedQuestion', { title })
          : t('monitor.complete.question', { count: activityIds.length })
      }
      confirmLabel={t('monitor.complete.action')}
      onConfirm={completeActivities}
      onClose={onClose}
    >
      <Text>{t('monitor.complete.explanation')}</Text>
      <UnsyncedPhonesWarning
        activityIds={activityIds}
        consequence={t('monitor.complete.consequence')}
      />
    </ConfirmDialog>
  );
}
